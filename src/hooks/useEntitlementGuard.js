import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../context/DialogContext';
import { useWorkspace } from '../context/WorkspaceContext';
import { useOpenSubscription } from './useOpenSubscription';

/**
 * Return `runIfEntitled(action)`, which calls `action` if the workspace may capture and send, and
 * shows the subscribe prompt otherwise.
 */
export function useEntitlementGuard() {
  const { t } = useTranslation('subscription');
  const { workspace, isOwner } = useWorkspace();
  const requestConfirmation = useConfirmation();
  const openSubscription = useOpenSubscription();

  async function showPrompt() {
    const audience = isOwner ? 'owner' : 'member';
    const isConfirmed = await requestConfirmation({
      title: t(`titles.${workspace.subscriptionStatus}`),
      message: t(`blocked.${audience}.message`),
      confirmLabel: t(`blocked.${audience}.action`),
      cancelLabel: t('notNow'),
    });
    if (isConfirmed) {
      openSubscription();
    }
  }

  return action => (workspace.hasEntitlement ? action() : showPrompt());
}
