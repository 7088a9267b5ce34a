import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { useWorkspace } from '../../context/WorkspaceContext';
import { useOpenSubscription } from '../../hooks/useOpenSubscription';

export function CaptureBlocked() {
  const { t } = useTranslation('subscription');
  const { workspace, isOwner } = useWorkspace();
  const openSubscription = useOpenSubscription();
  const audience = isOwner ? 'owner' : 'member';

  return (
    <Screen title={t('capture:title')}>
      <ScrollContent>
        <EmptyState
          icon={Lock}
          title={t(`titles.${workspace.subscriptionStatus}`)}
          hint={t(`blocked.${audience}.message`)}
        >
          <Button label={t(`blocked.${audience}.action`)} onPress={() => openSubscription()} />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
