import { Screen } from '../../components/layout/Screen';

export default function SettingsMenuScreen() {
  return <Screen title="SettingsMenuScreen" />;
}
