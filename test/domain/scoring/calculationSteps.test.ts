import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { ACTIVITIES } from '@/domain/activity/activities';
import { createWorkedExamples } from '@/domain/education/workedExamples';
import { MET_RANGE } from '@/domain/input/limits';
import { KG_PER_LB } from '@/domain/profile/profile';
import {
  formatCalculation,
  formatWeeklyCalculation,
  listCalculationSteps,
} from '@/domain/scoring/calculationSteps';
import { calculateMet, getEnergyWarning } from '@/domain/scoring/met';
import { formatMetHours } from '@/domain/scoring/rounding';
import { getTotalEnergy, scoreWorkout } from '@/domain/workout/workout';

const PROPERTY_OPTIONS = { seed: 20270107, numRuns: 3000 };
const WALK = {
  source: 'manual',
  start: '2027-01-05T09:00:00+00:00',
  activityType: 'walking',
  durationMin: 30,
  weightKg: 70,
  energyKcal: null,
  activeEnergyKcal: null,
  energyChoice: null,
  metOverride: null,
  isVigorous: false,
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
    const [rightNumerator, rightDenominator] = parseFraction(tokens[index + 1]);
    [numerator, denominator] = {
      '×': [numerator * rightNumerator, denominator * rightDenominator],
      '÷': [numerator * rightDenominator, denominator * rightNumerator],
      '+': [
        numerator * rightDenominator + rightNumerator * denominator,
        denominator * rightDenominator,
      ],
    }[tokens[index]];
  }
  return [numerator, denominator];
}

function roundExpression(expression, fractionDigits, mode = 'half-up') {
  const [numerator, denominator] = evaluateExpression(expression);
  const scaled = numerator * 10n ** BigInt(fractionDigits);
  const rounded =
    mode === 'down' ? scaled / denominator : (2n * scaled + denominator) / (2n * denominator);
  return (Number(rounded) / 10 ** fractionDigits).toFixed(fractionDigits);
}

/** Substitutes the expression of the total energy for its truncated value in the later steps. */
function expandTotalEnergy(steps) {
  const [{ kind, expression, result }] = steps;
  if (kind !== 'total-energy') return steps;
  return steps.map((step) => ({
    ...step,
    expression: step.expression?.replace(`${result} kcal ÷`, `${expression} ÷`) ?? null,
  }));
}

function formatSteps(input) {
  return listCalculationSteps(scoreWorkout({ ...WALK, ...input })).map(
    ({ kind, expression, result, unit }) => `${expression ?? kind} = ${result} ${unit}`,
  );
}

