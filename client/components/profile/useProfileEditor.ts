import { useRef, useState } from 'react';
import { Keyboard, type TextInput } from 'react-native';

import type { NumberFieldProps } from '@/components/ui/NumberField';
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
  getFieldProps: (field: ProfileTextField) => Partial<NumberFieldProps>;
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
  const inputsRef = useRef<Partial<Record<ProfileTextField, TextInput | null>>>({});
  const [impact, setImpact] = useState<ProfileImpact | null>(null);
  const result = validateProfileForm(draft.form, draft.stored, useCurrentYear());
  const errors: ProfileErrors = result.ok ? {} : result.error;

  const submission = useAsyncAction('saveProfile', async (editKinds?: EditKinds) => {
    if (!result.ok) {
      setVisibleFields(PROFILE_TEXT_FIELDS);
      inputsRef.current[PROFILE_TEXT_FIELDS.find((field) => errors[field]) ?? 'weight']?.focus();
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
    getFieldProps: (field) => ({
      ref(input) {
        inputsRef.current[field] = input;
      },
      error: visibleFields.includes(field) ? errors[field] : undefined,
      onChange: () => setVisibleFields((fields) => fields.filter((item) => item !== field)),
      onBlur: () => setVisibleFields((fields) => [...fields, field]),
    }),
    submission,
    impact,
    dismissImpact() {
      if (!submission.isPending) setImpact(null);
    },
  };
}
