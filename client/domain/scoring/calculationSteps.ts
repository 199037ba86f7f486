import { isInRange, MET_RANGE } from '@/domain/input/limits';
import { formatCount } from '@/domain/plurals';
import type { CalculationInput } from '@/domain/workout/workout';

import {
  calculateEnergyResults,
  getDisplayedOperands,
  type CalculationOperands,
  type EnergyResults,
} from './calculationOperands';
import { MINUTES_PER_HOUR } from './met';
import { formatMetHours, quantizeValue } from './rounding';

export type CalculationStepKind =
  | 'override'
  | 'table'
  | 'total-energy'
  | 'energy-met'
  | 'ignored-energy'
  | 'clamped-low'
  | 'clamped-high'
  | 'energy-met-hours'
  | 'met-hours';

export interface CalculationStep {
  kind: CalculationStepKind;
  /** Evaluates from left to right. Null when there is no arithmetic. */
  expression: string | null;
  result: string;
  unit: 'kcal' | 'MET' | 'MET-hours';
  /** Null when `expression` gives `result` exactly. */
  rounding: { direction: 'up' | 'down'; unroundedValue: string } | null;
}

/** The fewest decimal digits that an unrounded value displays beyond those of its rounded result. */
const UNROUNDED_EXTRA_DIGITS = 2;

/** Keeps every digit of `met`, and at least one decimal digit. */
export function formatMetOperand(met: number): string {
  return Number.isInteger(met) ? met.toFixed(1) : String(met);
}

/**
 * Truncates `value`, keeping a non-zero digit beyond `resultDigits`:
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

function formatMetHoursExpression(met: number, durationMin: number | string): string {
  return `${formatMetOperand(met)} MET × ${durationMin} min ÷ ${MINUTES_PER_HOUR}`;
}

/** Gives the MET with the digits that `formatCalculation` displays, such as "5.97". */
export function formatDisplayedMet(input: CalculationInput): string {
  return formatMetOperand(getDisplayedOperands(input).met);
}

/** Gives "3.5 MET × 30 min ÷ 60", with enough digits to reproduce the displayed MET-hours. */
export function formatCalculation(input: CalculationInput): string {
  const { met, durationMin } = getDisplayedOperands(input);
  return formatMetHoursExpression(met, durationMin);
}

/** Total energy is not rounded: an ellipsis stands for the digits that are not displayed. */
function formatTotalEnergy({ totalKcal }: EnergyResults): string {
  return formatTruncated(quantizeValue(totalKcal), 0);
}

function formatEnergyPerWeight({ weightKg }: CalculationOperands, energy: EnergyResults): string {
  return `${formatTotalEnergy(energy)} kcal ÷ ${weightKg} kg`;
}

/** Returns the steps from the recorded energy to its unclamped MET. */
function listEnergySteps(operands: CalculationOperands, energy: EnergyResults): CalculationStep[] {
  const { durationMin, weightKg, activeEnergyKcal, isEnergyIgnored } = operands;
  const metStep = createArithmeticStep(
    {
      kind: isEnergyIgnored ? 'ignored-energy' : 'energy-met',
      expression: `${formatEnergyPerWeight(operands, energy)} ÷ ${durationMin} min × ${MINUTES_PER_HOUR}`,
      result: formatMetOperand(energy.displayedMet),
      unit: 'MET',
    },
    energy.met,
  );
  if (activeEnergyKcal === null) return [metStep];
  const totalStep: CalculationStep = {
    kind: 'total-energy',
    expression: `${weightKg} kg × ${durationMin} min ÷ ${MINUTES_PER_HOUR} + ${activeEnergyKcal} kcal`,
    result: formatTotalEnergy(energy),
    unit: 'kcal',
    rounding: null,
  };
  return [totalStep, metStep];
}

function createResultStep(
  kind: CalculationStepKind,
  expression: string,
  metHours: number,
): CalculationStep {
  return createArithmeticStep(
    { kind, expression, result: formatMetHours(metHours), unit: 'MET-hours' },
    metHours,
  );
}

/** Returns the step that states the MET, and the step that multiplies it by the duration. */
function listConstantMetSteps(
  kind: CalculationStepKind,
  { met, durationMin, metHours }: CalculationOperands,
): CalculationStep[] {
  return [
    { kind, expression: null, result: formatMetOperand(met), unit: 'MET', rounding: null },
    createResultStep('met-hours', formatMetHoursExpression(met, durationMin), metHours),
  ];
}

/** Returns the steps from a workout's measurements to its MET-hours. None uses a rounded result. */
export function listCalculationSteps(input: CalculationInput): CalculationStep[] {
  const operands = getDisplayedOperands(input);
  if (operands.metMethod === 'override') return listConstantMetSteps('override', operands);
  const energy = calculateEnergyResults(operands);
  if (!energy) return listConstantMetSteps('table', operands);

  const steps = listEnergySteps(operands, energy);
  if (operands.metMethod === 'table') return [...steps, ...listConstantMetSteps('table', operands)];
  if (!isInRange(energy.met, MET_RANGE)) {
    const kind = energy.met < MET_RANGE.min ? 'clamped-low' : 'clamped-high';
    return [...steps, ...listConstantMetSteps(kind, operands)];
  }
  const expression = formatEnergyPerWeight(operands, energy);
  return [...steps, createResultStep('energy-met-hours', expression, energy.metHours)];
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
    : formatMetHoursExpression(met, formatTruncated(durationMin, 0));
  return `${expression} × ${dayCount}`;
}
