import * as fc from 'fast-check';
import { afterEach, expect, it, vi } from 'vitest';

import { formatDeviceStart, getDeviceDate, parseDeviceTime } from '@/domain/calendar/dates';
import { refreshDeviceTimeZone } from '@/domain/calendar/timeZone';

afterEach(() => {
  vi.restoreAllMocks();
  vi.unstubAllEnvs();
});

it('creates a formatter for each refresh, not for each offset', async () => {
  vi.resetModules();
  const timeZone = await import('@/domain/calendar/timeZone');
  const { DateTimeFormat } = Intl;
  const createFormat = vi.spyOn(Intl, 'DateTimeFormat').mockImplementation(function (...args) {
    return new DateTimeFormat(...args);
  });
  timeZone.getDeviceOffsetMinutes(new Date(0));
  expect(createFormat).not.toHaveBeenCalled();

  timeZone.refreshDeviceTimeZone();
  [0, 1, 2].forEach((timeMs) => timeZone.getDeviceOffsetMinutes(new Date(timeMs)));
  expect(createFormat).toHaveBeenCalledTimes(1);
});

it('follows a time zone change while Date keeps the zone of the launch, as in Hermes', () => {
  vi.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(0);
  vi.stubEnv('TZ', 'Australia/Sydney');
  refreshDeviceTimeZone();

  const time = new Date('2027-01-10T20:30:45Z');
  expect(formatDeviceStart(time)).toBe('2027-01-11T07:30:45+11:00');
  expect(getDeviceDate(time)).toBe('2027-01-11');
  expect(parseDeviceTime('2027-01-11T00:00').toISOString()).toBe('2027-01-10T13:00:00.000Z');
});

it.each(['en-US-u-ca-buddhist', 'en-GB'])(
  "takes Date's offset when the platform formats en-US as %s",
  (locale) => {
    const { DateTimeFormat } = Intl;
    vi.spyOn(Intl, 'DateTimeFormat').mockImplementation(function (_, options) {
      return new DateTimeFormat(locale, options);
    });
    vi.stubEnv('TZ', 'Asia/Bangkok');
    refreshDeviceTimeZone();

    expect(formatDeviceStart(new Date('2027-01-10T03:30:00Z'))).toBe('2027-01-10T10:30:00+07:00');
  },
);

it.each([
  ['Europe/London', ['2027-03-28T01:30', '2027-10-31T01:30']],
  ['America/Santiago', ['2026-09-06T00:00', '2026-04-04T23:30']],
  ['Australia/Lord_Howe', ['2026-10-04T02:15', '2026-04-05T01:45']],
  ['Asia/Kathmandu', ['2026-12-31T23:59']],
])('agrees with Date in %s, also for skipped and repeated times', (timeZone, examples) => {
  vi.stubEnv('TZ', timeZone);
  refreshDeviceTimeZone();
  const wallClockTimes = fc
    .date({ min: new Date('2020-01-01'), max: new Date('2035-01-01'), noInvalidDate: true })
    .map((time) => time.toISOString().slice(0, 16));
  fc.assert(
    fc.property(wallClockTimes, (wallClockTime) => {
      expect(parseDeviceTime(wallClockTime)).toEqual(new Date(wallClockTime));
    }),
    { numRuns: 500, examples: examples.map((example) => [example]) },
  );
});

it('gives the same instant a new offset after a time zone change', () => {
  const time = new Date('2027-01-10T20:30:00Z');
  const starts = ['Europe/Paris', 'America/New_York'].map((timeZone) => {
    vi.stubEnv('TZ', timeZone);
    refreshDeviceTimeZone();
    return formatDeviceStart(time);
  });
  expect(starts).toEqual(['2027-01-10T21:30:00+01:00', '2027-01-10T15:30:00-05:00']);
});
