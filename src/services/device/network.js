import NetInfo from '@react-native-community/netinfo';

export function createNetwork(serverUrl) {
  // NetInfo polls a Google URL by default. `configure` removes listeners, so it must come first.
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/health`,
    reachabilityMethod: 'GET',
    // Any response proves the connection, even one from an unhealthy server.
    reachabilityTest: async () => true,
    // Android's own check fails on a network that blocks Google's hosts.
    useNativeReachability: false,
  });

  return {
    // Each field is null until it is known.
    subscribe: listener =>
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      ),
  };
}
