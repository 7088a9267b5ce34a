import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { ACCOUNT_ROUTE_NAMES } from '../constants/routeNames';
import NewPracticeScreen from '../screens/Onboarding/NewPracticeScreen';
import FeeSettingsScreen from '../screens/Settings/FeeSettingsScreen';
import PasswordSettingsScreen from '../screens/Settings/PasswordSettingsScreen';
import PracticeSettingsScreen from '../screens/Settings/PracticeSettingsScreen';
import SignOffSettingsScreen from '../screens/Settings/SignOffSettingsScreen';

const Stack = createNativeStackNavigator();

export function AccountSettingsStack() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name={ACCOUNT_ROUTE_NAMES.signOffSettings} component={SignOffSettingsScreen} />
      <Stack.Screen
        name={ACCOUNT_ROUTE_NAMES.passwordSettings}
        component={PasswordSettingsScreen}
      />
      <Stack.Screen
        name={ACCOUNT_ROUTE_NAMES.practiceSettings}
        component={PracticeSettingsScreen}
      />
      <Stack.Screen name={ACCOUNT_ROUTE_NAMES.feeSettings} component={FeeSettingsScreen} />
      <Stack.Screen name={ACCOUNT_ROUTE_NAMES.newPractice} component={NewPracticeScreen} />
    </Stack.Navigator>
  );
}
