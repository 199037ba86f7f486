import { useState, type ReactNode } from 'react';

import { HealthAccessFacts } from '@/components/onboarding/HealthAccessFacts';
import { useOnboarding } from '@/components/onboarding/OnboardingProvider';
import { StepLayout } from '@/components/onboarding/StepLayout';
import { ActionButton } from '@/components/ui/ActionButton';
import { FieldError } from '@/components/ui/FieldError';
import { SectionCard } from '@/components/ui/SectionCard';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import type { OnboardingScreenProps } from '@/navigation/onboardingRoutes';
import { useAppContext, useSettings } from '@/store/selectors';
import { completeOnboarding } from '@/usecases/completeOnboarding';
import { connectHealthSource, getConnectMessage } from '@/usecases/connectHealthSource';

export function HealthAccessStepScreen({
  navigation,
}: OnboardingScreenProps<'HealthAccessStep'>): ReactNode {
  const context = useAppContext();
  const storeName = context.services.healthSource.displayName;
  const { closeReplay } = useOnboarding();
  const [connectionError, setConnectionError] = useState<string | null>(null);

  const completion = useAsyncAction(async () =>
    closeReplay ? closeReplay() : completeOnboarding(context),
  );
  const connection = useAsyncAction(async () => {
    setConnectionError(null);
    const outcome = await connectHealthSource(context).catch(() => 'error' as const);
    if (!navigation.isFocused()) return;
    // After a denial, Home and Settings display the link to the system settings.
    if (outcome === 'connected' || outcome === 'denied') await completion.run();
    else setConnectionError(getConnectMessage(outcome, storeName));
  });
  const isConnected = useSettings().healthImport && !connection.isPending;

  return (
    <StepLayout
      title="Connect your watch"
      introduction={
        isConnected
          ? 'Import is on. You can turn it off in Settings.'
          : 'No watch? Skip this step and add workouts by hand. You can connect later in Settings.'
      }
      footer={
        <>
          <FieldError
            message={
              completion.hasFailed ? 'That could not be saved. Please try again.' : connectionError
            }
          />
          {!isConnected && (
            <ActionButton
              label="Connect"
              disabled={connection.isPending}
              onPress={connection.run}
            />
          )}
          <ActionButton
            variant={isConnected ? 'primary' : 'secondary'}
            label={isConnected ? 'Finish' : 'Skip for now'}
            onPress={completion.run}
          />
        </>
      }
    >
      <SectionCard>
        <HealthAccessFacts storeName={storeName} />
      </SectionCard>
    </StepLayout>
  );
}
