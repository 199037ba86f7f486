/** One meaning of an ambiguous text. */
export interface InputReading {
  label: string;
  /** An unambiguous text that parses to `value`. */
  text: string;
  value: number;
}

/** A value, NaN for malformed text, or the readings of ambiguous text. */
export type Interpretation = number | InputReading[];

const DECIMAL = /^(\d+[.,]?\d*|[.,]\d+)$/;
/** "1,200", "1.200", "1 200" or "1'200", with an optional fraction after a different separator. */
const GROUPED_DECIMAL = /^([1-9]\d{0,2})([., '])(\d{3})((?!\2)[.,]\d*)?$/;
/** "1/2" or "1 1/2" */
const MIXED_FRACTION = /^(?:(\d+)(?: and |[ -]))?([1-3])\/([2-4])$/;
const VULGAR_FRACTIONS: Record<string, string> = { '¼': ' 1/4', '½': ' 1/2', '¾': ' 3/4' };

/** Converts digits, fractions and quotes to ASCII, folds case and collapses whitespace. */
export function normalizeText(text: string): string {
  return text
    .replace(/[\uFF01-\uFF5E]/g, (character) =>
      String.fromCharCode(character.charCodeAt(0) - 0xfee0),
    )
    .replace(/[\u0660-\u0669\u06F0-\u06F9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/[¼½¾]/g, (fraction) => VULGAR_FRACTIONS[fraction] ?? fraction)
    .replace(/\u066B/g, '.')
    .replace(/[‘’′]/g, "'")
    .replace(/[“”″]|''/g, '"')
    .replace(/[\u200B\u200E\u200F]/g, '')
    .replace(/[\s\u066C]+/g, ' ')
    .trim()
    .toLowerCase();
}

/** Returns NaN unless all of `text` is an unsigned decimal. */
export function readDecimal(text: string): number {
  return DECIMAL.test(text) ? Number(text.replace(',', '.')) : NaN;
}

export function readGroupedDecimal(text: string): number {
  return readDecimal(text.replace(GROUPED_DECIMAL, '$1$3$4'));
}

/** Returns NaN unless all of `text` is a proper fraction with an optional integer part. */
export function readFraction(text: string): number {
  const [, integerPart = 0, numerator, denominator] = MIXED_FRACTION.exec(text) ?? [];
  const fraction = Number(numerator) / Number(denominator);
  return fraction < 1 ? Number(integerPart) + fraction : NaN;
}
