import { WALKING_KEY } from '@/domain/activity/activities';
import { formatDeviceStart, isFutureStart } from '@/domain/calendar/dates';
import {
  ENERGY_MESSAGE,
  getDurationMessage,
  HEART_RATE_MESSAGE,
  MET_MESSAGE,
} from '@/domain/input/inputMessages';
import {
  parseDuration,
  parseEnergy,
  parseHeartRate,
  parseMet,
  type ParseResult,
} from '@/domain/input/inputParsers';
import type { Profile } from '@/domain/profile/profile';
import type { InputErrorCode } from '@/domain/result';

import {
  INITIAL_WORKOUT_STATE,
  scoreWorkout,
  type Workout,
  type WorkoutMeasurements,
} from './workout';
import {
  createEditForm,
  DEFAULT_DURATION_MINUTES,
  FORM_FIELDS,
  type FormFieldName,
  type TextFieldName,
  type WorkoutForm,
} from './workoutForm';
import { resolveStart } from './workoutStart';

export type FormErrors = Partial<Record<FormFieldName, string>>;

export interface FormEvaluation {
  /** An invalid field keeps the value of the base workout. */
  workout: Workout;
  errors: FormErrors;
  /** In screen order. `workout` may be saved only when this is empty. */
  invalidFields: FormFieldName[];
}

interface FieldRule {
  parseText: (text: string) => ParseResult;
  getMessage: (error: InputErrorCode) => string;
  isRequired?: boolean;
}

const FIELD_RULES: Record<TextFieldName, FieldRule> = {
  duration: { parseText: parseDuration, getMessage: getDurationMessage, isRequired: true },
  energy: { parseText: parseEnergy, getMessage: () => ENERGY_MESSAGE },
  avgHr: { parseText: parseHeartRate, getMessage: () => HEART_RATE_MESSAGE },
  peakHr: { parseText: parseHeartRate, getMessage: () => HEART_RATE_MESSAGE },
  metOverride: { parseText: parseMet, getMessage: () => MET_MESSAGE },
};

const FUTURE_START_MESSAGE = 'The start cannot be in the future. Choose an earlier time.';
const AVERAGE_ABOVE_PEAK_MESSAGE = 'Average heart rate cannot be higher than peak heart rate.';

/** Returns the base to which the form of a new workout is applied. */
export function createBlankWorkout(
  id: string,
  { weightKg, weightEnteredAt }: Pick<Profile, 'weightKg' | 'weightEnteredAt'>,
  now: Date,
): Workout {
  return scoreWorkout({
    ...INITIAL_WORKOUT_STATE,
    id,
    source: 'manual' as const,
    externalId: null,
    sourceId: null,
    sourceName: null,
    sourceActivityType: null,
    activityType: WALKING_KEY,
    start: formatDeviceStart(now),
    durationMin: DEFAULT_DURATION_MINUTES,
    energyKcal: null,
    activeEnergyKcal: null,
    avgHr: null,
    peakHr: null,
    hrSampleCount: 0,
    isVigorous: false,
    weightKg,
    weightEnteredAt,
    z4Min: 0,
    z5Min: 0,
    hasActiveDuration: false,
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
  });
}

/**
 * Validates `form` and applies it to `base`; the preview and the save both call this. A field whose
 * text is unchanged keeps its exact stored value. An import takes only the activity and the override.
 */
export function evaluateForm(
  form: WorkoutForm,
  base: Workout,
  storedWorkouts: readonly Workout[],
  now: Date,
): FormEvaluation {
  const baseForm = createEditForm(base);
  const errors: FormErrors = {};

  function readField(field: TextFieldName, storedValue: number | null): number | null {
    if (form[field] === baseForm[field]) return storedValue;
    const { parseText, getMessage, isRequired } = FIELD_RULES[field];
    const result = parseText(form[field]);
    if (result.ok) return result.value;
    if (result.error === 'empty' && !isRequired) return null;
    errors[field] = getMessage(result.error);
    return storedValue;
  }

  function readManualFields(): Partial<WorkoutMeasurements> {
    const durationMin = readField('duration', base.durationMin) ?? base.durationMin;
    const otherWorkouts = storedWorkouts.filter(({ id }) => id !== base.id);
    const start = resolveStart(form, durationMin, otherWorkouts, now);
    if (isFutureStart(start, now)) errors.start = FUTURE_START_MESSAGE;
    const energyKcal = readField('energy', base.activeEnergyKcal ?? base.energyKcal);
    const activeEnergyKcal = form.energyKind === 'active' ? energyKcal : null;
    const avgHr = readField('avgHr', base.avgHr);
    const peakHr = readField('peakHr', base.peakHr);
    if (!errors.peakHr && avgHr !== null && peakHr !== null && avgHr > peakHr) {
      errors.avgHr ??= AVERAGE_ABOVE_PEAK_MESSAGE;
    }
    return { durationMin, start, energyKcal, activeEnergyKcal, avgHr, peakHr };
  }

  const workout = scoreWorkout({
    ...base,
    ...(base.source === 'manual' && readManualFields()),
    activityType: form.activityType,
    metOverride: readField('metOverride', base.metOverride),
  });
  return { workout, errors, invalidFields: FORM_FIELDS.filter((field) => field in errors) };
}
