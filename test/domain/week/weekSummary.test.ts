import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { ACTIVITIES } from '@/domain/activity/activities';
import { formatMetHours } from '@/domain/scoring/rounding';
import { formatWeeklyTotal, formatZoneRange, WEEKLY_ZONES } from '@/domain/scoring/zones';
import { getNextZoneGap } from '@/domain/week/weekProgress';
import { summarizeWeek, summarizeWeeks } from '@/domain/week/weekSummary';
import { findOverlappingIds, getWorkoutInterval, isOverlapping } from '@/domain/workout/overlap';

import { createSampleWorkout } from '../../../dev/scenarios/sampleData';

const entriesArbitrary = fc.array(
  fc.tuple(fc.constantFrom(...ACTIVITIES), fc.integer({ min: 1, max: 120 })),
  { maxLength: 10 },
);

function summarizeEntries(entries) {
  const workouts = entries.map(([activity, durationMin]) =>
    createSampleWorkout({
      start: '2027-01-05T09:00:00+00:00',
      activityType: activity.key,
      durationMin,
    }),
  );
  const { totalMetH, zone } = summarizeWeek('2027-01-04', workouts);
  return { text: formatMetHours(totalMetH), zone };
}

describe('weekly totals', () => {
  it('does not depend on the order of the workouts', () => {
    const permutations = entriesArbitrary.chain((entries) =>
      fc.tuple(fc.constant(entries), fc.shuffledSubarray(entries, { minLength: entries.length })),
    );
    fc.assert(
      fc.property(permutations, ([entries, shuffled]) => {
        expect(summarizeEntries(shuffled)).toEqual(summarizeEntries(entries));
      }),
    );
  });

  it('agrees with integer arithmetic', () => {
    fc.assert(
      fc.property(entriesArbitrary, (entries) => {
        // One MET-hour is 600 units of 0.1 MET x 1 minute.
        const units = entries.reduce(
          (sum, [{ met }, minutes]) => sum + Math.round(met * 10) * minutes,
          0,
        );
        const tenths = Math.floor((units + 30) / 60);
        expect(summarizeEntries(entries)).toEqual({
          text: `${Math.floor(tenths / 10)}.${tenths % 10}`,
          zone: WEEKLY_ZONES[[9, 20, 27].filter((threshold) => units >= threshold * 600).length],
        });
      }),
      { numRuns: 5000 },
    );
  });

  it('includes empty weeks and marks an overlap across a week boundary in both weeks', () => {
    const workouts = [
      { start: '2027-01-03T23:55:00+00:00', activityType: 'cycling', durationMin: 60, z4Min: 4 },
      { start: '2027-01-04T00:05:00+00:00' },
    ].map(createSampleWorkout);
    expect(summarizeWeeks(['2027-01-04', '2026-12-28', '2026-12-21'], workouts)).toMatchObject([
      {
        weekStartDate: '2027-01-04',
        totalMetH: 1.75,
        totalMinutes: 30,
        hiSessions: 0,
        hasOverlap: true,
      },
      { weekStartDate: '2026-12-28', totalMetH: 7, hiSessions: 1, z4Min: 4, hasOverlap: true },
      { weekStartDate: '2026-12-21', workoutCount: 0, zone: 'Baseline', hasOverlap: false },
    ]);
  });

  it('formats totals and ranges', () => {
    expect([19.94, 19.95, 20].map((totalMetH) => formatWeeklyTotal(totalMetH))).toEqual([
      '19.9',
      'just under 20.0',
      '20.0',
    ]);
    expect(WEEKLY_ZONES.map(formatZoneRange)).toEqual([
      'below 9',
      '9 to below 20',
      '20 to below 27',
      '27 or more',
    ]);
  });

  it.each([
    [0, { zone: 'Active', displayedMetH: 9, walkingMinutes: 155 }],
    [18.25, { zone: 'Shield', displayedMetH: 1.7, walkingMinutes: 30 }],
    [20, { zone: 'Peak', displayedMetH: 7, walkingMinutes: 120 }],
    [27, null],
  ])('gives the gap from %d', (totalMetH, expected) => {
    expect(getNextZoneGap(totalMetH)).toEqual(expected);
  });
});

describe('overlap', () => {
  const createTimedWorkout = ([startMin, durationMin], index) => ({
    id: String(index),
    start: new Date(Date.UTC(2027, 0, 5, 0, startMin)).toISOString(),
    durationMin,
  });

  it.each([
    [45, 0],
    [44, 2],
  ])('needs more than half of the shorter workout: start at %d min', (startMin, expectedCount) => {
    expect(
      findOverlappingIds(
        [
          [0, 60],
          [startMin, 30],
        ].map(createTimedWorkout),
      ).size,
    ).toBe(expectedCount);
  });

  it('agrees with a comparison of all pairs', () => {
    fc.assert(
      fc.property(fc.array(fc.tuple(fc.nat(600), fc.integer({ min: 1, max: 200 }))), (entries) => {
        const workouts = entries.map(createTimedWorkout);
        const expected = workouts.filter((left) =>
          workouts.some(
            (right) =>
              left !== right && isOverlapping(getWorkoutInterval(left), getWorkoutInterval(right)),
          ),
        );
        expect(findOverlappingIds(workouts)).toEqual(new Set(expected.map(({ id }) => id)));
      }),
    );
  });
});
