import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

const WRITE_OPTIONS = {
  // Readable under the lock screen, and never restored to another phone.
  accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
};

/** @type {import('../contracts').Keychain} */
export const keychain = {
  async readSecret() {
    const credentials = await getGenericPassword();
    return credentials ? credentials.password : null;
  },
  writeSecret: secret => setGenericPassword('session', secret, WRITE_OPTIONS),
  deleteSecret: () => resetGenericPassword(),
};
