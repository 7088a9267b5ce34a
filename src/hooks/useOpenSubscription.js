import { useNavigation } from '@react-navigation/native';
import { ROUTE_NAMES } from '../constants/routeNames';

/** Return a function that opens Subscription from a drawer screen or from a screen above it. */
export function useOpenSubscription() {
  const navigation = useNavigation();
  return () =>
    navigation.navigate(ROUTE_NAMES.drawer, { screen: ROUTE_NAMES.subscription }, { pop: true });
}
