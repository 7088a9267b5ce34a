import { Screen } from '../../components/layout/Screen';

export default function DeleteAccountScreen() {
  return <Screen title="DeleteAccountScreen" />;
}
