import { useConfirmation } from '../context/DialogContext';
import { useWorkspace } from '../context/WorkspaceContext';
import { useOpenSubscription } from './useOpenSubscription';
import { useSubscribePrompt } from './useSubscribePrompt';

/**
 * Return `runIfEntitled(action)`, which calls `action` if the workspace may capture and send, and
 * shows the subscribe prompt otherwise.
 */
export function useEntitlementGuard() {
  const { workspace } = useWorkspace();
  const prompt = useSubscribePrompt();
  const requestConfirmation = useConfirmation();
  const openSubscription = useOpenSubscription();

  async function showPrompt() {
    if (await requestConfirmation(prompt)) {
      openSubscription();
    }
  }

  return action => (workspace.hasEntitlement ? action() : showPrompt());
}
