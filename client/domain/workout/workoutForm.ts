import { stepDurationMinutes } from '@/domain/input/durationStep';
import { parseDuration } from '@/domain/input/inputParsers';
import type { EnergyKind } from '@/domain/scoring/met';
import { formatDecimal } from '@/domain/scoring/rounding';

import type { RecordReference } from './recordQuestion';
import type { Workout } from './workout';
import { resolveStartDate, type StartChoice } from './workoutStart';
import type { WorkoutSuggestions } from './workoutSuggestions';

export const OPTIONAL_FIELDS = ['energy', 'avgHr', 'peakHr', 'metOverride'] as const;
export const TEXT_FIELDS = ['duration', ...OPTIONAL_FIELDS] as const;
/** The fields that can be invalid, in screen order. */
export const FORM_FIELDS = ['duration', 'start', ...OPTIONAL_FIELDS] as const;

export type TextFieldName = (typeof TEXT_FIELDS)[number];
export type FormFieldName = (typeof FORM_FIELDS)[number];

/** The editor's state. Text fields hold what the user typed, valid or not. */
export interface WorkoutForm extends StartChoice, Record<TextFieldName, string> {
  activityType: string;
  /** False while the duration is a suggestion, which a change of activity may replace. */
  isDurationSet: boolean;
  energyKind: EnergyKind;
}

export interface WorkoutPrefill {
  activityType?: string;
  durationMin?: number;
  /** A calendar date; the editor chooses the time. */
  date?: string;
  start?: string;
  /** The faulty record that this workout replaces. Saving leaves that record out. */
  replacedRecord?: RecordReference;
}

export const DEFAULT_DURATION_MINUTES = 30;
export const DURATION_PRESETS_MINUTES = [15, 20, 30, 45, 60];

function formatFieldValue(value: number | null): string {
  return value === null ? '' : formatDecimal(value, 2);
}

/** Appends the unit to a short decimal, which is ambiguous without it. */
function formatDurationValue(durationMin: number): string {
  const text = formatFieldValue(durationMin);
  const result = parseDuration(text);
  return !result.ok && result.error === 'ambiguous' ? `${text}m` : text;
}

export function createNewForm(
  suggestions: WorkoutSuggestions,
  prefill: WorkoutPrefill = {},
): WorkoutForm {
  const activityType = prefill.activityType ?? suggestions.activityType;
  return {
    activityType,
    duration: formatDurationValue(
      prefill.durationMin ??
        suggestions.lastDurationByKey[activityType] ??
        DEFAULT_DURATION_MINUTES,
    ),
    isDurationSet: prefill.durationMin !== undefined,
    date: prefill.date ?? null,
    start: prefill.start ?? null,
    energy: '',
    energyKind: 'total',
    avgHr: '',
    peakHr: '',
    metOverride: '',
  };
}

export function createEditForm(workout: Workout): WorkoutForm {
  return {
    activityType: workout.activityType,
    duration: formatDurationValue(workout.durationMin),
    isDurationSet: true,
    date: null,
    start: workout.start,
    energy: formatFieldValue(workout.activeEnergyKcal ?? workout.energyKcal),
    energyKind: workout.activeEnergyKcal === null ? 'total' : 'active',
    avgHr: formatFieldValue(workout.avgHr),
    peakHr: formatFieldValue(workout.peakHr),
    metOverride: formatFieldValue(workout.metOverride),
  };
}

export function selectActivity(
  form: WorkoutForm,
  activityType: string,
  { lastDurationByKey }: WorkoutSuggestions,
): WorkoutForm {
  const suggestedMin = form.isDurationSet ? undefined : lastDurationByKey[activityType];
  const duration = suggestedMin === undefined ? form.duration : formatDurationValue(suggestedMin);
  return { ...form, activityType, duration };
}

export function setFieldText(form: WorkoutForm, field: TextFieldName, text: string): WorkoutForm {
  return { ...form, [field]: text, isDurationSet: form.isDurationSet || field === 'duration' };
}

function getDurationOrDefault(form: WorkoutForm): number {
  const result = parseDuration(form.duration);
  return result.ok ? result.value : DEFAULT_DURATION_MINUTES;
}

export function stepDuration(form: WorkoutForm, direction: -1 | 1): WorkoutForm {
  const steppedMin = stepDurationMinutes(getDurationOrDefault(form), direction);
  return setFieldText(form, 'duration', formatDurationValue(steppedMin));
}

export function getFormDate(form: WorkoutForm, now: Date): string {
  return resolveStartDate(form, getDurationOrDefault(form), now);
}

export function hasOptionalValues(form: WorkoutForm): boolean {
  return OPTIONAL_FIELDS.some((field) => form[field] !== '');
}

export function isFormChanged(form: WorkoutForm, initialForm: WorkoutForm, now: Date): boolean {
  const comparedKeys = [...FORM_FIELDS, 'activityType', 'energyKind'] as const;
  return (
    comparedKeys.some((key) => form[key] !== initialForm[key]) ||
    getFormDate(form, now) !== getFormDate(initialForm, now)
  );
}
