import { Screen } from '../../components/layout/Screen';

export default function VocabularyScreen() {
  return <Screen title="VocabularyScreen" />;
}
