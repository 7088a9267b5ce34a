import { BILLED_STATUSES } from '../../constants/subscriptions';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';
import { useWorkspace } from '../../context/WorkspaceContext';
import { useWorkspaceMutation, useWorkspaceQuery } from '../../hooks/workspaceQueries';

/** `mutation` manages the subscription if there is one, and subscribes otherwise. */
export function useSubscription() {
  const { createSubscriptionService, http } = useServices();
  const { reloadAccount } = useSession();
  const service = createSubscriptionService(http, useWorkspace().workspace.id);

  const query = useWorkspaceQuery(['subscription'], () => service.getStatus());
  const isSubscribed = BILLED_STATUSES.includes(query.data?.status);
  const mutation = useWorkspaceMutation(
    () => (isSubscribed ? service.manage() : service.subscribe()),
    {
      onSuccess: () => {
        reloadAccount();
      },
    },
  );
  return { query, isSubscribed, mutation };
}
