import { useRef, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';

import { SampleWeekCard } from '@/components/onboarding/SampleWeekCard';
import { NEXT_BUTTON_PROPS, StepLayout } from '@/components/onboarding/StepLayout';
import { ActionButton } from '@/components/ui/ActionButton';
import type { OnboardingScreenProps } from '@/navigation/onboardingRoutes';

export function SampleWeekStepScreen({
  navigation,
}: OnboardingScreenProps<'SampleWeekStep'>): ReactNode {
  // On a small screen the bars start below the visible area.
  const scrollRef = useRef<ScrollView>(null);
  return (
    <StepLayout
      title="See a week add up"
      introduction="Each workout earns MET-hours: how hard × how long. The total sets your zone."
      scrollRef={scrollRef}
      footer={
        <ActionButton
          {...NEXT_BUTTON_PROPS}
          onPress={() => navigation.navigate('DataSafetyStep')}
        />
      }
    >
      <SampleWeekCard onPlay={() => scrollRef.current?.scrollToEnd()} />
    </StepLayout>
  );
}
