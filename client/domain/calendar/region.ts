/** Language, optional script, region. Hermes has no `Intl.Locale`. */
const REGION_SUBTAG = /^[a-z]{2,3}(?:[-_][a-z]{4})?[-_]([a-z]{2})(?![a-z])/i;
/** iOS appends a Region that differs from that of the language: "en_US@rg=gbzzzz". */
const REGION_OVERRIDE = /[@;]rg=([a-z]{2})/i;

/** The territories whose `firstDay` is not Monday in Unicode CLDR 48. 0 is Sunday. */
const WEEK_START_REGIONS = [
  {
    weekStart: 0,
    regions:
      'AG AS BD BR BS BT BW BZ CA CO DM DO ET GT GU HK HN ID IL IN IS JM JP KE KH KR LA MH MM MO MT MX MZ NI NP PA PE PH PK PR PT PY SA SG SV TH TT TW UM US VE VI WS YE ZA ZW',
  },
  { weekStart: 5, regions: 'MV' },
  { weekStart: 6, regions: 'AF BH DJ DZ EG IQ IR JO KW LY OM QA SD SY' },
];
const MONDAY = 1;

/** An ISO 3166 code, or undefined for a locale without one. */
export type Region = string | undefined;

export function getLocaleRegion(locale: string): Region {
  return (REGION_OVERRIDE.exec(locale) ?? REGION_SUBTAG.exec(locale))?.[1]?.toUpperCase();
}

let deviceRegion: Region;

/** `getAppContext` calls it before anything formats a date. */
export function setDeviceLocale(locale: string): void {
  deviceRegion = getLocaleRegion(locale);
}

export function getDeviceRegion(): Region {
  return deviceRegion;
}

/** `regions` is a space-separated list of codes. */
export function isRegionIn(region: Region, regions: string): boolean {
  return region !== undefined && regions.split(' ').includes(region);
}

export function getDefaultWeekStart(region: Region): number {
  return WEEK_START_REGIONS.find(({ regions }) => isRegionIn(region, regions))?.weekStart ?? MONDAY;
}
