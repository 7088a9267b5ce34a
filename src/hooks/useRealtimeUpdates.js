import { useEffect } from 'react';
import { useServices } from '../context/ServicesContext';
import { useSession } from '../context/SessionContext';
import { useWorkspace } from '../context/WorkspaceContext';
import { openRealtimeConnection } from '../services/realtimeConnection';
import { coalesceCalls } from '../utils/coalesceCalls';
import { useIsForeground, useIsOnline } from './deviceStatus';

const ACCOUNT_EVENT_TYPES = ['connected', 'member.updated', 'workspace.updated'];

/** Refetch whenever the workspace changes on any device. */
export function useRealtimeUpdates() {
  const { openWebSocket, serverUrl, tokenStore } = useServices();
  const { reloadAccount } = useSession();
  const { workspace, invalidateWorkspace } = useWorkspace();
  const isOnline = useIsOnline();
  // A suspended app's socket dies without a close event, so each return opens a new one.
  const isForeground = useIsForeground();
  const url = `${serverUrl.replace(/^http/, 'ws')}/workspaces/${workspace.id}/events`;

  useEffect(() => {
    if (!isOnline || !isForeground) {
      return undefined;
    }
    const refetchWorkspace = coalesceCalls(invalidateWorkspace);
    return openRealtimeConnection({
      openSocket: () => openWebSocket(url),
      getAccessToken: () => tokenStore.tokens?.accessToken,
      // Reloading refreshes an expired token, or drops a workspace that the user has left.
      onAccessRefused: reloadAccount,
      onEvent: event => {
        refetchWorkspace();
        if (ACCOUNT_EVENT_TYPES.includes(event.type)) {
          reloadAccount();
        }
      },
    });
  }, [invalidateWorkspace, isForeground, isOnline, openWebSocket, reloadAccount, tokenStore, url]);
}
