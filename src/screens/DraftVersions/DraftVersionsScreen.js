import { Screen } from '../../components/layout/Screen';

export default function DraftVersionsScreen() {
  return <Screen title="DraftVersionsScreen" />;
}
