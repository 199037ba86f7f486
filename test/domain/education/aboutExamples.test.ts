import { describe, expect, it } from 'vitest';

import { getActivity } from '@/domain/activity/activities';
import { formatActivitySource } from '@/domain/activity/activitySource';
import { EXAMPLE_WEEKS, sumRoutineMetHours } from '@/domain/education/exampleWeeks';
import { TRIAL } from '@/domain/education/trial';
import { createWorkedExamples } from '@/domain/education/workedExamples';
import { WEIGHT_RANGE_KG } from '@/domain/input/limits';
import { getDisplayedOperands } from '@/domain/scoring/calculationOperands';
import { getEnergyWarning } from '@/domain/scoring/met';
import { formatMetHours, roundHalfUp } from '@/domain/scoring/rounding';
import { getWeeklyZone, getZoneInterval, WEEKLY_ZONES } from '@/domain/scoring/zones';

describe.each(WEEKLY_ZONES)('the example week for %s', (zone) => {
  const routines = EXAMPLE_WEEKS[zone];

  it('lies in its zone', () => {
    expect(getWeeklyZone(sumRoutineMetHours(routines))).toBe(zone);
  });

  it('has displayed rows that sum to its displayed total', () => {
    const rowSum = routines
      .map((routine) => roundHalfUp(sumRoutineMetHours([routine]), 1))
      .reduce((sum, metHours) => sum + metHours);
    expect(formatMetHours(rowSum)).toBe(formatMetHours(sumRoutineMetHours(routines)));
  });
});

describe('createWorkedExamples', () => {
  it.each(['override', 'energy', 'table'])('uses the %s method in its example', (method) => {
    expect(getDisplayedOperands(createWorkedExamples(70)[method]).metMethod).toBe(method);
  });

  it('gives a plausible energy result that differs from the table at every weight', () => {
    for (let weightKg = WEIGHT_RANGE_KG.min; weightKg <= WEIGHT_RANGE_KG.max; weightKg += 0.5) {
      const { energy, table } = createWorkedExamples(weightKg);
      const operands = getDisplayedOperands(energy);
      expect(operands.weightKg).toBe(weightKg);
      expect(getEnergyWarning(operands)).toBeNull();
      expect(formatMetHours(operands.metHours)).not.toBe(
        formatMetHours(getDisplayedOperands(table).metHours),
      );
    }
  });
});

it('bounds Shield by the upper limits of the trial', () => {
  const { min, max } = TRIAL.laterWeeklyMetH;
  expect(getZoneInterval('Shield')).toEqual({ start: min, end: max });
});

it.each([
  ['cycling', 'Compendium 2024 Adult, code 01014'],
  ['stick_walk', 'Compendium 2024 Older Adult (converted: × 2.7 ÷ 3.5), code 1733060'],
  ['other', 'This app’s own value'],
])('formats the source of %s', (key, expectedSource) => {
  expect(formatActivitySource(getActivity(key))).toBe(expectedSource);
});
