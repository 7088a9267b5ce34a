import { useTranslation } from 'react-i18next';
import { useWorkspace } from '../context/WorkspaceContext';

/** Return the text that tells an owner or a member why capture and sending are blocked. */
export function useSubscribePrompt() {
  const { t } = useTranslation('subscription');
  const { workspace, isOwner } = useWorkspace();
  const audience = isOwner ? 'owner' : 'member';
  return {
    title: t(`titles.${workspace.subscriptionStatus}`),
    message: t(`blocked.${audience}.message`),
    confirmLabel: t(`blocked.${audience}.action`),
    cancelLabel: t('notNow'),
  };
}
