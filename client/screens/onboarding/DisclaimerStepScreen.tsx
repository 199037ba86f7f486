import { useRef, useState, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';

import { useOnboardingFlow } from '@/components/onboarding/OnboardingFlowProvider';
import { NEXT_BUTTON_PROPS, StepLayout } from '@/components/onboarding/StepLayout';
import { MedicalDisclaimer } from '@/components/safety/MedicalDisclaimer';
import { ActionButton } from '@/components/ui/ActionButton';
import { FieldError } from '@/components/ui/FieldError';
import { Column } from '@/components/ui/FlexLayout';
import { SectionCard } from '@/components/ui/SectionCard';
import { SelectionRow } from '@/components/ui/SelectionRow';
import type { OnboardingScreenProps } from '@/navigation/onboardingRoutes';
import { useAppContext } from '@/store/selectors';

export function DisclaimerStepScreen({
  navigation,
}: OnboardingScreenProps<'DisclaimerStep'>): ReactNode {
  const { clock } = useAppContext().services;
  const { disclaimerAcceptedAt, setDisclaimerAcceptedAt } = useOnboardingFlow();
  const [isErrorVisible, setIsErrorVisible] = useState(false);
  const scrollRef = useRef<ScrollView>(null);

  function scrollToCheckbox(): void {
    scrollRef.current?.scrollToEnd();
  }

  function toggleAcceptance(): void {
    setIsErrorVisible(false);
    setDisclaimerAcceptedAt(disclaimerAcceptedAt ? null : clock.getCurrentTime().toISOString());
  }

  function submitStep(): void {
    if (disclaimerAcceptedAt) return navigation.navigate('ProfileStep', { disclaimerAcceptedAt });
    setIsErrorVisible(true);
    scrollToCheckbox();
  }

  return (
    <StepLayout
      title="Before you start"
      scrollRef={scrollRef}
      footer={<ActionButton {...NEXT_BUTTON_PROPS} onPress={submitStep} />}
    >
      <SectionCard>
        <MedicalDisclaimer />
      </SectionCard>
      <SelectionRow
        role="checkbox"
        title="I understand and accept this"
        isChecked={disclaimerAcceptedAt !== null}
        onPress={toggleAcceptance}
      />
      {isErrorVisible && (
        <Column onLayout={scrollToCheckbox}>
          <FieldError message="Tick the box to continue." />
        </Column>
      )}
    </StepLayout>
  );
}
