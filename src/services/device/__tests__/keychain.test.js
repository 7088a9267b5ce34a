import { resetPlatform } from '../../../../dev/testing/native/platform';

function loadKeychain() {
  let credentials = false;
  const setGenericPasswordForOptions = jest.fn(async (options, username, password) => {
    credentials = { username, password };
  });
  resetPlatform('ios', {
    RNKeychainManager: {
      setGenericPasswordForOptions,
      getGenericPasswordForOptions: async () => credentials,
      async resetGenericPasswordForOptions() {
        credentials = false;
      },
    },
  });
  return { setGenericPasswordForOptions, keychain: require('../keychain').keychain };
}

test('a written secret is read back', async () => {
  const { keychain } = loadKeychain();

  await keychain.writeSecret('tokens');

  expect(await keychain.readSecret()).toBe('tokens');
});

test('a deleted secret reads as null', async () => {
  const { keychain } = loadKeychain();
  await keychain.writeSecret('tokens');

  await keychain.deleteSecret();

  expect(await keychain.readSecret()).toBeNull();
});

test('the secret stays on this device and needs no biometric prompt', async () => {
  const { keychain, setGenericPasswordForOptions } = loadKeychain();

  await keychain.writeSecret('tokens');

  expect(setGenericPasswordForOptions.mock.calls[0][0]).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});
