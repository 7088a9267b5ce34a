import { useEffect, useRef } from 'react';
import { getDraft } from '../api/drafts';
import { JOB_POLL_INTERVAL_MS } from '../constants/polling';
import { useWorkspace } from '../context/WorkspaceContext';
import { useWorkspaceQuery } from './workspaceQueries';

const isDraftProcessing = draft => draft?.status === 'processing';

export function useDraftQuery(draftId) {
  const { invalidateWorkspace } = useWorkspace();
  const query = useWorkspaceQuery(['draft', draftId], http => getDraft(http, draftId), {
    refetchInterval: ({ state }) => isDraftProcessing(state.data) && JOB_POLL_INTERVAL_MS,
  });
  const isProcessing = isDraftProcessing(query.data);
  const wasProcessingRef = useRef(isProcessing);

  // The end of processing also changes the transcript and the lists, which are not polled.
  useEffect(() => {
    if (wasProcessingRef.current && !isProcessing) {
      invalidateWorkspace();
    }
    wasProcessingRef.current = isProcessing;
  }, [invalidateWorkspace, isProcessing]);

  return query;
}
