import { afterEach, describe, expect, it, vi } from 'vitest';

const { DateTimeFormat } = Intl;

afterEach(() => vi.restoreAllMocks());

describe.each(['h12', 'h23', 'h24'])('getTimeZoneOffsetMinutes with hour cycle %s', (hourCycle) => {
  it.each([
    ['Europe/London', '2027-03-28T00:59:59.999Z', 0],
    ['Europe/London', '2027-03-28T01:00:00Z', 60],
    ['Europe/Berlin', '2027-01-04T11:10:00Z', 60],
    ['America/St_Johns', '2027-01-01T01:00:30Z', -210],
    ['Asia/Kathmandu', '2027-01-03T18:15:00Z', 345],
    ['Pacific/Kiritimati', '2026-12-31T23:00:00Z', 840],
    ['GMT', '2027-01-04T12:00:00Z', 0],
    ['GMT+0100', '2027-01-04T12:00:00Z', 60],
    ['GMT-0330', '2027-01-04T12:00:00Z', -210],
    ['Invalid/Zone', '2027-01-04T12:00:00Z', null],
  ])('returns for %s at %s the offset %s', async (timeZone, time, expected) => {
    // The module caches one formatter per time zone.
    vi.resetModules();
    const { getTimeZoneOffsetMinutes } = await import('@/services/health/healthKit/timeZoneOffset');
    vi.spyOn(Intl, 'DateTimeFormat').mockImplementation(function (locale, options) {
      return new DateTimeFormat(locale, { ...options, hourCycle });
    });
    expect(getTimeZoneOffsetMinutes(timeZone, new Date(time))).toBe(expected);
  });
});
