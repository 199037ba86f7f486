import { useState, type Dispatch, type SetStateAction } from 'react';

import { getDeviceRegion } from '@/domain/calendar/region';
import type { Profile } from '@/domain/profile/profile';
import {
  createEmptyProfileForm,
  createProfileForm,
  hasUnsavedChanges,
  type ProfileForm,
} from '@/domain/profile/profileForm';
import { useCurrentYear, useOptionalProfile } from '@/store/selectors';

export interface ProfileDraft {
  form: ProfileForm;
  setForm: Dispatch<SetStateAction<ProfileForm>>;
  /** Null until the first save. */
  storedProfile: Profile | null;
  /** True when `form` differs from an existing profile. */
  isDirty: boolean;
}

/** Holds the typed values. Onboarding calls it above its steps, so that Back keeps them. */
export function useProfileDraft(): ProfileDraft {
  const storedProfile = useOptionalProfile();
  const currentYear = useCurrentYear();
  const [form, setForm] = useState(() =>
    storedProfile ? createProfileForm(storedProfile) : createEmptyProfileForm(getDeviceRegion()),
  );
  const isDirty = storedProfile !== null && hasUnsavedChanges(form, storedProfile, currentYear);
  return { form, setForm, storedProfile, isDirty };
}
