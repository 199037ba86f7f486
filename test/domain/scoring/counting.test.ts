import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { findExclusions, selectCountedWorkouts } from '@/domain/scoring/counting';
import { getEnergyFault } from '@/domain/scoring/energyFault';
import { isVigorousHeartRate } from '@/domain/scoring/heartRate';
import { summarizeWeek } from '@/domain/week/weekSummary';
import { formatExclusion } from '@/domain/workout/exclusionText';
import { findOverlappingIds, listOverlappingWorkouts } from '@/domain/workout/overlap';

import { createSampleWorkout } from '../../../dev/scenarios/sampleData';
import { setSuiteTimeZone } from '../../support/timeZones';

const START = '2027-01-05T09:00:00+00:00';

/** `met` sets the total energy that gives that MET at 70 kg. */
function createImport({ met = undefined, durationMin = 30, externalId = 'a', ...fields } = {}) {
  const energyKcal = met === undefined ? null : (met * 70 * durationMin) / 60;
  return createSampleWorkout({
    source: 'health',
    start: START,
    id: externalId,
    externalId,
    durationMin,
    energyKcal,
    ...fields,
  });
}

const listCountedIds = (workouts) =>
  selectCountedWorkouts(workouts)
    .map(({ id }) => id)
    .sort();

setSuiteTimeZone('UTC');

it('is vigorous from 60% of the heart-rate reserve', () => {
  const profile = { restingHr: 60, maxHr: 170 };
  expect([null, 125, 126].map((bpm) => isVigorousHeartRate(bpm, profile))).toEqual([
    false,
    false,
    true,
  ]);
});

it.each([
  [{ activityType: 'cycling', met: 18 }, null],
  [{ activityType: 'cycling', met: 18.01 }, 'above-limit'],
  [{ activityType: 'cycling', activeEnergyKcal: 600 }, 'above-limit'],
  [{ activityType: 'yoga', met: 0.5 }, null],
  [{ activityType: 'yoga', met: 0.49 }, 'near-zero'],
  [{ met: 1.5 }, null],
  [{ met: 1.49, durationMin: 90 }, 'resting-only'],
  [{ met: 1.49, activityType: 'running' }, 'resting-only'],
  [{ met: 1.49, durationMin: 91 }, null],
  [{ activeEnergyKcal: 1 }, null],
  [{ met: 7 }, null],
  [{ met: 7.01 }, 'high-for-walking'],
  [{ met: 10, isVigorous: true }, null],
  [{ activeEnergyKcal: 315 }, null],
  [{ met: 30, source: 'manual' }, null],
])('finds in %o the energy fault %s', (fields, expectedFault) => {
  const workout = createImport(fields);
  expect(getEnergyFault(workout)).toBe(expectedFault);
  expect(workout.metMethod).toBe(expectedFault ? 'table' : 'energy');
});

it.each([
  [{ met: 10, energyChoice: 'use' }, 10],
  [{ met: 30, energyChoice: 'use' }, 18],
  [{ met: 5, energyChoice: 'ignore' }, 3.5],
  [{ met: 5, energyChoice: 'ignore', activityType: 'cycling' }, 7],
])('follows the energy choice of %o', (fields, expectedMet) => {
  expect(createImport(fields).met).toBeCloseTo(expectedMet, 9);
});

it.each([
  [{ met: 1.4, durationMin: 180 }, null],
  [{ met: 1.4, durationMin: 181 }, 'long-recording'],
  [{ met: 1.5, durationMin: 360 }, null],
  [{ met: 2.4, durationMin: 361 }, 'long-recording'],
  [{ met: 2.5, durationMin: 600 }, null],
  [{ durationMin: 360 }, null],
  [{ durationMin: 361 }, 'long-recording'],
  [{ activityType: 'cycling', durationMin: 300 }, null],
  [{ activityType: 'cycling', durationMin: 301 }, 'long-recording'],
  [{ activityType: 'cycling', durationMin: 301, met: 0.1 }, 'long-recording'],
  [{ durationMin: 500, isVigorous: true }, null],
  [{ durationMin: 500, metOverride: 2 }, null],
  [{ durationMin: 500, source: 'manual' }, null],
  [{ hasFutureEnd: true }, 'future-end'],
  [{ durationMin: 500, hasFutureEnd: true }, 'long-recording'],
  [{ durationMin: 500, isDeletedAtSource: true }, 'deleted-at-source'],
])('finds in %o the record fault %s', (fields, expectedFault) => {
  expect(createImport(fields).recordFault).toBe(expectedFault);
  expect(listCountedIds([createImport(fields)])).toEqual(expectedFault ? [] : ['a']);
  expect(listCountedIds([createImport({ ...fields, countChoice: 'prefer' })])).toEqual(['a']);
});

