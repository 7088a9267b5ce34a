import { Screen } from '../../components/layout/Screen';

export default function MatterFormScreen() {
  return <Screen title="MatterFormScreen" />;
}
