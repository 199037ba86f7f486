import type { ReactNode } from 'react';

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
              completion.hasFailed
                ? 'That could not be saved. Please try again.'
                : connection.errorMessage
            }
          />
          {!isConnected && (
            <ActionButton
              label="Connect"
              disabled={connection.isPending}
              onPress={connection.connect}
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
      <SectionCard>
        <HealthAccessFacts storeName={storeName} />
      </SectionCard>
    </StepLayout>
  );
}
