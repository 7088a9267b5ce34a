import { Screen } from '../../components/layout/Screen';

export default function FeeNoteScreen() {
  return <Screen title="FeeNoteScreen" />;
}
