import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { useOpenSubscription } from '../../hooks/useOpenSubscription';
import { useSubscribePrompt } from '../../hooks/useSubscribePrompt';

export function CaptureBlocked() {
  const { t } = useTranslation('capture');
  const { title, message, confirmLabel } = useSubscribePrompt();
  const openSubscription = useOpenSubscription();

  return (
    <Screen title={t('title')}>
      <ScrollContent>
        <EmptyState icon={Lock} title={title} hint={message}>
          <Button label={confirmLabel} onPress={() => openSubscription()} />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
