import { MINUTES_PER_HOUR } from '@/domain/scoring/met';
import { formatDecimal } from '@/domain/scoring/rounding';

import {
  readDecimal,
  readFraction,
  readGroupedDecimal,
  type InputReading,
  type Interpretation,
} from './numberText';

const SECONDS_PER_MINUTE = 60;
/** A unitless decimal below this value can be hours or minutes. */
const AMBIGUOUS_DECIMAL_LIMIT = 10;
/** "a:bb" is hours and minutes up to the first value of a, minutes and seconds from the second. */
const CLOCK_HOURS_UPPER_BOUND = 4;
const CLOCK_MINUTES_LOWER_BOUND = 11;

const HOUR_UNIT = ' ?(?:hours?|hrs?|h)\\.?';
const MINUTE_UNIT = " ?(?:minutes?|mins?|m|')\\.?";
const SECOND_UNIT = ' ?(?:seconds?|secs?|s|")\\.?';
/** Captures the minutes after an hour, or the seconds after a minute. */
const SEXAGESIMAL_PART = '[,:]? ?(?:and |& )?([0-5]?\\d)';

const CLOCK = new RegExp(
  `^(\\d+) ?: ?([0-5]\\d)(?: ?: ?([0-5]\\d))?([.,]\\d+)?(?:(${HOUR_UNIT})|(${MINUTE_UNIT}))?$`,
);
const HOURS_AND_MINUTES = new RegExp(
  `^(\\d+)${HOUR_UNIT}${SEXAGESIMAL_PART}(?:${MINUTE_UNIT}(?:${SEXAGESIMAL_PART}(?:${SECOND_UNIT})?)?)?$`,
);
const MINUTES_AND_SECONDS = new RegExp(
  `^(\\d+)${MINUTE_UNIT}${SEXAGESIMAL_PART}(?:${SECOND_UNIT})?$`,
);
const QUANTITY = new RegExp(`^(.+?)(?:(${HOUR_UNIT})|(${MINUTE_UNIT}))?$`);
/** "1.30" can stand for "1:30" on a keypad without a colon. */
const CLOCK_LIKE_DECIMAL = /^(\d*)[.,]([0-5]\d)$/;
/** Before a unit of hours, these fractions are hundredths. */
const QUARTER_HOUR_FRACTION = /[.,](00|25|50)$/;
const MINUTES_BY_PHRASE = new Map([
  ['half an hour', 30],
  ['half hour', 30],
  ['an hour', 60],
  ['one hour', 60],
  ['an hour and a half', 90],
]);

function sumMinutes(
  hours: string | number,
  minutes: string | number = 0,
  seconds: string | number = 0,
): number {
  return Number(hours) * MINUTES_PER_HOUR + Number(minutes) + Number(seconds) / SECONDS_PER_MINUTE;
}

/** Returns the text of a duration field. A short decimal has a unit, which makes it unambiguous. */
export function formatDurationText(durationMin: number): string {
  const text = formatDecimal(durationMin, 2);
  return text.includes('.') && durationMin < AMBIGUOUS_DECIMAL_LIMIT ? `${text} min` : text;
}

/** The label has the form "1 hour 30 minutes" or "5 minutes 30 seconds". */
function createReading(durationMin: number): InputReading {
  const secondCount = Math.round(durationMin * SECONDS_PER_MINUTE);
  const minuteCount = Math.floor(secondCount / SECONDS_PER_MINUTE);
  const label = Object.entries({
    hour: Math.floor(minuteCount / MINUTES_PER_HOUR),
    minute: minuteCount % MINUTES_PER_HOUR,
    second: secondCount % SECONDS_PER_MINUTE,
  })
    .filter(([, count]) => count > 0)
    .map(([unit, count]) => `${count} ${unit}${count === 1 ? '' : 's'}`)
    .join(' ');
  return { label, text: formatDurationText(durationMin), value: durationMin };
}

function interpretClock(match: RegExpExecArray): Interpretation {
  const [, first = '', second = '', third, secondFraction = '', hourUnit, minuteUnit] = match;
  if (third) return sumMinutes(first, second, third + secondFraction);
  const asHours = sumMinutes(first, second);
  const asMinutes = sumMinutes(0, first, second + secondFraction);
  // Only a stopwatch's seconds have a fraction.
  if (secondFraction) return hourUnit ? NaN : asMinutes;
  if (hourUnit) return asHours;
  const readings = [asMinutes, asHours].map(createReading);
  if (Number(first) <= CLOCK_HOURS_UPPER_BOUND) return minuteUnit ? readings : asHours;
  return minuteUnit || Number(first) >= CLOCK_MINUTES_LOWER_BOUND ? asMinutes : readings;
}

function interpretQuantity(text: string): Interpretation {
  const [, numberText = '', hourUnit, minuteUnit] = QUANTITY.exec(text) ?? [];
  const value =
    readFraction(numberText) || (hourUnit ? readDecimal : readGroupedDecimal)(numberText);
  const [, first = '', second] = CLOCK_LIKE_DECIMAL.exec(numberText) ?? [];
  const hourValues = [...(second ? [sumMinutes(first, second)] : []), sumMinutes(value)];
  if (hourUnit) {
    const isAmbiguous = second && !QUARTER_HOUR_FRACTION.test(numberText);
    return isAmbiguous ? hourValues.map(createReading) : sumMinutes(value);
  }
  const isAmbiguous = !minuteUnit && value < AMBIGUOUS_DECIMAL_LIMIT && /[.,/]\d/.test(numberText);
  if (!isAmbiguous) return value;
  return [...hourValues, second ? sumMinutes(0, first, second) : value].map(createReading);
}

/** Returns minutes. `text` is normalized. */
export function interpretDuration(text: string): Interpretation {
  const clock = CLOCK.exec(text);
  if (clock) return interpretClock(clock);
  const [, hours, ...smallerParts] = HOURS_AND_MINUTES.exec(text) ?? [];
  if (hours) return sumMinutes(hours, ...smallerParts);
  const [, minutes, seconds] = MINUTES_AND_SECONDS.exec(text) ?? [];
  if (minutes) return sumMinutes(0, minutes, seconds);
  return MINUTES_BY_PHRASE.get(text) ?? interpretQuantity(text);
}
