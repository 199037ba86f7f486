import { afterEach, expect, it, vi } from 'vitest';

import { addCalendarDays } from '@/domain/calendar/dates';

const { DateTimeFormat } = Intl;

afterEach(() => vi.restoreAllMocks());

/** The time format is cached, so each call evaluates the module again. */
async function importDateFormats(deviceLocale) {
  vi.spyOn(Intl, 'DateTimeFormat').mockImplementation(function (locale, options) {
    return new DateTimeFormat(locale ?? deviceLocale, options);
  });
  vi.resetModules();
  (await import('@/domain/calendar/region')).setDeviceLocale(deviceLocale);
  return import('@/domain/calendar/dateFormats');
}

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

it.each(['en-GB', 'en-US'])('agrees with Intl in %s on each day of a leap year', async (locale) => {
  const dateFormats = await importDateFormats(locale);
  const dates = Array.from({ length: 366 }, (_, index) => addCalendarDays('2028-01-01', index));
  for (const [name, options] of Object.entries({
    formatWeekday: { weekday: 'long' },
    formatShortWeekday: { weekday: 'short' },
    formatDayAndMonth: { day: 'numeric', month: 'short' },
    formatMonthAndYear: { month: 'short', year: 'numeric' },
    formatDate: { day: 'numeric', month: 'short', year: 'numeric' },
  })) {
    const format = new DateTimeFormat(locale, { ...options, timeZone: 'UTC' });
    const expected = dates.map((date) => format.format(new Date(date)).replace('Sept', 'Sep'));
    expect(dates.map(dateFormats[name])).toEqual(expected);
    expect(dates.map((date) => dateFormats[name](`${date}T23:30:00-10:00`))).toEqual(expected);
  }
});

it.each([
  ['en-GB', '2027-01-04', '4 – 10 Jan'],
  ['en-GB', '2026-12-28', '28 Dec – 3 Jan'],
  ['en-GB', '2026-12-21', '21 – 27 Dec 2026'],
  ['en-US', '2027-01-04', 'Jan 4 – Jan 10'],
  ['en-US', '2026-11-30', 'Nov 30 – Dec 6, 2026'],
])('a device in %s displays the week of %s as %j', async (locale, weekStartDate, expected) => {
  const { formatWeekRange } = await importDateFormats(locale);
  expect(formatWeekRange(weekStartDate, '2027-01-07')).toBe(expected);
});
