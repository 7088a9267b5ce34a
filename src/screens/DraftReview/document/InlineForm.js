import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { Column, Row } from '../../../components/layout/Flex';
import { createStyleHook } from '../../../hooks/createStyleHook';
import { RADII, SPACING } from '../../../theme/tokens';
import { useDocument } from './DocumentContext';

/** The fields of the fee line or recipient that is being edited. `actions` go beside Done. */
export function InlineForm({ actions, children }) {
  const { t } = useTranslation('review');
  const styles = useStyles();
  const { editor } = useDocument();
  return (
    <Column style={styles.form}>
      {children}
      <Row justify="space-between" wrap>
        {actions}
        <Button
          label={t('done')}
          variant="outline"
          isCompact
          onPress={() => editor.activateItem(null)}
        />
      </Row>
    </Column>
  );
}

const useStyles = createStyleHook(colors => ({
  form: {
    marginHorizontal: -SPACING.sm,
    marginVertical: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADII.tile,
    borderWidth: 1,
    borderColor: colors.accent,
  },
}));
