import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { ACTIVITIES } from '@/domain/activity/activities';
import { KG_PER_LB } from '@/domain/profile/profile';
import {
  formatCalculation,
  formatWeeklyCalculation,
  listCalculationSteps,
} from '@/domain/scoring/calculationSteps';
import { calculateMet, getEnergyWarning } from '@/domain/scoring/met';
import { formatMetHours } from '@/domain/scoring/rounding';
import { getTotalEnergy } from '@/domain/workout/workout';

const PROPERTY_OPTIONS = { seed: 20270107, numRuns: 3000 };
const WALK = {
  activityType: 'walking',
  durationMin: 30,
  weightKg: 70,
  energyKcal: null,
  activeEnergyKcal: null,
  metOverride: null,
};

function parseFraction(decimal) {
  const [integerPart, fraction = ''] = decimal.split('.');
  return [BigInt(integerPart + fraction), 10n ** BigInt(fraction.length)];
}

/** Evaluates the displayed text from left to right in exact rational arithmetic. */
function evaluateExpression(expression) {
  const [firstOperand, ...tokens] = expression.match(/[\d.]+|[×÷+]/g);
  let [numerator, denominator] = parseFraction(firstOperand);
  for (let index = 0; index < tokens.length; index += 2) {
    const [top, bottom] = parseFraction(tokens[index + 1]);
    [numerator, denominator] = {
      '×': [numerator * top, denominator * bottom],
      '÷': [numerator * bottom, denominator * top],
      '+': [numerator * bottom + top * denominator, denominator * bottom],
    }[tokens[index]];
  }
  return [numerator, denominator];
}

function roundExpression(expression, fractionDigits, mode = 'half-up') {
  const [numerator, denominator] = evaluateExpression(expression);
  const scaled = numerator * 10n ** BigInt(fractionDigits);
  const rounded =
    mode === 'up'
      ? (scaled + denominator - 1n) / denominator
      : (2n * scaled + denominator) / (2n * denominator);
  return (Number(rounded) / 10 ** fractionDigits).toFixed(fractionDigits);
}

function formatSteps(input) {
  return listCalculationSteps({ ...WALK, ...input }).map(
    ({ kind, expression, result, unit }) => `${expression ?? kind} = ${result} ${unit}`,
  );
}

function createScaledArbitrary(min, max, divisor) {
  return fc.noBias(fc.integer({ min: min * divisor, max: max * divisor })).map((n) => n / divisor);
}

/** Typed values, and the recurring or long decimals that imports and pounds produce. */
const durationArbitrary = fc.oneof(
  createScaledArbitrary(1, 120, 1),
  createScaledArbitrary(1, 600, 10),
  createScaledArbitrary(1, 90, 3),
  createScaledArbitrary(1, 600, 60_000),
);
const weightArbitrary = fc.oneof(
  fc.constantFrom(60, 70, 80, 100),
  createScaledArbitrary(25, 300, 10),
  createScaledArbitrary(56, 661, 1).map((pounds) => pounds * KG_PER_LB),
);
const energyArbitrary = fc.oneof(
  createScaledArbitrary(0, 900, 1),
  createScaledArbitrary(0, 5000, 10_000),
);

