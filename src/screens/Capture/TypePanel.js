import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/common/Card';
import { ThemedText } from '../../components/common/ThemedText';
import { TextField } from '../../components/forms/TextField';
import { MAX_TEXT_LENGTH } from '../../constants/captures';
import { getTextLength } from '../../services/outbox/itemContent';
import { RADII, SPACING } from '../../theme/tokens';

export function TypePanel({ item, onChangeText }) {
  const { t } = useTranslation('capture');
  const length = getTextLength(item);
  const excessCount = length - MAX_TEXT_LENGTH;
  const isTooLong = excessCount > 0;

  return (
    <Card style={styles.card}>
      {/* `maxLength` is not set, because it would silently cut a long paste. */}
      <TextField
        label={t('text.label')}
        placeholder={t('text.placeholder')}
        errorMessage={
          isTooLong ? t('text.tooLong', { count: excessCount, maxLength: MAX_TEXT_LENGTH }) : null
        }
        multiline
        autoFocus={length === 0}
        value={item.text ?? ''}
        style={styles.input}
        onChangeText={onChangeText}
      />
      <ThemedText variant="caption" color={isTooLong ? 'danger' : 'muted'} align="right">
        {t('text.counter', { length, maxLength: MAX_TEXT_LENGTH })}
      </ThemedText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, borderRadius: RADII.panel },
  input: { minHeight: 160, maxHeight: 260 },
});
