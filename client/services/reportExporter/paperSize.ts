import { isRegionIn, type Region } from '@/domain/calendar/region';

/** In points (1/72 inch). */
export interface PaperSize {
  width: number;
  height: number;
}

const A4: PaperSize = { width: 595, height: 842 };
const US_LETTER: PaperSize = { width: 612, height: 792 };
/** The territories whose `paperSize` is US-Letter in Unicode CLDR. */
const US_LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE';

export function getPaperSize(region: Region): PaperSize {
  return isRegionIn(region, US_LETTER_REGIONS) ? US_LETTER : A4;
}
