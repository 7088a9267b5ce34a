import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { ACCOUNT_ROUTE_NAMES, ROUTE_NAMES } from '../constants/routeNames';
import { useSession } from '../context/SessionContext';
import DisplayNameScreen from '../screens/Onboarding/DisplayNameScreen';
import NewPracticeScreen from '../screens/Onboarding/NewPracticeScreen';
import WelcomeScreen from '../screens/Onboarding/WelcomeScreen';
import DeleteAccountScreen from '../screens/Privacy/DeleteAccountScreen';

const Stack = createNativeStackNavigator();

/** The screens of a signed-in user who belongs to no workspace. */
export function OnboardingStack() {
  const { user } = useSession();
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {user.displayName ? (
        <Stack.Screen name={ACCOUNT_ROUTE_NAMES.welcome} component={WelcomeScreen} />
      ) : (
        <Stack.Screen name={ACCOUNT_ROUTE_NAMES.displayName} component={DisplayNameScreen} />
      )}
      <Stack.Screen name={ACCOUNT_ROUTE_NAMES.newPractice} component={NewPracticeScreen} />
      <Stack.Screen name={ROUTE_NAMES.deleteAccount} component={DeleteAccountScreen} />
    </Stack.Navigator>
  );
}
