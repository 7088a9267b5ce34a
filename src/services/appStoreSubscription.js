import { Linking, Platform } from 'react-native';
import { getSubscription } from '../api/workspaces';

const STORE_URLS = {
  ios: 'https://apps.apple.com/account/subscriptions',
  android: 'https://play.google.com/store/account/subscriptions',
};

const openStore = () => Linking.openURL(STORE_URLS[Platform.OS]);

/**
 * The app has no billing library, so it can only open the store. The server decides the status.
 *
 * @returns {import('./contracts').SubscriptionService}
 */
export function createAppStoreSubscriptionService(http, workspaceId) {
  return {
    getStatus: () => getSubscription(http, workspaceId),
    subscribe: openStore,
    manage: openStore,
  };
}
