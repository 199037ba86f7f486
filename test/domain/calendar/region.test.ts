import { expect, it } from 'vitest';

import { getDefaultWeekStart, getLocaleRegion } from '@/domain/calendar/region';
import { getDefaultWeightUnit } from '@/domain/input/units';

it.each([
  ['en-GB', 'kg', 1],
  ['en-US', 'lb', 0],
  ['es_US', 'lb', 0],
  ['fr-CA', 'lb', 0],
  ['ar-EG-u-nu-arab', 'kg', 6],
  ['zh-Hant-TW', 'kg', 0],
  ['zh-Hans', 'kg', 1],
  ['zh_TW_#Hant', 'kg', 0],
  ['en_US@rg=gbzzzz', 'kg', 1],
  ['en_GB@calendar=buddhist;rg=uszzzz', 'lb', 0],
])('the locale %s defaults to %s and week start %d', (locale, weightUnit, weekStart) => {
  const region = getLocaleRegion(locale);
  expect(getDefaultWeightUnit(region)).toBe(weightUnit);
  expect(getDefaultWeekStart(region)).toBe(weekStart);
});
