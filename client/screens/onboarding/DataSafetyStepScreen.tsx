import type { ReactNode } from 'react';

import { NEXT_BUTTON_PROPS, StepLayout } from '@/components/onboarding/StepLayout';
import { DataSafetyFacts } from '@/components/safety/DataSafetyFacts';
import { ActionButton } from '@/components/ui/ActionButton';
import { SectionCard } from '@/components/ui/SectionCard';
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
      <SectionCard>
        <DataSafetyFacts />
      </SectionCard>
    </StepLayout>
  );
}
