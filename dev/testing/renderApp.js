import { render } from '@testing-library/react-native';
import { App } from '../../src/App';
import { TokenStore } from '../../src/services/TokenStore';
import { writeCachedValue } from '../../src/services/offlineCache';
import { createFakeServices } from './createFakeServices';
import { startStubServer } from './stubServer';

/** Render the whole app against a FakeAuthServer, signed in to `account` if one is given. */
export async function renderApp(
  authServer,
  { account, routes, services = createFakeServices() } = {},
) {
  const server = await startStubServer({ ...authServer.routes, ...routes });
  if (account) {
    const { user, workspaces } = account;
    await new TokenStore(services).startSession(authServer.issueTokens(account));
    await writeCachedValue(services.keyValueStore, 'account', { user, workspaces });
  }
  render(<App services={{ ...services, serverUrl: server.url }} />);
  return { server, services };
}
