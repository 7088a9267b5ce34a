import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { Row } from '../layout/Flex';
import { Button } from './Button';
import { ModalFrame } from './ModalFrame';
import { ThemedText } from './ThemedText';

export function ConfirmationDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onAnswer,
}) {
  const { t } = useTranslation();
  return (
    <ModalFrame onClose={() => onAnswer(null)}>
      <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
        <ThemedText role="heading" variant="title" align="center">
          {title}
        </ThemedText>
        <ThemedText color="muted" align="center">
          {message}
        </ThemedText>
        <Row wrap style={styles.buttons}>
          <Button
            label={cancelLabel ?? t('cancel')}
            variant="neutral"
            style={styles.button}
            onPress={() => onAnswer(false)}
          />
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            style={styles.button}
            onPress={() => onAnswer(true)}
          />
        </Row>
      </ScrollView>
    </ModalFrame>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, padding: SPACING.xl },
  buttons: { marginTop: SPACING.md },
  button: { flexGrow: 1 },
});
