import * as fc from 'fast-check';
import { expect, it } from 'vitest';

import {
  formatDeviceStart,
  formatStartAtOffset,
  getLocalDate,
  getOffsetMinutes,
} from '@/domain/calendar/dates';
import { addCalendarWeeks, getWeekStartDate, isDateInWeek } from '@/domain/calendar/weeks';

import { describeInTimeZones } from '../../support/timeZones';

const timeArbitrary = fc
  .integer({ min: 1.4e9, max: 2.1e9 })
  .map((seconds) => new Date(seconds * 1000));

describeInTimeZones('weeks', () => {
  it('assigns every start to exactly one week, which begins on the chosen weekday', () => {
    fc.assert(
      fc.property(timeArbitrary, fc.nat(6), (time, weekStart) => {
        const start = formatDeviceStart(time);
        const weekStartDate = getWeekStartDate(start, weekStart);
        const containingOffsets = [-1, 0, 1].filter((offset) =>
          isDateInWeek(getLocalDate(start), addCalendarWeeks(weekStartDate, offset)),
        );
        expect(containingOffsets).toEqual([0]);
        expect(new Date(`${weekStartDate}T12:00`).getDay()).toBe(weekStart);
        expect(Number(start.slice(8, 10))).toBe(time.getDate());
      }),
    );
  });

  it('preserves the instant and the offset of a start', () => {
    fc.assert(
      fc.property(timeArbitrary, fc.integer({ min: -48, max: 56 }), (time, quarterHours) => {
        const start = formatStartAtOffset(time.getTime(), quarterHours * 15);
        expect([Date.parse(start), getOffsetMinutes(start)]).toEqual([
          time.getTime(),
          quarterHours * 15,
        ]);
      }),
    );
  });
});

it.each([-1, 7, 1.5])('rejects weekStart %d', (weekStart) => {
  expect(() => getWeekStartDate('2027-01-05', weekStart)).toThrow(RangeError);
});
