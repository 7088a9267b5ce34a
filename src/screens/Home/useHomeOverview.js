import { addDays } from 'date-fns/addDays';
import { listActions } from '../../api/actions';
import { listDrafts } from '../../api/drafts';
import { JOB_POLL_INTERVAL_MS } from '../../constants/polling';
import { useWorkspaceQuery } from '../../hooks/workspaceQueries';
import { formatIsoDate } from '../../utils/dates';
import { WEEK_LENGTH_DAYS } from '../../utils/dueDates';

const DRAFTS_PER_STATUS = 3;
const ACTIONS_PER_SECTION = 3;

async function fetchHomeOverview(http) {
  const today = formatIsoDate(new Date());
  const dueBefore = formatIsoDate(addDays(new Date(), WEEK_LENGTH_DAYS));
  const [overdue, dueThisWeek, processing, failed, ready, sent] = await Promise.all([
    listActions(http, { dueBefore: today, limit: ACTIONS_PER_SECTION }),
    listActions(http, { dueFrom: today, dueBefore, limit: ACTIONS_PER_SECTION }),
    ...['processing', 'failed', 'ready', 'sent'].map(status =>
      listDrafts(http, { status, limit: DRAFTS_PER_STATUS }),
    ),
  ]);
  return { dueActions: { overdue, dueThisWeek }, drafts: { processing, failed, ready, sent } };
}

/** One query for all sections, so that a draft moves between them in a single render. */
export const useHomeOverview = () =>
  useWorkspaceQuery(['homeOverview'], fetchHomeOverview, {
    refetchInterval: ({ state }) =>
      state.data?.drafts.processing.items.length > 0 && JOB_POLL_INTERVAL_MS,
    // The greeting and "Due today" depend on the time, so unchanged data must re-render too.
    notifyOnChangeProps: ['dataUpdatedAt', 'error', 'isPaused'],
  });
