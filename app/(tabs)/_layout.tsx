import { OnboardingGate } from '@/modules/onboarding';
import { TabBar } from '@/modules/shell';

export default function TabsLayout() {
  return (
    <OnboardingGate>
      <TabBar />
    </OnboardingGate>
  );
}
