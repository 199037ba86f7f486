import {
  getBirthYearMessage,
  getWeightMessage,
  HEART_RATE_MESSAGE,
} from '@/domain/input/inputMessages';
import {
  parseBirthYear,
  parseHeartRate,
  parseWeight,
  type ParseResult,
} from '@/domain/input/inputParsers';
import { createFailure, createSuccess, type Result } from '@/domain/result';
import { DEFAULT_RESTING_HR, estimateMaxHeartRate } from '@/domain/scoring/heartRate';

import type { Profile, WeightUnit } from './profile';
import { formatWeightParts } from './weight';

/** In display order. */
export const PROFILE_TEXT_FIELDS = ['weight', 'birthYear', 'restingHr', 'maxHr'] as const;
export type ProfileTextField = (typeof PROFILE_TEXT_FIELDS)[number];

export interface ProfileForm extends Record<ProfileTextField, string> {
  weightUnit: WeightUnit;
  /** The unit that was selected when `weight` was typed. Null while `weight` is unedited. */
  typedWeightUnit: WeightUnit | null;
  weekStart: number;
}

/** The part of a profile that the form sets. */
export type ProfileValues = Omit<
  Profile,
  'weightEnteredAt' | 'disclaimerAcceptedAt' | 'onboarded' | 'trackingStartDate'
>;

export type ProfileErrors = Partial<Record<ProfileTextField, string>>;

const EMPTY_FORM: ProfileForm = {
  weight: '',
  weightUnit: 'kg',
  typedWeightUnit: null,
  birthYear: '',
  restingHr: '',
  maxHr: '',
  weekStart: 1,
};

/** A default or age-based heart rate gives a blank field, so that saving keeps its source. */
export function createProfileForm(stored: ProfileValues | null): ProfileForm {
  if (!stored) return EMPTY_FORM;
  return {
    weight: formatWeightParts(stored.weightKg, stored.weightUnit)[0],
    weightUnit: stored.weightUnit,
    typedWeightUnit: null,
    birthYear: String(stored.birthYear),
    restingHr: stored.restingHrSource === 'entered' ? String(stored.restingHr) : '',
    maxHr: stored.maxHrSource === 'entered' ? String(stored.maxHr) : '',
    weekStart: stored.weekStart,
  };
}

export function setProfileText(
  form: ProfileForm,
  field: ProfileTextField,
  text: string,
): ProfileForm {
  const typedWeightUnit = field === 'weight' ? form.weightUnit : form.typedWeightUnit;
  return { ...form, [field]: text, typedWeightUnit };
}

/** Converts an unedited stored weight. A typed number stays: the user is now selecting its unit. */
export function setWeightUnit(
  form: ProfileForm,
  weightUnit: WeightUnit,
  stored: ProfileValues | null,
): ProfileForm {
  const isUnedited = stored !== null && form.typedWeightUnit === null;
  const weight = isUnedited ? formatWeightParts(stored.weightKg, weightUnit)[0] : form.weight;
  return { ...form, weight, weightUnit };
}

/** Returns kilograms. The rounded text of the stored weight gives the exact stored value. */
export function parseFormWeight(form: ProfileForm, stored: ProfileValues | null): ParseResult {
  return stored && form.weight === formatWeightParts(stored.weightKg, form.weightUnit)[0]
    ? createSuccess(stored.weightKg)
    : parseWeight(form.weight, form.weightUnit);
}

/** True when a unit selected after typing has turned the text into a different valid weight. */
export function isWeightReinterpreted(form: ProfileForm): boolean {
  const current = parseWeight(form.weight, form.weightUnit);
  const original = parseWeight(form.weight, form.typedWeightUnit ?? form.weightUnit);
  return current.ok && (!original.ok || original.value !== current.value);
}

/** Returns the maximum heart rate that a blank field gives, or null without a valid birth year. */
export function getDefaultMaxHeartRate(form: ProfileForm, currentYear: number): number | null {
  const birthYear = parseBirthYear(form.birthYear, currentYear);
  return birthYear.ok ? estimateMaxHeartRate(birthYear.value, currentYear) : null;
}

interface OptionalHeartRate {
  bpm: number | null;
  isEntered: boolean;
}

function parseOptionalHeartRate(text: string, defaultBpm: number | null): OptionalHeartRate {
  const result = parseHeartRate(text);
  if (!result.ok && result.error === 'empty') return { bpm: defaultBpm, isEntered: false };
  return { bpm: result.ok ? result.value : null, isEntered: true };
}

function getHeartRateErrors(resting: OptionalHeartRate, max: OptionalHeartRate): ProfileErrors {
  if (resting.bpm === null || max.bpm === null) {
    return {
      ...(resting.bpm === null && { restingHr: HEART_RATE_MESSAGE }),
      ...(max.bpm === null && max.isEntered && { maxHr: HEART_RATE_MESSAGE }),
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
  stored: ProfileValues | null,
  currentYear: number,
): Result<ProfileValues, ProfileErrors> {
  const weight = parseFormWeight(form, stored);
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
    ...(!weight.ok && { weight: getWeightMessage(form.weightUnit) }),
    ...(!birthYear.ok && { birthYear: getBirthYearMessage(currentYear) }),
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
    JSON.stringify(validateProfileForm(candidate, stored, currentYear));
  return serializeForm(form) !== serializeForm(createProfileForm(stored));
}
