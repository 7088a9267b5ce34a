import { Screen } from '../components/layout/Screen';

export function OnboardingStack() {
  return <Screen title="OnboardingStack" />;
}
