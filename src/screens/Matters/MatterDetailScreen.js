import { Screen } from '../../components/layout/Screen';

export default function MatterDetailScreen() {
  return <Screen title="MatterDetailScreen" />;
}
