import { Screen } from '../../components/layout/Screen';

export default function SubscriptionScreen() {
  return <Screen title="SubscriptionScreen" />;
}
