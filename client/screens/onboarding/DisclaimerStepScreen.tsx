import { useRef, useState, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';

import { useOnboardingFlow } from '@/components/onboarding/OnboardingFlowProvider';
import { NEXT_BUTTON_PROPS, StepLayout } from '@/components/onboarding/StepLayout';
import { EmergencyCard } from '@/components/safety/EmergencyCard';
import { MedicalDisclaimer } from '@/components/safety/MedicalDisclaimer';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { BulletList } from '@/components/ui/BulletList';
import { FieldError } from '@/components/ui/FieldError';
import { Column } from '@/components/ui/FlexLayout';
import { SelectionRow } from '@/components/ui/SelectionRow';
import { SPACING } from '@/constants/spacing';
import { EMERGENCY_ADVICE } from '@/domain/education/safetyAdvice';
import type { OnboardingScreenProps } from '@/navigation/onboardingRoutes';
import { useAppContext } from '@/store/selectors';

/** The part of the viewport that one page advances, so that a line cut by its edge appears whole. */
const PAGE_FRACTION = 0.8;

/** Returns false, without scrolling, when only the bottom margin is left below the viewport. */
function scrollToNextPage(scrollView: ScrollView | null): boolean {
  const viewport = scrollView?.getNativeScrollRef();
  if (!viewport) return false;
  const { scrollTop, clientHeight, scrollHeight } = viewport;
  if (scrollHeight - scrollTop - clientHeight <= SPACING.xl) return false;
  scrollView?.scrollTo({ y: scrollTop + clientHeight * PAGE_FRACTION });
  return true;
}

export function DisclaimerStepScreen({
  navigation,
}: OnboardingScreenProps<'DisclaimerStep'>): ReactNode {
  const { clock } = useAppContext().services;
  const { disclaimerAcceptedAt, setDisclaimerAcceptedAt } = useOnboardingFlow();
  const [isErrorVisible, setIsErrorVisible] = useState(false);
  const scrollRef = useRef<ScrollView>(null);

  function toggleAcceptance(): void {
    setIsErrorVisible(false);
    setDisclaimerAcceptedAt(disclaimerAcceptedAt ? null : clock.getCurrentTime().toISOString());
  }

  function submitStep(): void {
    if (disclaimerAcceptedAt) return navigation.navigate('ProfileStep', { disclaimerAcceptedAt });
    if (!scrollToNextPage(scrollRef.current)) setIsErrorVisible(true);
  }

  return (
    <StepLayout
      title="Before you start"
      scrollRef={scrollRef}
      footer={<ActionButton {...NEXT_BUTTON_PROPS} onPress={submitStep} />}
    >
      <MedicalDisclaimer />
      <EmergencyCard headingLevel={2}>
        <BulletList items={EMERGENCY_ADVICE.statements.map(({ subject }) => subject)} />
        <AppText variant="caption" color="textMuted">
          For other warning signs, see “Safety advice” in Settings.
        </AppText>
      </EmergencyCard>
      <SelectionRow
        role="checkbox"
        title="I understand and accept this"
        isChecked={disclaimerAcceptedAt !== null}
        onPress={toggleAcceptance}
      />
      {isErrorVisible && (
        <Column onLayout={() => scrollRef.current?.scrollToEnd()}>
          <FieldError message="Tick the box to continue." />
        </Column>
      )}
    </StepLayout>
  );
}
