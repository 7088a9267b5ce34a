import { useQueryClient } from '@tanstack/react-query';
import { createContext, useCallback, useContext, useMemo } from 'react';
import { useServices } from './ServicesContext';

const WorkspaceContext = createContext(null);

export function WorkspaceProvider({ workspace, children }) {
  const rootHttp = useServices().http;
  const queryClient = useQueryClient();
  const http = useMemo(() => rootHttp.scopeToWorkspace(workspace.id), [rootHttp, workspace.id]);

  const invalidateWorkspace = useCallback(async () => {
    const filters = { queryKey: ['workspace', workspace.id] };
    // Invalidation alone would reuse a first fetch that started before the change.
    await queryClient.cancelQueries({ ...filters, predicate: query => !query.isStatic() });
    await queryClient.invalidateQueries(filters);
  }, [queryClient, workspace.id]);

  const value = useMemo(
    () => ({
      workspace,
      http,
      canEdit: workspace.membership.role !== 'viewer',
      isOwner: workspace.membership.role === 'owner',
      invalidateWorkspace,
    }),
    [http, invalidateWorkspace, workspace],
  );
  return <WorkspaceContext value={value}>{children}</WorkspaceContext>;
}

/** `http` resolves relative paths inside the current workspace. */
export const useWorkspace = () => useContext(WorkspaceContext);
