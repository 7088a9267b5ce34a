import { Screen } from '../../components/layout/Screen';

export default function MatterListScreen() {
  return <Screen title="MatterListScreen" />;
}
