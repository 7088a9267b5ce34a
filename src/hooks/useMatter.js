import { getMatter } from '../api/matters';
import { useWorkspaceQuery } from './workspaceQueries';

export const useMatter = matterId =>
  useWorkspaceQuery(['matters', matterId], http => getMatter(http, matterId), {
    enabled: Boolean(matterId),
  });
