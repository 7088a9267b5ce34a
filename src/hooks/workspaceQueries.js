// Every write and live event invalidates all of the workspace's queries. Only the focused screen
// is subscribed and refetches at once; the others refetch when the user returns to them.
import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { useIsScreenFocused } from '../context/ScreenFocusContext';
import { useWorkspace } from '../context/WorkspaceContext';

const selectItems = data => data.pages.flatMap(page => page.items);

export const buildQueryKey = (workspace, key) => ['workspace', workspace.id, ...key];

/** Read one resource with `fetchData(http)`. */
export function useWorkspaceQuery(key, fetchData, options) {
  const { workspace, http } = useWorkspace();
  return useQuery({
    queryKey: buildQueryKey(workspace, key),
    queryFn: () => fetchData(http),
    subscribed: useIsScreenFocused(),
    ...options,
  });
}

/** Read a list with `fetchPage(http, { ...params, cursor })`. `data` holds the items loaded so far. */
export function usePagedQuery(name, fetchPage, params, options) {
  const { workspace, http } = useWorkspace();
  return useInfiniteQuery({
    queryKey: buildQueryKey(workspace, [name, 'list', params]),
    queryFn: ({ pageParam }) => fetchPage(http, { ...params, cursor: pageParam }),
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
    select: selectItems,
    subscribed: useIsScreenFocused(),
    ...options,
  });
}

/** Write with `sendRequest(http, variables)`. A refusal also refetches, as it often means stale data. */
export function useWorkspaceMutation(sendRequest, options) {
  const { http, invalidateWorkspace } = useWorkspace();
  return useMutation({
    mutationFn: variables => sendRequest(http, variables),
    onSettled: () => {
      invalidateWorkspace();
    },
    ...options,
  });
}

/**
 * Return `loadNextPage()` for a usePagedQuery result. It waits for a refetch, which `fetchNextPage`
 * would cancel. A query re-renders its component only for the properties that have been read.
 */
export function useNextPageLoader({ isRefetching, hasNextPage, refetch, fetchNextPage }) {
  return async function loadNextPage() {
    let result = { isRefetching, hasNextPage };
    while (result.isRefetching) {
      result = await refetch({ cancelRefetch: false });
    }
    if (result.hasNextPage) {
      await fetchNextPage({ cancelRefetch: false });
    }
  };
}
