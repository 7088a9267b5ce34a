import { StyleSheet } from 'react-native';
import { createStyleHook } from '../../hooks/createStyleHook';
import { SPACING } from '../../theme/tokens';
import { Button } from '../common/Button';
import { ErrorBanner } from '../common/ErrorBanner';
import { Column, Row } from '../layout/Flex';

export const DraftCardButton = props => <Button variant="link" isCompact {...props} />;

/** The buttons under a DraftCard, and the `error` of the last one that was pressed. */
export function DraftCardFooter({ error, children }) {
  const styles = useStyles();
  return (
    <Column gap="xs" style={styles.footer}>
      <Row wrap gap="xs" justify="space-between">
        {children}
      </Row>
      <ErrorBanner error={error} />
    </Column>
  );
}

const useStyles = createStyleHook(colors => ({
  footer: {
    padding: SPACING.xs,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
  },
}));
