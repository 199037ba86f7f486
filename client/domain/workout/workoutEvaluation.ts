import { WALKING_KEY } from '@/domain/activity/activities';
import {
  formatDeviceStart,
  getDeviceDate,
  getLocalDate,
  isFutureStart,
} from '@/domain/calendar/dates';
import {
  getDurationMessage,
  getEnergyMessage,
  getHeartRateMessage,
  getMetMessage,
} from '@/domain/input/inputMessages';
import {
  parseDuration,
  parseEnergy,
  parseHeartRate,
  parseMet,
  type ParseResult,
} from '@/domain/input/inputParsers';
import type { EnergyUnit } from '@/domain/input/units';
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
import { listDailyChoices, resolveStart } from './workoutStart';
import { getEarliestStartDate, MAX_START_AGE_YEARS } from './workoutStartLimits';

export type FormErrors = Partial<Record<FormFieldName, string>>;

export interface FormEvaluation {
  /** The values common to all `workouts`. An invalid field keeps the value of the base workout. */
  workout: Workout;
  /** One for each chosen day, in date order. All have the id of the base workout. */
  workouts: Workout[];
  errors: FormErrors;
  /** In screen order. `workouts` may be saved only when this is empty. */
  invalidFields: FormFieldName[];
}

interface FieldRule {
  parseText: (text: string, energyUnit: EnergyUnit) => ParseResult;
  getMessage: (error: InputErrorCode, energyUnit: EnergyUnit) => string;
  isRequired?: boolean;
}

const FIELD_RULES: Record<TextFieldName, FieldRule> = {
  duration: { parseText: parseDuration, getMessage: getDurationMessage, isRequired: true },
  energy: { parseText: parseEnergy, getMessage: getEnergyMessage },
  avgHr: { parseText: parseHeartRate, getMessage: getHeartRateMessage },
  peakHr: { parseText: parseHeartRate, getMessage: getHeartRateMessage },
  metOverride: { parseText: parseMet, getMessage: getMetMessage },
};

const NO_DAY_MESSAGE = 'Choose at least one day.';
const FUTURE_START_MESSAGE = 'The start cannot be in the future. Choose an earlier time.';
const OLD_START_MESSAGE = `The start cannot be more than ${MAX_START_AGE_YEARS} years ago. Check the year.`;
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

/** The age limit does not apply to `storedDate`, so that an old workout stays editable. */
function getStartError(start: string, storedDate: string, now: Date): string | undefined {
  if (isFutureStart(start, now)) return FUTURE_START_MESSAGE;
  const date = getLocalDate(start);
  const isTooOld = date !== storedDate && date < getEarliestStartDate(getDeviceDate(now));
  return isTooOld ? OLD_START_MESSAGE : undefined;
}

/**
 * Validates `form` and applies it to `base`. A field whose text is unchanged keeps its exact stored
 * value. An import takes only the activity and the override.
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
    const isUnitChanged = field === 'energy' && form.energyUnit !== baseForm.energyUnit;
    if (form[field] === baseForm[field] && !isUnitChanged) return storedValue;
    const { parseText, getMessage, isRequired } = FIELD_RULES[field];
    const result = parseText(form[field], form.energyUnit);
    if (result.ok) return result.value;
    if (result.error === 'empty' && !isRequired) return null;
    errors[field] = getMessage(result.error, form.energyUnit);
    return storedValue;
  }

  function readManualFields(): Partial<WorkoutMeasurements> {
    const durationMin = readField('duration', base.durationMin) ?? base.durationMin;
    const energyKcal = readField('energy', base.activeEnergyKcal ?? base.energyKcal);
    const activeEnergyKcal = form.energyKind === 'active' ? energyKcal : null;
    const avgHr = readField('avgHr', base.avgHr);
    const peakHr = readField('peakHr', base.peakHr);
    if (!errors.peakHr && avgHr !== null && peakHr !== null && avgHr > peakHr) {
      errors.avgHr ??= AVERAGE_ABOVE_PEAK_MESSAGE;
    }
    const { energyChoice } = form;
    return { durationMin, energyKcal, activeEnergyKcal, energyChoice, avgHr, peakHr };
  }

  function readStarts(durationMin: number): string[] {
    const otherWorkouts = storedWorkouts.filter(({ id }) => id !== base.id);
    const starts = listDailyChoices(form, now).map((choice) =>
      resolveStart(choice, durationMin, otherWorkouts, now),
    );
    if (starts.length === 0) errors.otherDays = NO_DAY_MESSAGE;
    for (const start of starts) errors.start ??= getStartError(start, base.localDate, now);
    return starts;
  }

  const isManual = base.source === 'manual';
  const scoredBase = scoreWorkout({
    ...base,
    ...(isManual && readManualFields()),
    activityType: form.activityType,
    metOverride: readField('metOverride', base.metOverride),
  });
  const workouts = isManual
    ? readStarts(scoredBase.durationMin).map((start) => scoreWorkout({ ...scoredBase, start }))
    : [scoredBase];
  return {
    workout: workouts[0] ?? scoredBase,
    workouts,
    errors,
    invalidFields: FORM_FIELDS.filter((field) => errors[field]),
  };
}
