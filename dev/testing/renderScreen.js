import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render, waitFor } from '@testing-library/react-native';
import { ROUTE_NAMES } from '../../src/constants/routeNames';
import { AppProviders } from '../../src/context/AppProviders';
import { useSession } from '../../src/context/SessionContext';
import { WorkspaceProvider } from '../../src/context/WorkspaceContext';
import { writeCachedValue } from '../../src/services/offlineCache';
import { TokenStore } from '../../src/services/TokenStore';
import { buildUser, buildWorkspace, TOKENS } from './accountFixtures';
import { createFakeServices } from './createFakeServices';
import { startStubServer } from './stubServer';

const Stack = createNativeStackNavigator();
const EmptyScreen = () => null;

function SignedInStack({ component, params, navigationRef }) {
  const { workspace } = useSession();
  const initialState = {
    routes: [{ name: ROUTE_NAMES.drawer }, { name: 'ScreenUnderTest', params }],
  };
  return (
    workspace && (
      <WorkspaceProvider workspace={workspace}>
        <NavigationContainer ref={navigationRef} initialState={initialState}>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="ScreenUnderTest" component={component} />
            {Object.values(ROUTE_NAMES).map(name => (
              <Stack.Screen key={name} name={name} component={EmptyScreen} />
            ))}
          </Stack.Navigator>
        </NavigationContainer>
      </WorkspaceProvider>
    )
  );
}

/** Render `component` as a screen for a signed-in user, against a stub server that has `routes`. */
export async function renderScreen(
  component,
  {
    params,
    routes,
    user = buildUser(),
    workspace = buildWorkspace(),
    services = createFakeServices(),
  } = {},
) {
  const server = await startStubServer({
    'GET /users/me': user,
    'GET /workspaces': { items: [workspace] },
    ...routes,
  });
  await new TokenStore(services).startSession(TOKENS);
  await writeCachedValue(services.keyValueStore, 'account', { user, workspaces: [workspace] });

  const navigationRef = createNavigationContainerRef();
  render(
    <AppProviders services={{ ...services, serverUrl: server.url }}>
      <SignedInStack component={component} params={params} navigationRef={navigationRef} />
    </AppProviders>,
  );
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  return { navigationRef, server, services };
}
