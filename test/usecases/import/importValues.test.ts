import { afterEach, describe, expect, it, vi } from 'vitest';

import { formatMetHours } from '@/domain/scoring/rounding';
import { loadWeekOverview } from '@/usecases/week/loadWeekOverview';

import {
  createConnectedContext,
  createRecord,
  getNotifications,
  importRecords,
  listQuestionRecords,
} from './importHelpers';
import watchFixture from '../../fixtures/health-records.json';
import { createTestContext } from '../../support/testContext';

afterEach(() => vi.unstubAllEnvs());

it.each([
  ['UTC', '+00:00'],
  ['America/Santiago', '-03:00'],
  ['Asia/Kolkata', '+05:30'],
])('stores the expected weeks of real watch records in %s, once', async (timeZone, offset) => {
  vi.stubEnv('TZ', timeZone);
  const { now, profile, healthRecords, expectedWeeks } = watchFixture;
  const context = await createTestContext({ currentTime: now, profile });
  const records = healthRecords.map(({ record }) => record);

  const workouts = await importRecords(context, records);

  expect(workouts[0].start.slice(19)).toBe(offset);
  for (const expectedWeek of expectedWeeks) {
    const { summary } = await loadWeekOverview(context, expectedWeek.weekStartDate);
    expect({ ...summary, formattedMetHours: formatMetHours(summary.totalMetH) }).toMatchObject(
      expectedWeek,
    );
  }
  context.services.clock.currentTime = '2027-01-08T12:00:00Z';
  vi.stubEnv('TZ', 'Pacific/Kiritimati');
  expect(await importRecords(context, records.toReversed())).toEqual(workouts);
  expect(await listQuestionRecords(context)).toMatchObject([{ externalId: 'forgotten-recording' }]);
  expect(getNotifications(context)).toHaveLength(1);
});

describe('record values', () => {
  it.each([
    [
      'adds resting energy to active energy',
      { totalEnergyBurned: 105, energyKind: 'active' },
      { energyKcal: 140, activeEnergyKcal: 105, met: 4 },
    ],
    [
      'takes total energy as recorded',
      { totalEnergyBurned: 105 },
      { energyKcal: 105, activeEnergyKcal: null, met: 3 },
    ],
    ['excludes pauses', { durationMin: 1147, activeDurationMin: 26 }, { durationMin: 26 }],
    ['ignores an active duration of 0', { activeDurationMin: 0 }, { durationMin: 30 }],
    ['ignores energy of 0', { totalEnergyBurned: 0 }, { energyKcal: null, met: 3.5 }],
    ['ignores negative energy', { totalEnergyBurned: -1 }, { energyKcal: null, met: 3.5 }],
    ['ignores energy above 5000', { totalEnergyBurned: 5001 }, { energyKcal: null, met: 3.5 }],
    ['counts exactly 1 minute', { durationMin: 1 }, { durationMin: 1 }],
    ['counts exactly 600 minutes', { durationMin: 600 }, { durationMin: 600 }],
    ['allows an end 30 minutes ahead', { endTime: '2027-01-07T12:30:00Z' }, { recordFault: null }],
    [
      'stores an unknown type as other',
      { activityType: 'curling' },
      { activityType: 'other', met: 4 },
    ],
  ])('%s', async (_, fields, expected) => {
    const context = await createConnectedContext();
    expect(await importRecords(context, [createRecord('a', fields)])).toMatchObject([expected]);
  });

  it.each([
    { durationMin: 0.9 },
    { endTime: '2027-01-07T12:03:00Z', durationMin: 2 },
    { durationMin: 9.9, activeDurationMin: 0.5 },
    { endTime: '2026-12-24T12:29:00Z', activeDurationMin: 0.5 },
    { activityType: 'breathing' },
    { activityType: 'meditation', durationMin: 700 },
  ])('skips %j without a notice', async (fields) => {
    const context = await createConnectedContext();
    expect(await importRecords(context, [createRecord('a', fields)])).toEqual([]);
    expect(await listQuestionRecords(context)).toEqual([]);
  });
});
