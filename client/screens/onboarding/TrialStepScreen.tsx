import type { ReactNode } from 'react';

import { NEXT_BUTTON_PROPS, StepLayout } from '@/components/onboarding/StepLayout';
import { TrialResults } from '@/components/trial/TrialResults';
import { ActionButton } from '@/components/ui/ActionButton';
import type { OnboardingScreenProps } from '@/navigation/onboardingRoutes';

export function TrialStepScreen({ navigation }: OnboardingScreenProps<'TrialStep'>): ReactNode {
  return (
    <StepLayout
      greeting="Welcome to your exercise tracker."
      title="Exercise made a difference"
      footer={
        <ActionButton
          {...NEXT_BUTTON_PROPS}
          onPress={() => navigation.navigate('SampleWeekStep')}
        />
      }
    >
      <TrialResults isCompact />
    </StepLayout>
  );
}
