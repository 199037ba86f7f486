import type { ReactNode } from 'react';

import { SampleWeekCard } from '@/components/onboarding/SampleWeekCard';
import { NEXT_BUTTON_PROPS, StepLayout } from '@/components/onboarding/StepLayout';
import { ActionButton } from '@/components/ui/ActionButton';
import type { OnboardingScreenProps } from '@/navigation/onboardingRoutes';

export function SampleWeekStepScreen({
  navigation,
}: OnboardingScreenProps<'SampleWeekStep'>): ReactNode {
  return (
    <StepLayout
      title="See a week add up"
      introduction="Each workout earns MET-hours: how hard × how long. The total sets your zone."
      footer={
        <ActionButton
          {...NEXT_BUTTON_PROPS}
          onPress={() => navigation.navigate('DataSafetyStep')}
        />
      }
    >
      <SampleWeekCard />
    </StepLayout>
  );
}
