import { MET_RANGE } from '@/domain/input/limits';
import { formatCount } from '@/domain/plurals';
import { getTotalEnergy, type CalculationInput } from '@/domain/workout/workout';

import { getDisplayedOperands, type CalculationOperands } from './calculationOperands';
import { calculateUnclampedMet, MINUTES_PER_HOUR } from './met';
import { formatMetHours, quantizeValue } from './rounding';

export type CalculationStepKind =
  'override' | 'table' | 'total-energy' | 'energy' | 'clamped-low' | 'clamped-high' | 'met-hours';

export interface CalculationStep {
  kind: CalculationStepKind;
  /** Evaluates from left to right, as on a pocket calculator. Null when there is no arithmetic. */
  expression: string | null;
  result: string;
  unit: 'kcal' | 'MET' | 'MET-hours';
  /** Null when `expression` gives `result` exactly. */
  rounding: { direction: 'up' | 'down'; unroundedValue: string } | null;
}

/** The fewest decimal digits that an unrounded value displays beyond those of its rounded result. */
const UNROUNDED_EXTRA_DIGITS = 2;

/** Keeps every digit of `met`, and at least one decimal digit. */
function formatMetOperand(met: number): string {
  return Number.isInteger(met) ? met.toFixed(1) : String(met);
}

/**
 * Truncates as a calculator's display does, keeping a non-zero digit beyond `resultDigits`:
 * (1.79166, 1) gives "1.791…" and (2.70083, 1) gives "2.7008…".
 */
function formatTruncated(value: number, resultDigits: number): string {
  const [integerPart, fraction = ''] = String(value).split('.');
  const nonZeroIndex = fraction.slice(resultDigits).search(/[1-9]/);
  const fractionDigits = resultDigits + Math.max(UNROUNDED_EXTRA_DIGITS, nonZeroIndex + 1);
  return fraction.length > fractionDigits
    ? `${integerPart}.${fraction.slice(0, fractionDigits)}…`
    : String(value);
}

/** Describes how `value` was rounded to the displayed `result`. */
function getRounding(value: number, result: string): CalculationStep['rounding'] {
  const exact = quantizeValue(value);
  if (exact === Number(result)) return null;
  const resultDigits = result.split('.')[1]?.length ?? 0;
  return {
    direction: exact < Number(result) ? 'up' : 'down',
    unroundedValue: formatTruncated(exact, resultDigits),
  };
}

function createArithmeticStep(
  step: Omit<CalculationStep, 'rounding'>,
  unroundedValue: number,
): CalculationStep {
  return { ...step, rounding: getRounding(unroundedValue, step.result) };
}

function createConstantStep(kind: CalculationStepKind, met: number): CalculationStep {
  return { kind, expression: null, result: formatMetOperand(met), unit: 'MET', rounding: null };
}

function listMetSteps(operands: CalculationOperands): CalculationStep[] {
  const { durationMin, weightKg, activeEnergyKcal, energyKcal, energyMet, met } = operands;
  const unroundedKcal = getTotalEnergy(operands);
  const unroundedMet = calculateUnclampedMet(operands);
  if (energyMet === null || unroundedKcal === null || unroundedMet === null) {
    return [createConstantStep(operands.metMethod, met)];
  }
  const steps: CalculationStep[] = [];
  if (activeEnergyKcal !== null) {
    const expression = `${weightKg} kg × ${durationMin} min ÷ ${MINUTES_PER_HOUR} + ${activeEnergyKcal} kcal`;
    steps.push(
      createArithmeticStep(
        { kind: 'total-energy', expression, result: String(energyKcal), unit: 'kcal' },
        unroundedKcal,
      ),
    );
  }
  const expression = `${energyKcal} kcal ÷ ${weightKg} kg ÷ ${durationMin} min × ${MINUTES_PER_HOUR}`;
  steps.push(
    createArithmeticStep(
      { kind: 'energy', expression, result: formatMetOperand(energyMet), unit: 'MET' },
      unroundedMet,
    ),
  );
  if (operands.isClamped) {
    steps.push(createConstantStep(met === MET_RANGE.min ? 'clamped-low' : 'clamped-high', met));
  }
  return steps;
}

function formatMetHoursExpression(met: number, durationMin: number): string {
  return `${formatMetOperand(met)} MET × ${durationMin} min ÷ ${MINUTES_PER_HOUR}`;
}

/** Gives "3.5 MET × 30 min ÷ 60", with enough digits to reproduce the displayed MET-hours. */
export function formatCalculation(input: CalculationInput): string {
  const { met, durationMin } = getDisplayedOperands(input);
  return formatMetHoursExpression(met, durationMin);
}

/** Returns the steps from a workout's measurements to its MET-hours. */
export function listCalculationSteps(input: CalculationInput): CalculationStep[] {
  const operands = getDisplayedOperands(input);
  const expression = formatMetHoursExpression(operands.met, operands.durationMin);
  const result = formatMetHours(operands.metHours);
  return [
    ...listMetSteps(operands),
    createArithmeticStep(
      { kind: 'met-hours', expression, result, unit: 'MET-hours' },
      operands.metHours,
    ),
  ];
}

/** Gives "4.3 MET × 1 hour × 5", or "3.5 MET × 20 min ÷ 60 × 5" for a fraction of an hour. */
export function formatWeeklyCalculation(
  met: number,
  durationMin: number,
  dayCount: number,
): string {
  const hours = durationMin / MINUTES_PER_HOUR;
  const expression = Number.isInteger(hours)
    ? `${formatMetOperand(met)} MET × ${formatCount(hours, 'hour')}`
    : formatMetHoursExpression(met, durationMin);
  return `${expression} × ${dayCount}`;
}
