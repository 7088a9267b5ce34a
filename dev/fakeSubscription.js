import { getSubscription } from '../src/api/workspaces';

const STATUSES = ['trialing', 'active', 'past_due', 'expired', 'cancelled'];

/**
 * `subscribe` succeeds at once, and each `manage` moves to the next of the five states. Both call
 * a route that only the dev server has, so the server enforces the state as it would a real one.
 *
 * @returns {import('../src/services/contracts').SubscriptionService}
 */
export function createFakeSubscriptionService(http, workspaceId) {
  const getStatus = () => getSubscription(http, workspaceId);
  const setStatus = status => http.put(`/dev/workspaces/${workspaceId}/subscription`, { status });

  return {
    getStatus,
    subscribe: () => setStatus('active'),
    async manage() {
      const { status } = await getStatus();
      await setStatus(STATUSES[(STATUSES.indexOf(status) + 1) % STATUSES.length]);
    },
  };
}
