import { useRef, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';

import { SampleWeekCard } from '@/components/onboarding/SampleWeekCard';
import { NEXT_BUTTON_PROPS, StepLayout } from '@/components/onboarding/StepLayout';
import { ActionButton } from '@/components/ui/ActionButton';
import { Column } from '@/components/ui/FlexLayout';
import type { OnboardingScreenProps } from '@/navigation/onboardingRoutes';

export function SampleWeekStepScreen({
  navigation,
}: OnboardingScreenProps<'SampleWeekStep'>): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const cardTopRef = useRef(0);

  /** Aligns the gauge with the top of the viewport, which reveals as many bars as fit below it. */
  function scrollToGauge(): void {
    scrollRef.current?.scrollTo({ y: cardTopRef.current });
  }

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
      <Column
        gap="md"
        onLayout={({ nativeEvent }) => {
          cardTopRef.current = nativeEvent.layout.y;
        }}
      >
        <SampleWeekCard onPlay={scrollToGauge} />
      </Column>
    </StepLayout>
  );
}