function createScaledArbitrary(min, max, divisor) {
  return fc
    .noBias(fc.integer({ min: min * divisor, max: max * divisor }))
    .map((scaled) => scaled / divisor);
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
        expect(steps.at(-1).result).toBe(formatMetHours(metHours));
        expect(steps.some(({ kind }) => kind.startsWith('clamped'))).toBe(
          getEnergyWarning(metInput)?.startsWith('clamped') ?? false,
        );
        for (const { kind, expression, result } of expandTotalEnergy(steps)) {
          if (expression === null) continue;
          const digits = result.replace('…', '');
          const mode = kind === 'total-energy' ? 'down' : 'half-up';
          expect(roundExpression(expression, digits.split('.')[1]?.length ?? 0, mode)).toBe(digits);
        }
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('the energy example of About', () => {
  /** Returns the example's expressions, at its displayed weight, for another workout. */
  function substituteWorkout(weightKg, durationMin, kcal, isActive) {
    const steps = listCalculationSteps(createWorkedExamples(weightKg).energy);
    return (isActive ? expandTotalEnergy(steps) : steps)
      .slice(1)
      .map(({ expression }) =>
        expression
          .replace(/[\d.]+ min/g, `${durationMin} min`)
          .replace(/[\d.…]+ kcal/, `${kcal} kcal`),
      );
  }

  it('gives 2.2 for 30 minutes and 130 active kcal at 165 lb', () => {
    const [, expression] = substituteWorkout(165 * KG_PER_LB, 30, 130, true);
    expect(expression).toBe('74.843 kg × 30 min ÷ 60 + 130 kcal ÷ 74.843 kg');
    expect(roundExpression(expression, 1)).toBe('2.2');
  });

  it.each([
    ['kg', createScaledArbitrary(25, 300, 10)],
    ['lb', createScaledArbitrary(56, 661, 10).map((pounds) => pounds * KG_PER_LB)],
  ])(
    'gives the result of scoreWorkout for 5,000 workouts in %s, except near a tie',
    (_, weight) => {
      const workoutArbitrary = fc.record({
        weightKg: weight,
        durationMin: fc.oneof(createScaledArbitrary(1, 120, 1), createScaledArbitrary(1, 600, 4)),
        met: createScaledArbitrary(1, 19, 100),
        isActive: fc.boolean(),
      });
      fc.assert(
        fc.property(workoutArbitrary, ({ weightKg, durationMin, met, isActive }) => {
          const kcal = Math.round(((isActive ? met - 1 : met) * weightKg * durationMin) / 60);
          fc.pre(kcal <= 5000);
          const energy = { [isActive ? 'activeEnergyKcal' : 'energyKcal']: kcal };
          const { metHours } = scoreWorkout({ ...WALK, weightKg, durationMin, ...energy });

          const [metExpression, quotient] = substituteWorkout(
            weightKg,
            durationMin,
            kcal,
            isActive,
          );
          const checkedMet = Number(roundExpression(metExpression, 9));
          const clampedMet = Math.min(MET_RANGE.max, Math.max(MET_RANGE.min, checkedMet));
          const expression =
            clampedMet === checkedMet ? quotient : `${clampedMet} × ${durationMin} ÷ 60`;

          expect(Math.abs(roundExpression(expression, 9) - metHours)).toBeLessThan(0.005);
          if (Math.abs((metHours % 0.1) - 0.05) > 0.005) {
            expect(roundExpression(expression, 1)).toBe(formatMetHours(metHours));
          }
        }),
        { ...PROPERTY_OPTIONS, numRuns: 5000 },
      );
    },
  );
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
      ['245 kcal ÷ 70 kg ÷ 30 min × 60 = 7.0 MET', '245 kcal ÷ 70 kg = 3.5 MET-hours'],
    ],
    [
      'the conversion of active energy',
      { activeEnergyKcal: 210, energyKcal: 245 },
      [
        '70 kg × 30 min ÷ 60 + 210 kcal = 245 kcal',
        '245 kcal ÷ 70 kg ÷ 30 min × 60 = 7.0 MET',
        '245 kcal ÷ 70 kg = 3.5 MET-hours',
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
      'a MET that would round to the high-intensity threshold',
      { energyKcal: 209 },
      ['209 kcal ÷ 70 kg ÷ 30 min × 60 = 5.97 MET', '209 kcal ÷ 70 kg = 3.0 MET-hours'],
    ],
    [
      'a recurring total without rounding it',
      { activeEnergyKcal: 100, durationMin: 40 },
      [
        '70 kg × 40 min ÷ 60 + 100 kcal = 146.66… kcal',
        '146.66… kcal ÷ 70 kg ÷ 40 min × 60 = 3.1 MET',
        '146.66… kcal ÷ 70 kg = 2.1 MET-hours',
      ],
    ],
    [
      'faulty imported energy, with the digits that exceed its limit',
      { source: 'health', energyKcal: 246 },
      [
        '246 kcal ÷ 70 kg ÷ 30 min × 60 = 7.03 MET',
        'table = 3.5 MET',
        '3.5 MET × 30 min ÷ 60 = 1.8 MET-hours',
      ],
    ],
    [
      'energy that the user ignores',
      { energyKcal: 140, energyChoice: 'ignore' },
      [
        '140 kcal ÷ 70 kg ÷ 30 min × 60 = 4.0 MET',
        'table = 3.5 MET',
        '3.5 MET × 30 min ÷ 60 = 1.8 MET-hours',
      ],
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

describe('formatCalculation', () => {
  it.each([
    [
      'a second digit when one gives another result',
      { energyKcal: 1000, durationMin: 180 },
      '4.76 MET × 180 min ÷ 60',
    ],
    ['a MET below the high-intensity threshold', { energyKcal: 209 }, '5.97 MET × 30 min ÷ 60'],
    [
      'a recurring MET rounded up at an exact tie',
      { energyKcal: 140, weightKg: 80, durationMin: 45 },
      '2.34 MET × 45 min ÷ 60',
    ],
  ])('shows %s', (_, input, expected) => {
    expect(formatCalculation({ ...WALK, ...input })).toBe(expected);
  });
});

describe('formatWeeklyCalculation', () => {
  it.each([
    [4.3, 60, 5, '4.3 MET × 1 hour × 5'],
    [7, 120, 1, '7.0 MET × 2 hours × 1'],
    [3.5, 20, 7, '3.5 MET × 20 min ÷ 60 × 7'],
    [3.5, 32 + 20 / 60, 2, '3.5 MET × 32.33… min ÷ 60 × 2'],
  ])('formats %d MET for %i minutes on %i days', (met, durationMin, dayCount, expected) => {
    expect(formatWeeklyCalculation(met, durationMin, dayCount)).toBe(expected);
  });
});
