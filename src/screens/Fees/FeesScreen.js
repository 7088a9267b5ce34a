import { Screen } from '../../components/layout/Screen';

export default function FeesScreen() {
  return <Screen title="FeesScreen" />;
}
