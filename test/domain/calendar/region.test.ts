import { afterEach, expect, it, vi } from 'vitest';

import { getDefaultWeekStart, getLocaleRegion } from '@/domain/calendar/region';
import { getDefaultWeightUnit } from '@/domain/input/units';

const { DateTimeFormat } = Intl;

afterEach(() => vi.restoreAllMocks());

/** The formatters cache their locale, so each call evaluates the module again. */
function importDateFormats(deviceLocale) {
  vi.spyOn(Intl, 'DateTimeFormat').mockImplementation(function (locale, options) {
    return new DateTimeFormat(locale ?? deviceLocale, options);
  });
  vi.resetModules();
  return import('@/domain/calendar/dateFormats');
}

it.each([
  ['en-GB', 'kg', 1],
  ['en-US', 'lb', 0],
  ['es_US', 'lb', 0],
  ['fr-CA', 'lb', 0],
  ['ar-EG-u-nu-arab', 'kg', 6],
  ['zh-Hant-TW', 'kg', 0],
  ['zh-Hans', 'kg', 1],
])('the locale %s defaults to %s and week start %d', (locale, weightUnit, weekStart) => {
  const region = getLocaleRegion(locale);
  expect(getDefaultWeightUnit(region)).toBe(weightUnit);
  expect(getDefaultWeekStart(region)).toBe(weekStart);
});

it.each([
  ['en-GB', 'Mon 4 Jan 2027 18:10'],
  ['en-US', 'Mon Jan 4, 2027 6:10 PM'],
  ['de-DE', 'Mon 4 Jan 2027 18:10'],
  ['ja-JP', 'Mon Jan 4, 2027 18:10'],
  ['ar-EG', 'Mon 4 Jan 2027 6:10 PM'],
  ['ar-SA-u-ca-islamic', 'Mon 4 Jan 2027 6:10 PM'],
  ['fa-IR', 'Mon 4 Jan 2027 18:10'],
  ['th-TH', 'Mon 4 Jan 2027 18:10'],
])('a device in %s displays %j', async (deviceLocale, expected) => {
  const { formatShortWeekday, formatDate, formatTime } = await importDateFormats(deviceLocale);
  const parts = [formatShortWeekday, formatDate, formatTime].map((formatStart) =>
    formatStart('2027-01-04T18:10:00+01:00'),
  );
  expect(parts.join(' ').replace(/\s/g, ' ')).toBe(expected);
});
