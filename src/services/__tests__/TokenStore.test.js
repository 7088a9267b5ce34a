import { TOKENS } from '../../../dev/testing/accountFixtures';
import { createFakeServices } from '../../../dev/testing/createFakeServices';
import { TokenStore } from '../TokenStore';

test('tokens survive a relaunch', async () => {
  const services = createFakeServices();
  await new TokenStore(services).startSession(TOKENS);
  const relaunchedStore = new TokenStore(services);

  await relaunchedStore.loadTokens();

  expect(relaunchedStore.tokens).toEqual(TOKENS);
});

test('tokens left in the keychain by an earlier installation are deleted', async () => {
  const services = createFakeServices();
  await services.keychain.writeSecret(JSON.stringify(TOKENS));

  await new TokenStore(services).loadTokens();

  expect(await services.keychain.readSecret()).toBeNull();
});
