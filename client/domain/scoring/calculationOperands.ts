import { clampToRange, MET_RANGE } from '@/domain/input/limits';
import { getTotalEnergy, type CalculationInput } from '@/domain/workout/workout';

import { ENERGY_FAULT_LIMITS } from './energyFault';
import {
  calculateMet,
  calculateMetHours,
  calculateUnclampedMet,
  isHighIntensityMet,
  type MetResult,
} from './met';
import {
  formatMet,
  formatMetHours,
  isAbove,
  isAtLeast,
  quantizeValue,
  roundHalfUp,
} from './rounding';

/** The operands and results of one workout's calculation. */
export type CalculationOperands = CalculationInput & MetResult;

export interface EnergyResults {
  totalKcal: number;
  met: number;
  /** The only rounded field. */
  displayedMet: number;
  metHours: number;
}

interface Precision {
  /** Decimal digits of duration. Energy has one fewer, and weight at least `WEIGHT_DIGITS`. */
  inputDigits: number;
  metDigits: number;
  /**
   * Rounds MET and duration up. An exact tie with a recurring operand needs it: 2.333… MET for
   * 45 minutes is 1.75, displayed as 1.8, but every truncation of that MET gives 1.7.
   */
  roundsUp: boolean;
}

/** A value with this many decimal digits or fewer, such as a typed one, is never rounded. */
const EXACT_DIGITS = 2;
/** With these digits, energy ÷ weight is within 0.005 of the MET-hours of any valid workout. */
const WEIGHT_DIGITS = 3;
const DIGIT_COUNTS = [1, 2, 3, 4, 5, 6, 7, 8, 9];
/** Rounding up ranks like this many extra digits. */
const ROUND_UP_COST = 5;

function getPrecisionCost({ inputDigits, metDigits, roundsUp }: Precision): number {
  return inputDigits + metDigits + (roundsUp ? ROUND_UP_COST : 0);
}

const PRECISIONS = DIGIT_COUNTS.flatMap((inputDigits) =>
  DIGIT_COUNTS.flatMap((metDigits) =>
    [false, true].map((roundsUp) => ({ inputDigits, metDigits, roundsUp })),
  ),
).sort((left, right) => getPrecisionCost(left) - getPrecisionCost(right));

function roundOperand(value: number, fractionDigits: number, roundsUp = false): number {
  const exact = quantizeValue(value);
  if (exact === roundHalfUp(value, EXACT_DIGITS)) return exact;
  const nearest = roundHalfUp(value, fractionDigits);
  return roundsUp && nearest < exact ? quantizeValue(nearest + 10 ** -fractionDigits) : nearest;
}

/** Returns how many of the thresholds that apply to an energy MET `met` has passed. */
function countPassedThresholds(met: number): number {
  return [
    isAtLeast(met, ENERGY_FAULT_LIMITS.nearZeroMet),
    isAtLeast(met, MET_RANGE.min),
    isHighIntensityMet(met),
    isAbove(met, ENERGY_FAULT_LIMITS.walkingMaxMet),
    isAbove(met, MET_RANGE.max),
  ].filter(Boolean).length;
}

/** Rounds to the fewest digits that keep `met` on its side of every threshold: 5.97 stays 5.97. */
function roundEnergyMet(met: number): number {
  return (
    DIGIT_COUNTS.map((digitCount) => roundHalfUp(met, digitCount)).find(
      (rounded) => countPassedThresholds(rounded) === countPassedThresholds(met),
    ) ?? met
  );
}

/** Returns the unclamped results of a workout's energy, in use or not, or null without energy. */
export function calculateEnergyResults(input: CalculationInput): EnergyResults | null {
  const totalKcal = getTotalEnergy(input);
  const met = calculateUnclampedMet({ ...input, energyKcal: totalKcal });
  if (totalKcal === null || met === null) return null;
  const metHours = calculateMetHours(met, input.durationMin);
  return { totalKcal, met, displayedMet: roundEnergyMet(met), metHours };
}

function calculateRoundedOperands(
  input: CalculationInput,
  { inputDigits, metDigits, roundsUp }: Precision,
): CalculationOperands {
  const roundEnergy = (kcal: number | null): number | null =>
    kcal === null ? null : roundOperand(kcal, inputDigits - 1);
  const measurements = {
    ...input,
    durationMin: roundOperand(input.durationMin, inputDigits, roundsUp),
    weightKg: roundOperand(input.weightKg, Math.max(inputDigits, WEIGHT_DIGITS)),
    activeEnergyKcal: roundEnergy(input.activeEnergyKcal),
  };
  const operands = { ...measurements, energyKcal: roundEnergy(getTotalEnergy(measurements)) };
  const { met: unroundedMet, metMethod } = calculateMet(operands);
  const met = roundOperand(unroundedMet, metDigits, roundsUp);
  return { ...operands, met, metMethod, metHours: calculateMetHours(met, operands.durationMin) };
}

/** Serializes every result that is displayed beside the operands. */
function serializeResults(operands: CalculationOperands): string {
  const energy = calculateEnergyResults(operands);
  return [
    formatMet(operands.met),
    formatMetHours(operands.metHours),
    isHighIntensityMet(operands.met),
    energy && [
      countPassedThresholds(energy.met),
      formatMet(clampToRange(energy.met, MET_RANGE)),
      formatMetHours(energy.metHours),
    ],
  ].join();
}

/** Returns the operands with the fewest digits that reproduce the workout's displayed results. */
export function getDisplayedOperands(input: CalculationInput): CalculationOperands {
  const measurements = { ...input, energyKcal: getTotalEnergy(input) };
  const exact = { ...measurements, ...calculateMet(measurements) };
  const expectedResults = serializeResults(exact);
  for (const precision of PRECISIONS) {
    const operands = calculateRoundedOperands(input, precision);
    if (serializeResults(operands) === expectedResults) return operands;
  }
  return exact;
}
