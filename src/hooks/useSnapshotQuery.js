import { useId } from 'react';
import { useWorkspaceQuery } from './workspaceQueries';

/** A useWorkspaceQuery that fetches once when its component mounts, and ignores live updates. */
export function useSnapshotQuery(key, fetchData) {
  return useWorkspaceQuery([...key, useId()], fetchData, {
    staleTime: 'static',
    gcTime: 0,
    subscribed: true,
  });
}
