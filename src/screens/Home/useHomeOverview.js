import { addDays } from 'date-fns/addDays';
import { listActions } from '../../api/actions';
import { listDrafts } from '../../api/drafts';
import { useWorkspaceQuery } from '../../hooks/workspaceQueries';
import { formatIsoDate } from '../../utils/dates';
import { WEEK_LENGTH_DAYS } from '../../utils/dueDates';

const DRAFTS_PER_STATUS = 3;
const DUE_ACTION_COUNT = 3;
// A live event normally ends the wait. Polling covers a network that blocks WebSockets.
const PROCESSING_POLL_INTERVAL_MS = 5000;

async function fetchHomeOverview(http) {
  const dueBefore = formatIsoDate(addDays(new Date(), WEEK_LENGTH_DAYS));
  const [dueActions, processing, failed, ready, sent] = await Promise.all([
    listActions(http, { dueBefore, limit: DUE_ACTION_COUNT }),
    ...['processing', 'failed', 'ready', 'sent'].map(status =>
      listDrafts(http, { status, limit: DRAFTS_PER_STATUS }),
    ),
  ]);
  return { dueActions, drafts: { processing, failed, ready, sent } };
}

/** One query for all sections, so that a draft moves between them in a single render. */
export const useHomeOverview = () =>
  useWorkspaceQuery(['homeOverview'], fetchHomeOverview, {
    refetchInterval: ({ state }) =>
      state.data?.drafts.processing.items.length > 0 && PROCESSING_POLL_INTERVAL_MS,
    // The greeting and "Due today" depend on the time, so unchanged data must re-render too.
    notifyOnChangeProps: ['dataUpdatedAt', 'error', 'isPaused'],
  });
