import { formatDeviceStart } from '@/domain/calendar/dates';
import { stepDurationText } from '@/domain/input/durationStep';
import { formatDurationText } from '@/domain/input/durationText';
import { parseDuration } from '@/domain/input/inputParsers';
import type { EnergyUnit } from '@/domain/input/units';
import type { EnergyKind } from '@/domain/scoring/met';
import { formatDecimal } from '@/domain/scoring/rounding';

import type { RecordReference } from './recordQuestion';
import type { EnergyChoice, Workout } from './workout';
import { resolveStartDate, type StartChoice } from './workoutStart';
import type { WorkoutSuggestions } from './workoutSuggestions';

export const OPTIONAL_FIELDS = ['energy', 'avgHr', 'peakHr', 'metOverride'] as const;
export const TEXT_FIELDS = ['duration', ...OPTIONAL_FIELDS] as const;
/** The fields that can be invalid, in screen order. */
export const FORM_FIELDS = ['duration', 'otherDays', 'start', ...OPTIONAL_FIELDS] as const;

export type TextFieldName = (typeof TEXT_FIELDS)[number];
export type FormFieldName = (typeof FORM_FIELDS)[number];

/** The editor's state. Text fields hold what the user typed, valid or not. */
export interface WorkoutForm extends StartChoice, Record<TextFieldName, string> {
  activityType: string;
  /** False while the duration is a suggestion, which a change of activity may replace. */
  isDurationSet: boolean;
  energyKind: EnergyKind;
  energyUnit: EnergyUnit;
  energyChoice: EnergyChoice | null;
  replacedRecord: RecordReference | null;
}

export interface WorkoutPrefill {
  activityType?: string;
  durationMin?: number;
  /** A calendar date; the editor chooses the time. Its week is the one that Other days offers. */
  date?: string;
  start?: string;
  /** The faulty record that this workout replaces. Saving leaves that record out. */
  replacedRecord?: RecordReference;
}

export const DEFAULT_DURATION_MINUTES = 30;
export const DURATION_PRESETS_MINUTES = [15, 20, 30, 45, 60];

/** The initial values of the fields that a draft of format version 1 lacks. */
export const DEFAULT_CHOICES = {
  otherDays: null,
  energyUnit: 'kcal',
  energyChoice: null,
  replacedRecord: null,
} satisfies Partial<WorkoutForm>;

function formatFieldValue(value: number | null): string {
  return value === null ? '' : formatDecimal(value, 2);
}

export function createNewForm(
  suggestions: WorkoutSuggestions,
  now: Date,
  prefill: WorkoutPrefill = {},
): WorkoutForm {
  const activityType = prefill.activityType ?? suggestions.activityType;
  return {
    ...DEFAULT_CHOICES,
    activityType,
    duration: formatDurationText(
      prefill.durationMin ??
        suggestions.lastDurationByKey[activityType] ??
        DEFAULT_DURATION_MINUTES,
    ),
    isDurationSet: prefill.durationMin !== undefined,
    enteredAt: formatDeviceStart(now),
    date: prefill.date ?? null,
    start: prefill.start ?? null,
    energy: '',
    energyKind: 'total',
    avgHr: '',
    peakHr: '',
    metOverride: '',
    replacedRecord: prefill.replacedRecord ?? null,
  };
}

export function createEditForm(workout: Workout): WorkoutForm {
  return {
    ...DEFAULT_CHOICES,
    activityType: workout.activityType,
    duration: formatDurationText(workout.durationMin),
    isDurationSet: true,
    enteredAt: workout.createdAt,
    date: null,
    start: workout.start,
    energy: formatFieldValue(workout.activeEnergyKcal ?? workout.energyKcal),
    energyKind: workout.activeEnergyKcal === null ? 'total' : 'active',
    energyChoice: workout.energyChoice,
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
  const suggestedMinutes = form.isDurationSet ? undefined : lastDurationByKey[activityType];
  const duration =
    suggestedMinutes === undefined ? form.duration : formatDurationText(suggestedMinutes);
  return { ...form, activityType, duration };
}

export function setFieldText(form: WorkoutForm, field: TextFieldName, text: string): WorkoutForm {
  return {
    ...form,
    [field]: text,
    ...(field === 'duration' && { isDurationSet: true }),
    // The choice applied to the previous value.
    ...(field === 'energy' && { energyChoice: null }),
  };
}

export function stepDuration(form: WorkoutForm, direction: -1 | 1): WorkoutForm {
  const text = stepDurationText(form.duration, direction, DEFAULT_DURATION_MINUTES);
  return setFieldText(form, 'duration', text);
}

/** Returns the date of the form's single workout, ignoring `otherDays`. */
export function getFormDate(form: WorkoutForm): string {
  const duration = parseDuration(form.duration);
  return resolveStartDate(form, duration.ok ? duration.value : DEFAULT_DURATION_MINUTES);
}

export function hasOptionalValues(form: WorkoutForm): boolean {
  return OPTIONAL_FIELDS.some((field) => form[field] !== '');
}

/** Returns the fields of `form` that differ from `initialForm`. */
export function getFormChanges(form: WorkoutForm, initialForm: WorkoutForm): Partial<WorkoutForm> {
  return Object.fromEntries(
    Object.entries(form).filter(([key, value]) => value !== initialForm[key as keyof WorkoutForm]),
  );
}

/** True when closing the editor would lose input. */
export function isFormChanged(form: WorkoutForm, initialForm: WorkoutForm): boolean {
  const { date, isDurationSet, otherDays } = initialForm;
  const changes = getFormChanges({ ...form, date, isDurationSet, otherDays }, initialForm);
  return (
    Object.keys(changes).length > 0 ||
    Boolean(form.otherDays?.selectedDates.length) ||
    getFormDate(form) !== getFormDate(initialForm)
  );
}
