import { Screen } from '../components/layout/Screen';

export function AccountSettingsStack() {
  return <Screen title="AccountSettingsStack" />;
}
