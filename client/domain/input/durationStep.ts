import { formatDurationText } from './durationText';
import { parseDayCount, parseDuration, type ParseResult } from './inputParsers';
import { clampToRange, DAY_COUNT_RANGE, DURATION_RANGE_MINUTES } from './limits';
import { normalizeText, readDecimal } from './numberText';

const DURATION_STEP_MINUTES = 5;

export const DURATION_STEP_LABELS = {
  decreaseLabel: `${DURATION_STEP_MINUTES} minutes less`,
  increaseLabel: `${DURATION_STEP_MINUTES} minutes more`,
};

/** Returns the duration after one press of minus or plus. */
function stepDurationMinutes(durationMin: number, direction: -1 | 1): number {
  // The minimum counts as 0, so that plus leads from 1 back to a multiple of the step.
  const baseMinutes = durationMin === DURATION_RANGE_MINUTES.min ? 0 : durationMin;
  return clampToRange(baseMinutes + direction * DURATION_STEP_MINUTES, DURATION_RANGE_MINUTES);
}

/** Returns the value that a step starts from, or null for text that a step must not replace. */
function getStepBase(text: string, result: ParseResult, blankValue: number): number | null {
  if (result.ok) return result.value;
  if (result.error === 'empty') return blankValue;
  return readDecimal(normalizeText(text)) === 0 ? 0 : null;
}

/** Returns the field's text after one press of minus or plus. Invalid text is returned unchanged. */
export function stepDurationText(text: string, direction: -1 | 1, blankMinutes = 0): string {
  const baseMinutes = getStepBase(text, parseDuration(text), blankMinutes);
  return baseMinutes === null
    ? text
    : formatDurationText(stepDurationMinutes(baseMinutes, direction));
}

export function stepDayCountText(text: string, direction: -1 | 1): string {
  const dayCount = getStepBase(text, parseDayCount(text), 0);
  return dayCount === null ? text : String(clampToRange(dayCount + direction, DAY_COUNT_RANGE));
}
