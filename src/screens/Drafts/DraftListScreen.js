import { Screen } from '../../components/layout/Screen';

export default function DraftListScreen() {
  return <Screen title="DraftListScreen" />;
}
