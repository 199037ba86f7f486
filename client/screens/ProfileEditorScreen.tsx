import { CommonActions } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { useDiscardGuard } from '@/components/form/useDiscardGuard';
import { PastWeightsCard } from '@/components/profile/PastWeightsCard';
import { ProfileFields } from '@/components/profile/ProfileFields';
import { ProfileSaveButton } from '@/components/profile/ProfileSaveButton';
import { useProfileDraft } from '@/components/profile/useProfileDraft';
import { useProfileEditor } from '@/components/profile/useProfileEditor';
import { FormLayout } from '@/components/ui/FormLayout';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useSetSnackbar } from '@/hooks/useSnackbar';
import type { RootScreenProps } from '@/navigation/routes';
import { useProfile } from '@/store/selectors';

export function ProfileEditorScreen({ navigation }: RootScreenProps<'ProfileEditor'>): ReactNode {
  const setSnackbar = useSetSnackbar();
  const draft = useProfileDraft();
  const { discardDialog, exitAfterRender } = useDiscardGuard(draft.isDirty, Keyboard.dismiss);
  const editor = useProfileEditor(draft, useProfile().disclaimerAcceptedAt, () => {
    setSnackbar({ text: 'Profile saved.' });
    exitAfterRender(CommonActions.goBack());
  });

  return (
    <FormLayout
      hidesSnackbar
      isFooterRaised
      scrollRef={editor.fields.scrollRef}
      header={<ScreenHeader title="Your profile" onBack={navigation.goBack} />}
      footer={<ProfileSaveButton editor={editor} icon="check" label="Save profile" />}
    >
      <ProfileFields editor={editor}>
        <PastWeightsCard />
      </ProfileFields>
      {discardDialog}
    </FormLayout>
  );
}
