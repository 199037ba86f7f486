import { expect, it } from 'vitest';

import { getWeekStartDate } from '@/domain/calendar/weeks';
import {
  parseDuration,
  parseEnergy,
  parseHeartRate,
  parseMet,
  parseWeight,
} from '@/domain/input/inputParsers';
import { summarizeHeartRate } from '@/domain/scoring/heartRate';
import { calculateMet, isHighIntensity } from '@/domain/scoring/met';
import { formatMetHours } from '@/domain/scoring/rounding';
import { getWeeklyZone, isRoundedUpToThreshold } from '@/domain/scoring/zones';
import { sumMetHours } from '@/domain/week/weekSummary';

import cases from '../fixtures/rule-cases.json';
import { describeInTimeZones } from '../support/timeZones';

const PARSERS = {
  duration: parseDuration,
  energy: parseEnergy,
  weight: (text) => parseWeight(text, 'kg'),
  heartRate: parseHeartRate,
  met: parseMet,
};

describeInTimeZones('rule cases', () => {
  it.each(cases.weekTotals)('totals $workouts', ({ workouts, expected }) => {
    const total = sumMetHours(
      workouts.map(([activityType, durationMin]) =>
        calculateMet({
          activityType,
          durationMin,
          energyKcal: null,
          weightKg: 70,
          metOverride: null,
        }),
      ),
    );
    expect({
      formattedMetHours: formatMetHours(total),
      zone: getWeeklyZone(total),
      isRoundedUpToThreshold: isRoundedUpToThreshold(total),
    }).toEqual(expected);
  });

  it.each(cases.met)('selects the MET for $input', ({ input, expected }) => {
    const { met, metMethod, metHours } = calculateMet(input);
    expect({
      met,
      metMethod,
      formattedMetHours: formatMetHours(metHours),
      highIntensity: isHighIntensity({ met, z4Min: 0, z5Min: 0 }),
    }).toEqual({ ...expected, met: expect.closeTo(expected.met, 6) });
  });

  it.each(cases.heartRateZones)(
    'sums zone minutes, case %#',
    ({ heartRateSamples, expected, ...profile }) => {
      const samples = heartRateSamples.map(([seconds, bpm]) => ({
        time: new Date(Date.UTC(2027, 0, 5, 9, 0, seconds)).toISOString(),
        bpm,
      }));
      const { z4Min, z5Min } = summarizeHeartRate(samples, profile, {
        startMs: 0,
        endMs: Infinity,
      });
      expect({ z4Min, z5Min }).toEqual(expected);
    },
  );

  it.each(cases.weekStartDates)('finds the week of $start', ({ start, weekStart, expected }) => {
    expect(getWeekStartDate(start, weekStart)).toBe(expected);
  });

  it.each(cases.parserCases)('parses $field $text as $expected', ({ field, text, expected }) => {
    const result = PARSERS[field](text);
    expect(result.ok ? result.value : null).toEqual(
      expected === null ? null : expect.closeTo(expected, 6),
    );
  });
});
