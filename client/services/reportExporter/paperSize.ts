/** In points (1/72 inch). */
export interface PaperSize {
  width: number;
  height: number;
}

const A4: PaperSize = { width: 595, height: 842 };
const US_LETTER: PaperSize = { width: 612, height: 792 };
/** The territories whose `paperSize` is US-Letter in Unicode CLDR. */
const US_LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');
/** Language, optional script, region. Hermes has no `Intl.Locale`. */
const REGION_PATTERN = /^[a-z]{2,3}(?:[-_][A-Z][a-z]{3})?[-_]([A-Z]{2})/;

export function getPaperSize(locale: string): PaperSize {
  const region = REGION_PATTERN.exec(locale)?.[1];
  return region && US_LETTER_REGIONS.includes(region) ? US_LETTER : A4;
}
