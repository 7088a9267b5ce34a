import { useQuery, useQueryClient } from '@tanstack/react-query';
import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { getCurrentUser, logOutUser } from '../api/auth';
import { listWorkspaces } from '../api/workspaces';
import { useStoredPreference } from '../hooks/useStoredPreference';
import { deleteCachedValues, readCachedValue, writeCachedValue } from '../services/offlineCache';
import { deleteUnsavedEdits } from '../services/unsavedEdits';
import { useServices } from './ServicesContext';

const ACCOUNT_KEY = 'account';
const LOGOUT_TIMEOUT_MS = 2000;
const SessionContext = createContext(null);

const deleteStoredCopies = ({ fileTransfer, keyValueStore }) =>
  Promise.all([deleteCachedValues(keyValueStore), fileTransfer.deleteDownloads()]);

/** A removed member's phone must not keep the workspace's matters, documents or draft text. */
async function cacheAccount(services, account) {
  const previousAccount = await readCachedValue(services.keyValueStore, ACCOUNT_KEY);
  const workspaceIds = account.workspaces.map(({ id }) => id);
  if (previousAccount?.workspaces.some(({ id }) => !workspaceIds.includes(id))) {
    await deleteStoredCopies(services);
  }
  await deleteUnsavedEdits(
    services.keyValueStore,
    ({ userId, workspaceId }) => userId === account.user.id && !workspaceIds.includes(workspaceId),
  );
  await writeCachedValue(services.keyValueStore, ACCOUNT_KEY, account);
}

async function fetchAccount(services) {
  const { http, tokenStore } = services;
  const { sessionNumber } = tokenStore;
  const [user, workspacePage] = await Promise.all([getCurrentUser(http), listWorkspaces(http)]);
  const account = { user, workspaces: workspacePage.items };
  if (tokenStore.sessionNumber === sessionNumber) {
    await cacheAccount(services, account);
  }
  return account;
}

/** Signing out must work without a connection. The server's session then expires by itself. */
function revokeSession(http) {
  return new Promise(resolve => {
    const timer = setTimeout(resolve, LOGOUT_TIMEOUT_MS);
    Promise.allSettled([logOutUser(http)]).then(() => {
      clearTimeout(timer);
      resolve();
    });
  });
}

function createSessionActions(services, queryClient) {
  const { http, keyValueStore, tokenStore } = services;
  const setAccount = (account, options) =>
    queryClient.setQueryData([ACCOUNT_KEY], account, options);

  return {
    /** Open on the cached account, marked stale, so that the app starts without a connection. */
    async restoreSession() {
      await tokenStore.loadTokens();
      setAccount(tokenStore.tokens && (await readCachedValue(keyValueStore, ACCOUNT_KEY)), {
        updatedAt: 0,
      });
    },
    async startSession(tokens) {
      await tokenStore.startSession(tokens);
      try {
        setAccount(await fetchAccount(services));
      } catch (error) {
        // The sign-in screen is still showing, so no later request may carry these tokens.
        await tokenStore.endSession();
        throw error;
      }
    },
    async endSession() {
      await revokeSession(http);
      await tokenStore.endSession();
    },
    async deleteSessionData() {
      await queryClient.cancelQueries({ queryKey: [ACCOUNT_KEY] });
      setAccount(null);
      queryClient.removeQueries({ queryKey: ['workspace'] });
      await deleteStoredCopies(services);
    },
    reloadAccount: () => queryClient.invalidateQueries({ queryKey: [ACCOUNT_KEY] }),
  };
}

/** Renders nothing until the stored session has been read. */
export function SessionProvider({ children }) {
  const services = useServices();
  const queryClient = useQueryClient();
  const actions = useMemo(
    () => createSessionActions(services, queryClient),
    [services, queryClient],
  );
  const [isRestored, setIsRestored] = useState(false);
  const [selectedId, selectWorkspace, isSelectionLoading] = useStoredPreference(
    'workspaceId',
    null,
  );

  const { data: account } = useQuery({
    queryKey: [ACCOUNT_KEY],
    queryFn: () => fetchAccount(services),
    enabled: Boolean(isRestored && services.tokenStore.tokens),
  });

  useEffect(() => {
    actions.restoreSession().finally(() => setIsRestored(true));
    return services.tokenStore.addSessionEndListener(actions.deleteSessionData);
  }, [actions, services]);

  const value = useMemo(() => {
    const workspaces = account?.workspaces ?? [];
    return {
      user: account?.user ?? null,
      workspaces,
      workspace: workspaces.find(({ id }) => id === selectedId) ?? workspaces[0] ?? null,
      selectWorkspace,
      startSession: actions.startSession,
      endSession: actions.endSession,
      reloadAccount: actions.reloadAccount,
    };
  }, [account, actions, selectedId, selectWorkspace]);

  return (
    <SessionContext value={value}>{isRestored && !isSelectionLoading && children}</SessionContext>
  );
}

/** `user` is null when signed out. `workspace` is null for a user who belongs to none. */
export const useSession = () => useContext(SessionContext);
