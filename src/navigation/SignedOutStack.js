import { Screen } from '../components/layout/Screen';

export function SignedOutStack() {
  return <Screen title="SignedOutStack" />;
}
