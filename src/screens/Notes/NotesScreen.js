import { Screen } from '../../components/layout/Screen';

export default function NotesScreen() {
  return <Screen title="NotesScreen" />;
}
