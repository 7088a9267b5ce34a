import { Screen } from '../../components/layout/Screen';

export default function DraftReviewScreen() {
  return <Screen title="DraftReviewScreen" />;
}
