import type { ReactNode } from 'react';

import { NEXT_BUTTON_PROPS, StepLayout } from '@/components/onboarding/StepLayout';
import { DataSafetyCard } from '@/components/safety/DataSafetyCard';
import { ActionButton } from '@/components/ui/ActionButton';
import type { OnboardingScreenProps } from '@/navigation/onboardingRoutes';

export function DataSafetyStepScreen({
  navigation,
}: OnboardingScreenProps<'DataSafetyStep'>): ReactNode {
  return (
    <StepLayout
      title="Your data stays with you"
      footer={
        <ActionButton
          {...NEXT_BUTTON_PROPS}
          onPress={() => navigation.navigate('DisclaimerStep')}
        />
      }
    >
      <DataSafetyCard />
    </StepLayout>
  );
}