describe('a displayed calculation', () => {
  it.each([
    ['table', 'table', {}],
    ['override', 'override', { metOverride: createScaledArbitrary(1.5, 18, 1000) }],
    ['total energy', 'energy', { energyKcal: energyArbitrary }],
    ['active energy', 'energy', { activeEnergyKcal: energyArbitrary }],
  ])('gives the displayed result from the displayed operands: %s', (_, expectedMethod, fields) => {
    const inputArbitrary = fc.record({
      activityType: fc.constantFrom(...ACTIVITIES.map(({ key }) => key)),
      durationMin: durationArbitrary,
      weightKg: weightArbitrary,
      ...fields,
    });
    fc.assert(
      fc.property(inputArbitrary, (values) => {
        const input = { ...WALK, ...values };
        const metInput = { ...input, energyKcal: getTotalEnergy(input) };
        const { metHours, metMethod } = calculateMet(metInput);
        const steps = listCalculationSteps(input);

        expect(metMethod).toBe(expectedMethod);
        expect(roundExpression(formatCalculation(input), 1)).toBe(formatMetHours(metHours));
        expect(steps.at(-1).expression).toBe(formatCalculation(input));
        expect(steps.at(-1).result).toBe(formatMetHours(metHours));
        expect(steps.some(({ kind }) => kind.startsWith('clamped'))).toBe(
          getEnergyWarning(metInput)?.startsWith('clamped') ?? false,
        );
        steps.forEach(({ kind, expression, result, unit, rounding }, index) => {
          const nextExpression = steps[index + 1]?.expression;
          if (nextExpression) expect(nextExpression.startsWith(`${result} ${unit} `)).toBe(true);
          if (expression === null) return;
          const mode = kind === 'energy' && rounding?.direction === 'up' ? 'up' : 'half-up';
          expect(roundExpression(expression, result.split('.')[1]?.length ?? 0, mode)).toBe(result);
        });
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('listCalculationSteps', () => {
  it.each([
    ['the table value', {}, ['table = 3.5 MET', '3.5 MET × 30 min ÷ 60 = 1.8 MET-hours']],
    [
      'an override as typed, ignoring energy',
      { metOverride: 4.25, activeEnergyKcal: 300 },
      ['override = 4.25 MET', '4.25 MET × 30 min ÷ 60 = 2.1 MET-hours'],
    ],
    [
      'total energy',
      { energyKcal: 245 },
      ['245 kcal ÷ 70 kg ÷ 30 min × 60 = 7.0 MET', '7.0 MET × 30 min ÷ 60 = 3.5 MET-hours'],
    ],
    [
      'the conversion of active energy',
      { activeEnergyKcal: 210, energyKcal: 245 },
      [
        '70 kg × 30 min ÷ 60 + 210 kcal = 245 kcal',
        '245 kcal ÷ 70 kg ÷ 30 min × 60 = 7.0 MET',
        '7.0 MET × 30 min ÷ 60 = 3.5 MET-hours',
      ],
    ],
    [
      'the upper clamp',
      { energyKcal: 2450 },
      [
        '2450 kcal ÷ 70 kg ÷ 30 min × 60 = 70.0 MET',
        'clamped-high = 18.0 MET',
        '18.0 MET × 30 min ÷ 60 = 9.0 MET-hours',
      ],
    ],
    [
      'a clamped MET that would round to the limit',
      { energyKcal: 52 },
      [
        '52 kcal ÷ 70 kg ÷ 30 min × 60 = 1.49 MET',
        'clamped-low = 1.5 MET',
        '1.5 MET × 30 min ÷ 60 = 0.8 MET-hours',
      ],
    ],
    [
      'a second MET digit when one digit gives another result',
      { energyKcal: 1000, durationMin: 180 },
      ['1000 kcal ÷ 70 kg ÷ 180 min × 60 = 4.76 MET', '4.76 MET × 180 min ÷ 60 = 14.3 MET-hours'],
    ],
    [
      'a MET that would round to the high-intensity threshold',
      { energyKcal: 209 },
      ['209 kcal ÷ 70 kg ÷ 30 min × 60 = 5.97 MET', '5.97 MET × 30 min ÷ 60 = 3.0 MET-hours'],
    ],
    [
      'a recurring MET rounded up at an exact tie',
      { energyKcal: 140, weightKg: 80, durationMin: 45 },
      ['140 kcal ÷ 80 kg ÷ 45 min × 60 = 2.34 MET', '2.34 MET × 45 min ÷ 60 = 1.8 MET-hours'],
    ],
  ])('shows %s', (_, input, expectedSteps) => {
    expect(formatSteps(input)).toEqual(expectedSteps);
  });

  it.each([
    [60, null],
    [30, { direction: 'up', unroundedValue: '1.75' }],
    [40, { direction: 'down', unroundedValue: '2.333…' }],
    [50, { direction: 'down', unroundedValue: '2.916…' }],
    [46.3, { direction: 'down', unroundedValue: '2.7008…' }],
  ])('reports the rounding of a %d-minute walk', (durationMin, expectedRounding) => {
    expect(listCalculationSteps({ ...WALK, durationMin }).at(-1).rounding).toEqual(
      expectedRounding,
    );
  });
});

describe('formatWeeklyCalculation', () => {
  it.each([
    [4.3, 60, 5, '4.3 MET × 1 hour × 5'],
    [7, 120, 1, '7.0 MET × 2 hours × 1'],
    [3.5, 20, 7, '3.5 MET × 20 min ÷ 60 × 7'],
  ])('formats %d MET for %i minutes on %i days', (met, durationMin, dayCount, expected) => {
    expect(formatWeeklyCalculation(met, durationMin, dayCount)).toBe(expected);
  });
});