describe('duplicates', () => {
  it.each([
    ['the longer', { durationMin: 30 }, { durationMin: 31 }, ['b']],
    ['energy in use', { durationMin: 30, met: 4 }, { durationMin: 37 }, ['a']],
    ['a much longer one over energy', { durationMin: 30, met: 4 }, { durationMin: 38 }, ['b']],
    ['no ignored energy', { durationMin: 30, met: 10 }, { durationMin: 31 }, ['b']],
    ['the same one after an override', { met: 4, metOverride: 5 }, { durationMin: 31 }, ['a']],
    ['the earlier on a tie', {}, { start: '2027-01-05T08:59:00+00:00' }, ['b']],
    ['the lower id on a full tie', {}, {}, ['a']],
    ['the sound one beside a long recording', { durationMin: 500 }, {}, ['b']],
    ['the preferred', { countChoice: 'prefer' }, { durationMin: 60 }, ['a']],
    ['an included one as well', { countChoice: 'include' }, { durationMin: 60 }, ['a', 'b']],
    ['a manual workout as well', { source: 'manual' }, { durationMin: 60 }, ['a', 'b']],
    ['both at exactly half', {}, { start: '2027-01-05T09:15:00+00:00' }, ['a', 'b']],
  ])('counts %s', (_, first, second, expectedIds) => {
    const workouts = [createImport(first), createImport({ externalId: 'b', ...second })];
    expect(listCountedIds(workouts)).toEqual(expectedIds);
    expect(listCountedIds(workouts.toReversed())).toEqual(expectedIds);
  });

  it('counts one high-intensity session for a group across a week boundary', () => {
    const workouts = [
      createImport({ start: '2027-01-03T23:59:00+00:00', durationMin: 60 }),
      createImport({
        externalId: 'b',
        start: '2027-01-04T00:01:00+00:00',
        activityType: 'running',
      }),
    ];
    expect(summarizeWeek('2026-12-28', workouts)).toMatchObject({ totalMetH: 3.5, hiSessions: 1 });
    expect(summarizeWeek('2027-01-04', workouts)).toMatchObject({ totalMetH: 0, hiSessions: 0 });
  });

  it('counts no two that overlap, and one for each duplicate, also after a deletion', () => {
    const importArbitrary = fc.record({
      start: fc
        .nat(300)
        .map((minute) =>
          new Date(Date.parse(START) + minute * 60_000).toISOString().replace('.000Z', '+00:00'),
        ),
      durationMin: fc.integer({ min: 1, max: 150 }),
      met: fc.constantFrom(undefined, 4, 12),
    });
    fc.assert(
      fc.property(fc.array(importArbitrary, { minLength: 1, maxLength: 12 }), (fieldSets) => {
        const workouts = fieldSets.map((fields, index) =>
          createImport({ ...fields, externalId: `id-${index}` }),
        );
        for (let deletedCount = 0; deletedCount < workouts.length; deletedCount++) {
          const counted = selectCountedWorkouts(workouts);
          expect(findOverlappingIds(counted).size).toBe(0);
          expect(listCountedIds(workouts.toReversed())).toEqual(listCountedIds(workouts));
          const duplicates = [...findExclusions(workouts).keys()];
          expect(counted.length + duplicates.length + deletedCount).toBe(workouts.length);
          for (const duplicate of duplicates)
            expect(listOverlappingWorkouts(duplicate, counted)).not.toEqual([]);
          workouts.find(({ id }) => id === counted[0].id).hidden = true;
        }
      }),
    );
  });
});

it.each([
  [
    { activityType: 'running', durationMin: 413.64 },
    'This recording lasted 6 hours 54 minutes and would add 67.6 MET-hours, so it may have been left running.',
  ],
  [
    { durationMin: 240, met: 1.1 },
    'This recording lasted 4 hours at only 1.1 MET, so it may have been left running.',
  ],
  [
    { durationMin: 121, hasFutureEnd: true, createdAt: '2027-01-05T09:30:00.000Z' },
    'This recording of 2 hours 1 minute arrived at 0?9:30.*, before it could have ended.',
  ],
  [
    { isDeletedAtSource: true, sourceName: 'Example App' },
    'This recording of 30 minutes was deleted in Example App.',
  ],
  [{ countChoice: 'exclude' }, 'You chose to leave out this recording of 30 minutes.'],
])('explains the exclusion of %o', (fields, expectedPattern) => {
  const workout = createImport(fields);
  expect(formatExclusion(workout, findExclusions([workout]).get(workout))).toMatch(
    new RegExp(expectedPattern),
  );
});
