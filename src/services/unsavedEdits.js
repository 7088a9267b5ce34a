// Edits to a draft that the server has not accepted yet. Like the outbox, they outlive a session.
const KEY_PREFIX = 'unsavedEdits';

/** Return the storage for one user's edits to one draft. */
export function openUnsavedEdits(keyValueStore, { userId, workspaceId, draftId }) {
  const key = [KEY_PREFIX, userId, workspaceId, draftId].join('/');
  return {
    readEdits: async () => JSON.parse(await keyValueStore.getItem(key)),
    writeEdits: edits => keyValueStore.setItem(key, JSON.stringify(edits)),
    deleteEdits: () => keyValueStore.removeItem(key),
  };
}

/** Return `{ userId, workspaceId, draftId }` for each set of stored edits. */
export async function listUnsavedEdits(keyValueStore) {
  return (await keyValueStore.getAllKeys())
    .map(key => key.split('/'))
    .filter(([prefix]) => prefix === KEY_PREFIX)
    .map(([, userId, workspaceId, draftId]) => ({ userId, workspaceId, draftId }));
}

/** Delete the edits for which `isObsolete({ userId, workspaceId, draftId })` resolves with true. */
export async function deleteUnsavedEdits(keyValueStore, isObsolete) {
  for (const ids of await listUnsavedEdits(keyValueStore)) {
    if (await isObsolete(ids)) {
      await openUnsavedEdits(keyValueStore, ids).deleteEdits();
    }
  }
}
