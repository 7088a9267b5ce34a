import { Screen } from '../../components/layout/Screen';

export default function PracticeHomeScreen() {
  return <Screen title="PracticeHomeScreen" />;
}
