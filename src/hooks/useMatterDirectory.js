import { useQueryClient } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';
import { useWorkspace } from '../context/WorkspaceContext';
import { EMPTY_DIRECTORY, syncDirectory } from '../services/matterDirectory';
import { readCachedValue, writeCachedValue } from '../services/offlineCache';
import { buildQueryKey, useWorkspaceQuery } from './workspaceQueries';

const CACHED_QUERY_KEY = ['matterDirectory', 'cached'];
const SYNCED_QUERY_KEY = ['matterDirectory', 'synced'];

/**
 * Return `{ matters, query }`. `matters` holds `{ id, title, clientName, reference, status }` for
 * the whole workspace, from the device's copy until the server answers. A refetch downloads only
 * the matters that changed.
 */
export function useMatterDirectory() {
  const { keyValueStore, tokenStore } = useServices();
  const { workspace } = useWorkspace();
  const queryClient = useQueryClient();
  const cacheKey = `matters/${workspace.id}`;

  const cachedQuery = useWorkspaceQuery(
    CACHED_QUERY_KEY,
    () => readCachedValue(keyValueStore, cacheKey),
    { networkMode: 'always', staleTime: 'static' },
  );
  const cachedDirectory = cachedQuery.data ?? EMPTY_DIRECTORY;

  async function fetchDirectory(http) {
    const { sessionNumber } = tokenStore;
    const previousDirectory =
      queryClient.getQueryData(buildQueryKey(workspace, SYNCED_QUERY_KEY)) ?? cachedDirectory;
    const directory = await syncDirectory(http, previousDirectory);
    // A response that arrives after sign-out must not recreate the deleted cache.
    if (directory !== previousDirectory && tokenStore.sessionNumber === sessionNumber) {
      await writeCachedValue(keyValueStore, cacheKey, directory);
    }
    return directory;
  }

  const query = useWorkspaceQuery(SYNCED_QUERY_KEY, fetchDirectory, {
    enabled: !cachedQuery.isPending,
  });
  return { matters: (query.data ?? cachedDirectory).matters, query };
}
