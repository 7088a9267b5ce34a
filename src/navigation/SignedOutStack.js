import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { ACCOUNT_ROUTE_NAMES } from '../constants/routeNames';
import CodeEntryScreen from '../screens/Auth/CodeEntryScreen';
import CodeRequestScreen from '../screens/Auth/CodeRequestScreen';
import SignInScreen from '../screens/Auth/SignInScreen';
import SignUpScreen from '../screens/Auth/SignUpScreen';

const Stack = createNativeStackNavigator();

export function SignedOutStack() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name={ACCOUNT_ROUTE_NAMES.signIn} component={SignInScreen} />
      <Stack.Screen name={ACCOUNT_ROUTE_NAMES.signUp} component={SignUpScreen} />
      <Stack.Screen name={ACCOUNT_ROUTE_NAMES.codeRequest} component={CodeRequestScreen} />
      <Stack.Screen name={ACCOUNT_ROUTE_NAMES.codeEntry} component={CodeEntryScreen} />
    </Stack.Navigator>
  );
}
