import { getDraft } from '../api/drafts';
import { useServices } from '../context/ServicesContext';
import { useSession } from '../context/SessionContext';
import { deleteUnsavedEdits } from '../services/unsavedEdits';
import { useWorkspaceQuery } from './workspaceQueries';

/** Delete this device's unsaved edits to any draft that was permanently deleted, on any device. */
export function useUnsavedEditCleanup() {
  const { http, keyValueStore } = useServices();
  const { user, workspace } = useSession();

  async function isDraftDeleted({ userId, workspaceId, draftId }) {
    // Another user's draft in a workspace that this user cannot read would also give 404.
    if (userId !== user.id && workspaceId !== workspace.id) {
      return false;
    }
    const [result] = await Promise.allSettled([
      getDraft(http.scopeToWorkspace(workspaceId), draftId),
    ]);
    return result.reason?.code === 'not_found';
  }

  // As a workspace query, this runs again after each write, live event and reconnection.
  useWorkspaceQuery(['unsavedEditCleanup'], () =>
    deleteUnsavedEdits(keyValueStore, isDraftDeleted).then(() => null),
  );
}
