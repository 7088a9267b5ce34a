import { listDispatches } from '../api/dispatches';
import { usePagedQuery } from './workspaceQueries';

const POLL_INTERVAL_MS = 2000;

export const isDispatchInProgress = dispatch => ['pending', 'sending'].includes(dispatch.status);

/** List a draft's dispatches, newest first. Polling covers a live update that is lost. */
export function useDispatches(draftId) {
  return usePagedQuery(
    'dispatches',
    listDispatches,
    { draftId },
    {
      refetchInterval: query =>
        query.state.data?.pages[0].items.some(isDispatchInProgress) && POLL_INTERVAL_MS,
    },
  );
}
