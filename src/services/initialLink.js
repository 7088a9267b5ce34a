// Android repeats the launch URL when it restores the app, and so does a restart after a crash.
const STORAGE_KEY = 'usedInitialLinkToken';

/** A used token is worthless, so it needs no keychain. */
export const markInitialLinkUsed = (keyValueStore, { token }) =>
  keyValueStore.setItem(STORAGE_KEY, token);

export const isInitialLinkUsed = async (keyValueStore, { token }) =>
  token === (await keyValueStore.getItem(STORAGE_KEY));
