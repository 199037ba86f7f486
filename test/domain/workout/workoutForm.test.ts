import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { convertHealthRecord } from '@/domain/import/healthRecord';
import { createBlankWorkout, evaluateForm } from '@/domain/workout/workoutEvaluation';
import {
  createEditForm,
  createNewForm,
  setFieldText,
  stepDuration,
  TEXT_FIELDS,
} from '@/domain/workout/workoutForm';
import { createSuggestions } from '@/domain/workout/workoutSuggestions';

import {
  createSampleRecord,
  createSampleWorkout,
  SAMPLE_PROFILE,
} from '../../../dev/scenarios/sampleData';
import { setSuiteTimeZone } from '../../support/timeZones';

const NOW = new Date('2027-01-07T12:00:00Z');
const SUGGESTIONS = createSuggestions([], null);
const FORM = createNewForm(SUGGESTIONS, NOW);
const evaluateChanges = (changes) =>
  evaluateForm({ ...FORM, ...changes }, createBlankWorkout('id', SAMPLE_PROFILE, NOW), [], NOW);

const FIELD_LIMITS = [
  ['duration', 'durationMin', 1, 600],
  ['energy', 'energyKcal', 0, 5000],
  ['avgHr', 'avgHr', 30, 230],
  ['peakHr', 'peakHr', 30, 230],
  ['metOverride', 'metOverride', 1.5, 18],
];

setSuiteTimeZone('Europe/London');

describe('evaluateForm', () => {
  it.each(FIELD_LIMITS)('stores %s as %s from %d to %d', (field, property, min, max) => {
    for (const value of [min, max]) {
      expect(evaluateChanges({ [field]: String(value) })).toMatchObject({
        workout: { [property]: value },
        invalidFields: [],
      });
    }
    for (const text of [min - 1, max + 1].filter((value) => value >= 0).map(String)) {
      expect(evaluateChanges({ [field]: text }).errors).toEqual({
        [field]: expect.stringContaining(`between ${min} and ${max}`),
      });
    }
    for (const text of ['-1', '12abc']) {
      expect(evaluateChanges({ [field]: text }).invalidFields).toEqual([field]);
    }
  });

  it.each([
    [{ start: '1958-01-07T09:00:00+00:00' }, ['start']],
    [{ start: '2022-01-06T23:59:00+00:00' }, ['start']],
    [{ start: '2022-01-07T00:00:00+00:00' }, []],
    [{ otherDays: { firstDate: '2027-01-01', selectedDates: [] } }, ['otherDays']],
    [
      { otherDays: { firstDate: '2022-01-03', selectedDates: ['2022-01-06', '2022-01-08'] } },
      ['start'],
    ],
    [{ duration: ' ', energy: ' ' }, ['duration']],
    [{ avgHr: '141', peakHr: '140' }, ['avgHr']],
    [{ avgHr: '140', peakHr: '140' }, []],
    [{ start: '2027-01-07T21:00:00+09:00' }, []],
    [
      { metOverride: '1', start: '2027-01-07T12:01:00+00:00', duration: '1.5' },
      ['duration', 'start', 'metOverride'],
    ],
  ])('reports %o as %o', (changes, expectedFields) => {
    expect(evaluateChanges(changes).invalidFields).toEqual(expectedFields);
  });

  it('returns a workout within every limit for any typed text', () => {
    const fragments = fc.constantFrom(...'0123456789.,: -eh٣５', 'min', 'kcal', 'bpm', 'Infinity');
    const texts = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.string({ unit: fragments, maxLength: 6 }),
    );
    fc.assert(
      fc.property(fc.constantFrom(...TEXT_FIELDS), texts, (field, text) => {
        const { workout } = evaluateChanges({ [field]: text });
        for (const [, property, min, max] of FIELD_LIMITS) {
          expect(workout[property]).toSatisfy(
            (value) => value === null || (value >= min && value <= max),
          );
        }
        expect(workout.metHours).toBeGreaterThan(0);
      }),
    );
  });

  it('scores typed active calories as it scores their import', () => {
    const record = createSampleRecord({
      endTime: NOW.toISOString(),
      durationMin: 47,
      totalEnergyBurned: 163,
      energyKind: 'active',
    });
    const { workout } = evaluateChanges({ duration: '47', energy: '163', energyKind: 'active' });
    expect(workout.metHours).toBe(convertHealthRecord(record, SAMPLE_PROFILE, NOW).value.metHours);
  });

  it('keeps a workout editable after the age limit', () => {
    const base = createSampleWorkout({ start: '2019-03-04T09:00:00+00:00' });
    const form = { ...createEditForm(base), duration: '45' };
    expect(evaluateForm(form, base, [], NOW).invalidFields).toEqual([]);
  });

  it('reads stored energy again when only its unit changes', () => {
    const base = createSampleWorkout({ start: '2027-01-05T09:00:00+00:00', energyKcal: 520 });
    const form = { ...createEditForm(base), energyUnit: 'kJ' };
    expect(evaluateForm(form, base, [], NOW).workout.energyKcal).toBeCloseTo(124.3, 1);
  });

  it('follows the activity while energy is ignored, and uses newly typed energy', () => {
    const form = { ...FORM, energy: '900', energyChoice: 'ignore', activityType: 'cycling' };
    expect(evaluateChanges(form).workout).toMatchObject({
      met: 7,
      energyKcal: 900,
      metOverride: null,
    });
    expect(evaluateChanges(setFieldText(form, 'energy', '140')).workout.met).toBe(4);
  });

  it('accepts a prefilled duration that is a short decimal', () => {
    expect(
      evaluateChanges(createNewForm(SUGGESTIONS, NOW, { durationMin: 7.5 })).workout.durationMin,
    ).toBe(7.5);
  });
});

describe('stepDuration', () => {
  it.each([
    ['32', 1, '37'],
    ['1:15', -1, '70'],
    ['5', -1, '1'],
    ['1', 1, '5'],
    ['598', 1, '600'],
    ['', 1, '35'],
    ['10:00', 1, '10:00'],
    ['about 40', -1, 'about 40'],
    ['700', -1, '700'],
  ])('steps "%s" by direction %d to "%s"', (duration, direction, expectedText) => {
    expect(stepDuration({ ...FORM, duration }, direction)).toMatchObject({
      duration: expectedText,
      isDurationSet: true,
    });
  });
});
