const QUANTUM_DIGITS = 9;
const QUANTA_PER_UNIT = 10 ** QUANTUM_DIGITS;

/** Removes binary floating-point error by rounding `value` to a multiple of 1e-9. */
export function quantizeValue(value: number): number {
  return Math.round(value * QUANTA_PER_UNIT) / QUANTA_PER_UNIT;
}

export function isAtLeast(value: number, threshold: number): boolean {
  return quantizeValue(value) >= threshold;
}

export function isAbove(value: number, threshold: number): boolean {
  return quantizeValue(value) > threshold;
}

export function isBelow(value: number, threshold: number): boolean {
  return quantizeValue(value) < threshold;
}

/** Rounds half up to `fractionDigits` (0 to 9) decimal digits. */
export function roundHalfUp(value: number, fractionDigits: number): number {
  const step = 10 ** (QUANTUM_DIGITS - fractionDigits);
  return Math.floor((Math.round(value * QUANTA_PER_UNIT) + step / 2) / step) / 10 ** fractionDigits;
}

export function roundUp(value: number): number {
  return Math.ceil(quantizeValue(value));
}

/** Formats with exactly `fractionDigits` decimal digits: (7, 1) gives "7.0". */
function formatFixed(value: number, fractionDigits: number): string {
  return roundHalfUp(value, fractionDigits).toFixed(fractionDigits);
}

/** Formats without trailing zeros: (30, 1) gives "30" and (22.54, 1) gives "22.5". */
export function formatDecimal(value: number, maxFractionDigits: number): string {
  return String(roundHalfUp(value, maxFractionDigits));
}

export function formatMet(value: number): string {
  return formatFixed(value, 1);
}

export function formatMetHours(value: number): string {
  return formatFixed(value, 1);
}
