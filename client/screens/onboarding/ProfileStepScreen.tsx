import type { ReactNode } from 'react';

import { useOnboardingDraft } from '@/components/onboarding/OnboardingFlowProvider';
import { NEXT_BUTTON_PROPS, StepLayout } from '@/components/onboarding/StepLayout';
import { ProfileFields } from '@/components/profile/ProfileFields';
import { ProfileSaveButton } from '@/components/profile/ProfileSaveButton';
import { useProfileEditor } from '@/components/profile/useProfileEditor';
import { FormLayout } from '@/components/ui/FormLayout';
import type { OnboardingScreenProps } from '@/navigation/onboardingRoutes';

/** Saves on Next, because the import that the following step starts needs a stored profile. */
export function ProfileStepScreen({
  navigation,
  route,
}: OnboardingScreenProps<'ProfileStep'>): ReactNode {
  const editor = useProfileEditor(useOnboardingDraft(), route.params.disclaimerAcceptedAt, () =>
    navigation.navigate('HealthAccessStep'),
  );
  return (
    <StepLayout
      isFooterRaised
      Layout={FormLayout}
      scrollRef={editor.fields.scrollRef}
      title="About you"
      introduction="Only your weight and birth year are needed. You can change any of this later."
      footer={<ProfileSaveButton editor={editor} {...NEXT_BUTTON_PROPS} />}
    >
      <ProfileFields editor={editor} />
    </StepLayout>
  );
}
