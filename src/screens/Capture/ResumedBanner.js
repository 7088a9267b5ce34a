import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { ThemedText } from '../../components/common/ThemedText';
import { Column, Row } from '../../components/layout/Flex';
import { useToast } from '../../context/ToastContext';
import { formatTimestamp } from '../../utils/dates';

export function ResumedBanner({ capturedAt, onStartNew }) {
  const { t } = useTranslation('capture');
  const showToast = useToast();

  function startNewItem() {
    onStartNew();
    showToast(t('resumed.kept'));
  }

  return (
    <Row>
      <Column fill>
        <ThemedText variant="small" color="muted">
          {t('resumed.message', { timestamp: formatTimestamp(capturedAt) })}
        </ThemedText>
      </Column>
      <Button label={t('resumed.startNew')} variant="neutral" isCompact onPress={startNewItem} />
    </Row>
  );
}
