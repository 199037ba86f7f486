import { useEffect, useRef, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';

import { HealthAccessNotice } from '@/components/import/HealthAccessNotice';
import { RemedyNotice } from '@/components/import/RemedyNotice';
import { useAccessProblem } from '@/components/import/useAccessProblem';
import { useHealthConnection } from '@/components/import/useHealthConnection';
import { HealthAccessFacts } from '@/components/onboarding/HealthAccessFacts';
import { useOnboardingFlow } from '@/components/onboarding/OnboardingFlowProvider';
import { StepLayout } from '@/components/onboarding/StepLayout';
import { ActionButton } from '@/components/ui/ActionButton';
import { FieldError } from '@/components/ui/FieldError';
import { SectionCard } from '@/components/ui/SectionCard';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import type { OnboardingScreenProps } from '@/navigation/onboardingRoutes';
import { useAppContext, useSettings } from '@/store/selectors';
import { completeOnboarding } from '@/usecases/profile/completeOnboarding';

export function HealthAccessStepScreen({
  navigation,
}: OnboardingScreenProps<'HealthAccessStep'>): ReactNode {
  const context = useAppContext();
  const storeName = context.services.healthSource.displayName;
  const { closeReplay } = useOnboardingFlow();

  const completion = useAsyncAction('completeOnboarding', async () =>
    closeReplay ? closeReplay() : completeOnboarding(context),
  );
  const connection = useHealthConnection(async () => {
    if (navigation.isFocused()) await completion.runAction();
  });
  const isConnected = useSettings().healthImport && !connection.isPending;
  const isAccessBlocked = useAccessProblem() !== null || connection.failure !== null;
  const introduction = isConnected
    ? 'Import is on. You can turn it off in Settings.'
    : 'No watch? Skip this step and add workouts by hand. You can connect later in Settings.';

  // The failure is in the scrolling content: with large text, a pinned one would cover the page.
  const scrollRef = useRef<ScrollView>(null);
  useEffect(() => {
    if (connection.failure) scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [connection.failure]);

  return (
    <StepLayout
      title="Connect your watch"
      introduction={isAccessBlocked ? undefined : introduction}
      scrollRef={scrollRef}
      footer={
        <>
          <FieldError
            message={completion.hasFailed ? 'That could not be saved. Please try again.' : null}
          />
          {!isConnected && (
            <ActionButton
              label="Connect"
              disabled={connection.isPending}
              onPress={connection.startConnection}
            />
          )}
          <ActionButton
            variant={isConnected ? 'primary' : 'secondary'}
            label={isConnected ? 'Finish' : 'Skip for now'}
            onPress={completion.runAction}
          />
        </>
      }
    >
      {connection.failure && <RemedyNotice tone="error" condition={connection.failure} />}
      <HealthAccessNotice />
      <SectionCard>
        <HealthAccessFacts storeName={storeName} isAccessBlocked={isAccessBlocked} />
      </SectionCard>
    </StepLayout>
  );
}
