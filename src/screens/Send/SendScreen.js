import { Screen } from '../../components/layout/Screen';

export default function SendScreen() {
  return <Screen title="SendScreen" />;
}
