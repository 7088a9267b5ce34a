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

/** Delete the edits for which `isObsolete({ userId, workspaceId, draftId })` resolves with true. */
export async function deleteUnsavedEdits(keyValueStore, isObsolete) {
  for (const key of await keyValueStore.getAllKeys()) {
    const [prefix, userId, workspaceId, draftId] = key.split('/');
    if (prefix === KEY_PREFIX && (await isObsolete({ userId, workspaceId, draftId }))) {
      await keyValueStore.removeItem(key);
    }
  }
}
