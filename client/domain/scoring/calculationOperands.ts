import { clampToRange, isInRange, MET_RANGE } from '@/domain/input/limits';
import { getTotalEnergy, type CalculationInput } from '@/domain/workout/workout';

import {
  calculateMet,
  calculateMetHours,
  calculateUnclampedMet,
  isHighIntensityMet,
  type MetResult,
} from './met';
import { formatMet, formatMetHours, quantizeValue, roundHalfUp } from './rounding';

/** The operands and results of one workout's calculation. */
export interface CalculationOperands extends CalculationInput, MetResult {
  /** The energy method's MET before clamping. Null for the other methods. */
  energyMet: number | null;
  isClamped: boolean;
}

interface Precision {
  /** Decimal digits of duration and weight. Energy has one fewer. */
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

/** Calculates as a reader would: each step uses the rounded result of the step before it. */
function calculateRoundedOperands(
  input: CalculationInput,
  { inputDigits, metDigits, roundsUp }: Precision,
): CalculationOperands {
  const roundEnergy = (kcal: number | null): number | null =>
    kcal === null ? null : roundOperand(kcal, inputDigits - 1);
  const operands = {
    ...input,
    durationMin: roundOperand(input.durationMin, inputDigits, roundsUp),
    weightKg: roundOperand(input.weightKg, inputDigits),
    activeEnergyKcal: roundEnergy(input.activeEnergyKcal),
  };
  const rounded = { ...operands, energyKcal: roundEnergy(getTotalEnergy(operands)) };
  return calculateOperands(rounded, (met) => roundOperand(met, metDigits, roundsUp));
}

/** `input.energyKcal` must be total energy. */
function calculateOperands(
  input: CalculationInput,
  roundMet: (met: number) => number,
): CalculationOperands {
  const selected = calculateMet(input);
  const unclampedMet = selected.metMethod === 'energy' ? calculateUnclampedMet(input) : null;
  const energyMet = unclampedMet === null ? null : roundMet(unclampedMet);
  const met = energyMet === null ? roundMet(selected.met) : clampToRange(energyMet, MET_RANGE);
  return {
    ...input,
    energyMet,
    isClamped: energyMet !== null && !isInRange(energyMet, MET_RANGE),
    met,
    metMethod: selected.metMethod,
    metHours: calculateMetHours(met, input.durationMin),
  };
}

/**
 * Returns the operands with the fewest digits that reproduce the displayed MET and MET-hours, the
 * clamp and the high-intensity flag.
 */
export function getDisplayedOperands(input: CalculationInput): CalculationOperands {
  const exact = calculateOperands({ ...input, energyKcal: getTotalEnergy(input) }, (met) => met);
  for (const precision of PRECISIONS) {
    const operands = calculateRoundedOperands(input, precision);
    if (
      operands.isClamped === exact.isClamped &&
      isHighIntensityMet(operands.met) === isHighIntensityMet(exact.met) &&
      formatMet(operands.met) === formatMet(exact.met) &&
      formatMetHours(operands.metHours) === formatMetHours(exact.metHours)
    ) {
      return operands;
    }
  }
  return exact;
}
