import { useState } from 'react';

import type { EditKinds } from '@/domain/profile/profileEdit';
import {
  PROFILE_TEXT_FIELDS,
  validateProfileForm,
  type ProfileTextField,
} from '@/domain/profile/profileForm';
import { useAsyncAction, type AsyncAction } from '@/hooks/useAsyncAction';
import { useFormFields, type FormFields } from '@/hooks/useFormFields';
import { useAppContext, useCurrentYear } from '@/store/selectors';
import { loadProfileImpact, type ProfileImpact } from '@/usecases/profile/loadProfileImpact';
import { saveProfile } from '@/usecases/profile/saveProfile';

import type { ProfileDraft } from './useProfileDraft';

export interface ProfileEditor extends ProfileDraft {
  fields: FormFields<ProfileTextField>;
  /** Without `editKinds`, an edit that affects stored history sets `impact` instead of saving. */
  submission: AsyncAction<[editKinds?: EditKinds]>;
  impact: ProfileImpact | null;
  /** No effect during a save, which cannot be cancelled. */
  dismissImpact: () => void;
}

/** The validation and save path of onboarding, its re-run and Settings. */
export function useProfileEditor(
  draft: ProfileDraft,
  disclaimerAcceptedAt: string,
  onSaved: () => void,
): ProfileEditor {
  const context = useAppContext();
  const [impact, setImpact] = useState<ProfileImpact | null>(null);
  const result = validateProfileForm(draft.form, useCurrentYear());
  const fields = useFormFields(PROFILE_TEXT_FIELDS, result.ok ? {} : result.error);

  const submission = useAsyncAction('saveProfile', async (editKinds?: EditKinds) => {
    if (!fields.validateForm() || !result.ok) return;
    const unconfirmedImpact = editKinds ? null : await loadProfileImpact(context, result.value);
    if (unconfirmedImpact) return setImpact(unconfirmedImpact);
    await saveProfile(context, { ...result.value, disclaimerAcceptedAt }, editKinds);
    setImpact(null);
    onSaved();
  });

  return {
    ...draft,
    fields,
    submission,
    impact,
    dismissImpact() {
      if (!submission.isPending) setImpact(null);
    },
  };
}
