import { useState } from 'react';
import { Keyboard } from 'react-native';

import type { EditKinds } from '@/domain/profile/profileEdit';
import {
  PROFILE_TEXT_FIELDS,
  validateProfileForm,
  type ProfileErrors,
  type ProfileTextField,
} from '@/domain/profile/profileForm';
import { useAsyncAction, type AsyncAction } from '@/hooks/useAsyncAction';
import { useAppContext, useCurrentYear } from '@/store/selectors';
import { loadProfileImpact, type ProfileImpact } from '@/usecases/profile/loadProfileImpact';
import { saveProfile } from '@/usecases/profile/saveProfile';

import type { ProfileDraft } from './useProfileDraft';

export interface ProfileEditor extends ProfileDraft {
  /** A field's error is hidden from a keystroke until the field is left or the form submitted. */
  getVisibleError: (field: ProfileTextField) => string | undefined;
  setErrorVisible: (field: ProfileTextField, isVisible: boolean) => void;
  /** A new object for each rejected submission, so that the same field can be focused again. */
  focusRequest: { field?: ProfileTextField };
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
  const [visibleFields, setVisibleFields] = useState<readonly ProfileTextField[]>([]);
  const [focusRequest, setFocusRequest] = useState<ProfileEditor['focusRequest']>({});
  const [impact, setImpact] = useState<ProfileImpact | null>(null);
  const result = validateProfileForm(draft.form, draft.stored, useCurrentYear());
  const errors: ProfileErrors = result.ok ? {} : result.error;

  const submission = useAsyncAction('saveProfile', async (editKinds?: EditKinds) => {
    if (!result.ok) {
      setVisibleFields(PROFILE_TEXT_FIELDS);
      setFocusRequest({ field: PROFILE_TEXT_FIELDS.find((field) => errors[field]) });
      return;
    }
    Keyboard.dismiss();
    const unconfirmedImpact = editKinds ? null : await loadProfileImpact(context, result.value);
    if (unconfirmedImpact) return setImpact(unconfirmedImpact);
    await saveProfile(context, { ...result.value, disclaimerAcceptedAt }, editKinds);
    setImpact(null);
    onSaved();
  });

  return {
    ...draft,
    getVisibleError: (field) => (visibleFields.includes(field) ? errors[field] : undefined),
    setErrorVisible: (field, isVisible) =>
      setVisibleFields((fields) =>
        isVisible ? [...fields, field] : fields.filter((item) => item !== field),
      ),
    focusRequest,
    submission,
    impact,
    dismissImpact() {
      if (!submission.isPending) setImpact(null);
    },
  };
}
