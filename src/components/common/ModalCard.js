import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { Column, Row } from '../layout/Flex';
import { IconButton } from './IconButton';
import { ModalFrame } from './ModalFrame';
import { ThemedText } from './ThemedText';

/**
 * A titled card over the screen, for a short form or a picker. It is open while it is rendered.
 * With `isFullHeight`, the children fill the card and do their own scrolling.
 * `notice` stays in view however far the children are scrolled.
 */
export function ModalCard({ title, onClose, isFullHeight, notice, children }) {
  const { t } = useTranslation();
  return (
    <ModalFrame onClose={onClose} isFullHeight={isFullHeight}>
      <Row style={styles.header}>
        <Column fill>
          <ThemedText role="heading" variant="title">
            {title}
          </ThemedText>
        </Column>
        <IconButton icon={X} label={t('close')} color="muted" onPress={onClose} />
      </Row>
      {notice ? <Column style={styles.notice}>{notice}</Column> : null}
      {isFullHeight ? (
        children
      ) : (
        <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
          {children}
        </ScrollView>
      )}
    </ModalFrame>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: SPACING.lg, paddingRight: SPACING.xs, paddingTop: SPACING.sm },
  notice: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  content: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.sm },
});
