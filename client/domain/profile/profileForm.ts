import { getDefaultWeekStart, type Region } from '@/domain/calendar/region';
import { getBirthYearMessage, getHeartRateMessage } from '@/domain/input/inputMessages';
import { parseBirthYear, parseHeartRate } from '@/domain/input/inputParsers';
import { getDefaultWeightUnit } from '@/domain/input/units';
import { createFailure, createSuccess, type Result } from '@/domain/result';
import { DEFAULT_RESTING_HR, estimateMaxHeartRate } from '@/domain/scoring/heartRate';

import type { Profile } from './profile';
import { createWeightForm, validateWeightForm, WEIGHT_FIELDS, type WeightForm } from './weightForm';

/** In display order. */
export const PROFILE_TEXT_FIELDS = [...WEIGHT_FIELDS, 'birthYear', 'restingHr', 'maxHr'] as const;
export type ProfileTextField = (typeof PROFILE_TEXT_FIELDS)[number];

export interface ProfileForm extends WeightForm, Record<ProfileTextField, string> {
  weekStart: number;
}

/** The part of a profile that the form sets. */
export type ProfileValues = Omit<
  Profile,
  'weightEnteredAt' | 'disclaimerAcceptedAt' | 'onboarded' | 'trackingStartDate'
>;

type ProfileErrors = Partial<Record<ProfileTextField, string>>;

export function createEmptyProfileForm(region: Region): ProfileForm {
  return {
    ...createWeightForm(null, getDefaultWeightUnit(region)),
    birthYear: '',
    restingHr: '',
    maxHr: '',
    weekStart: getDefaultWeekStart(region),
  };
}

/** A default or age-based heart rate gives a blank field, so that saving keeps its source. */
export function createProfileForm(stored: ProfileValues): ProfileForm {
  return {
    ...createWeightForm(stored.weightKg, stored.weightUnit),
    birthYear: String(stored.birthYear),
    restingHr: stored.restingHrSource === 'entered' ? String(stored.restingHr) : '',
    maxHr: stored.maxHrSource === 'entered' ? String(stored.maxHr) : '',
    weekStart: stored.weekStart,
  };
}

/** Returns the maximum heart rate that a blank field gives, or null without a valid birth year. */
export function getDefaultMaxHeartRate(form: ProfileForm, currentYear: number): number | null {
  const birthYear = parseBirthYear(form.birthYear, currentYear);
  return birthYear.ok ? estimateMaxHeartRate(birthYear.value, currentYear) : null;
}

interface OptionalHeartRate {
  bpm: number | null;
  isEntered: boolean;
  errorMessage?: string;
}

function parseOptionalHeartRate(text: string, defaultBpm: number | null): OptionalHeartRate {
  const result = parseHeartRate(text);
  if (result.ok) return { bpm: result.value, isEntered: true };
  return result.error === 'empty'
    ? { bpm: defaultBpm, isEntered: false }
    : { bpm: null, isEntered: true, errorMessage: getHeartRateMessage(result.error) };
}

function getHeartRateErrors(resting: OptionalHeartRate, max: OptionalHeartRate): ProfileErrors {
  if (resting.bpm === null || max.bpm === null) {
    return {
      ...(resting.errorMessage && { restingHr: resting.errorMessage }),
      ...(max.errorMessage && { maxHr: max.errorMessage }),
    };
  }
  if (resting.bpm < max.bpm) return {};
  return {
    ...(resting.isEntered && {
      restingHr: `Enter a resting heart rate below your ${max.isEntered ? '' : 'estimated '}maximum of ${max.bpm}.`,
    }),
    ...(max.isEntered && {
      maxHr: `Enter a maximum heart rate above your ${resting.isEntered ? '' : 'assumed '}resting rate of ${resting.bpm}.`,
    }),
  };
}

export function validateProfileForm(
  form: ProfileForm,
  currentYear: number,
): Result<ProfileValues, ProfileErrors> {
  const weight = validateWeightForm(form);
  const birthYear = parseBirthYear(form.birthYear, currentYear);
  const resting = parseOptionalHeartRate(form.restingHr, DEFAULT_RESTING_HR);
  const max = parseOptionalHeartRate(form.maxHr, getDefaultMaxHeartRate(form, currentYear));

  if (weight.ok && birthYear.ok && resting.bpm && max.bpm && resting.bpm < max.bpm) {
    return createSuccess({
      weightKg: weight.value,
      weightUnit: form.weightUnit,
      birthYear: birthYear.value,
      restingHr: resting.bpm,
      restingHrSource: resting.isEntered ? 'entered' : 'default',
      maxHr: max.bpm,
      maxHrSource: max.isEntered ? 'entered' : 'age',
      weekStart: form.weekStart,
    });
  }
  return createFailure({
    ...(!weight.ok && weight.error),
    ...(!birthYear.ok && { birthYear: getBirthYearMessage(birthYear.error, currentYear) }),
    ...getHeartRateErrors(resting, max),
  });
}

/** False when `form` differs from `stored` only in notation, as "70,0" does from "70". */
export function hasUnsavedChanges(
  form: ProfileForm,
  stored: ProfileValues,
  currentYear: number,
): boolean {
  const serializeForm = (candidate: ProfileForm): string =>
    JSON.stringify(validateProfileForm(candidate, currentYear));
  return serializeForm(form) !== serializeForm(createProfileForm(stored));
}
