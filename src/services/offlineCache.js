// Copies of server data that the app needs without a connection. Signing out deletes them.
const KEY_PREFIX = 'cache/';

export async function readCachedValue(keyValueStore, key) {
  return JSON.parse(await keyValueStore.getItem(KEY_PREFIX + key));
}

export function writeCachedValue(keyValueStore, key, value) {
  return keyValueStore.setItem(KEY_PREFIX + key, JSON.stringify(value));
}

export async function deleteCachedValues(keyValueStore) {
  const keys = await keyValueStore.getAllKeys();
  await keyValueStore.multiRemove(keys.filter(key => key.startsWith(KEY_PREFIX)));
}
