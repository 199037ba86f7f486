import { describe, expect, it } from 'vitest';

import { convertHealthRecord } from '@/domain/import/healthRecord';

import { createSampleRecord, SAMPLE_PROFILE } from '../../../dev/scenarios/sampleData';
import fixture from '../../fixtures/health-records.json';
import { describeInTimeZones, setSuiteTimeZone } from '../../support/timeZones';

const NOW = new Date(fixture.now);

function convertSample(fields, profile = SAMPLE_PROFILE) {
  return convertHealthRecord(
    createSampleRecord({ endTime: '2027-01-04T02:00:00Z', durationMin: 30, ...fields }),
    profile,
    NOW,
  );
}

describeInTimeZones('recorded watch workouts', () => {
  it.each(fixture.healthRecords)('converts $title', ({ record, expected }) => {
    expect(convertHealthRecord(record, fixture.profile, NOW)).toMatchObject(
      expected === null
        ? { ok: false }
        : {
            value: {
              ...expected,
              met: expect.closeTo(expected.met, 5),
              metHours: expect.closeTo(expected.metHours, 5),
            },
          },
    );
  });
});

describe('convertHealthRecord', () => {
  setSuiteTimeZone('America/Santiago');

  it('uses the device offset at that instant for a start in UTC', () => {
    expect(convertSample({}).value).toMatchObject({
      start: '2027-01-03T22:30:00-03:00',
      localDate: '2027-01-03',
    });
    expect(convertSample({ endTime: '2026-07-01T12:00:00Z' }).value.start).toBe(
      '2026-07-01T07:30:00-04:00',
    );
  });

  it('keeps the offset of the record', () => {
    expect(convertSample({ startDate: '2027-01-04T07:00:00.250+05:30' }).value.start).toBe(
      '2027-01-04T07:00:00+05:30',
    );
  });

  it.each([0, -5, 5001, NaN, null, undefined, '245'])(
    'treats energy %s as absent',
    (totalEnergyBurned) => {
      expect(convertSample({ totalEnergyBurned, energyKind: 'active' }).value).toMatchObject({
        energyKcal: null,
        activeEnergyKcal: null,
        metMethod: 'table',
      });
    },
  );

  it('keeps both the active and the total energy', () => {
    expect(convertSample({ totalEnergyBurned: 210, energyKind: 'active' }).value).toMatchObject({
      activeEnergyKcal: 210,
      energyKcal: 245,
      met: 7,
    });
  });

  it('counts an unknown type as other', () => {
    expect(convertSample({ activityType: 'curling' }).value).toMatchObject({
      activityType: 'other',
      met: 4,
    });
  });

  it.each([
    [{ activityType: 'breathing' }, 'not-exercise'],
    [{ durationMin: 0.99 }, 'too-short'],
    [{ durationMin: 601 }, 'too-long'],
    [{ endTime: '2027-01-07T12:03:00Z', durationMin: 2 }, 'future'],
    [{ startDate: 'yesterday' }, 'malformed'],
    [{ endDate: '2027-01-01T00:00:00Z' }, 'malformed'],
    [{ uuid: undefined }, 'malformed'],
  ])('rejects %o as %s', (fields, error) => {
    expect(convertSample(fields)).toEqual({ ok: false, error });
  });

  it.each([{ durationMin: 1 }, { durationMin: 600 }, { endTime: '2027-01-07T12:30:00Z' }])(
    'accepts the boundary %o',
    (fields) => {
      expect(convertSample(fields).ok).toBe(true);
    },
  );

  it.each([
    [{ endTime: '2027-01-07T12:30:00Z', durationMin: 60 }, null],
    [{ endTime: '2027-01-07T12:30:01Z', durationMin: 60 }, 'future-end'],
    [{ endTime: '2027-01-11T11:00:00Z', durationMin: 5760, activeDurationMin: 15 }, null],
  ])('gives %o the fault %s', (fields, recordFault) => {
    expect(convertSample(fields).value).toMatchObject({ recordFault });
  });

  it('drops samples that are malformed, out of range or outside the workout', () => {
    const heartRateSamples = [
      null,
      ...[
        ['01:29', 200],
        ['01:30', 150],
        ['01:31', 231],
        ['01:32', 160],
        ['01:33', 29],
        ['02:01', 200],
      ].map(([time, bpm]) => ({ time: `2027-01-04T${time}:00Z`, bpm })),
    ];
    expect(convertSample({ heartRateSamples }).value).toMatchObject({
      z4Min: 2,
      z5Min: 0,
      avgHr: 155,
      peakHr: 160,
      hrSampleCount: 2,
    });
  });

  it('derives an age-based maximum from the current year', () => {
    // 220 - 67 = 153, so zone 5 starts at 143.7 bpm. The stored maximum of 170 would give no zone.
    const workout = convertSample({ bpm: 144 }, { ...SAMPLE_PROFILE, maxHrSource: 'age' }).value;
    expect(workout).toMatchObject({ z4Min: 0, z5Min: 30, highIntensity: true });
  });
});
