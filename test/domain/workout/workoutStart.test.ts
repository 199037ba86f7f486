import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  addCalendarDays,
  getDeviceDate,
  getLocalDate,
  isFutureStart,
} from '@/domain/calendar/dates';
import {
  chooseStartDate,
  createDaySelection,
  createExactStart,
  listDailyChoices,
  resolveStart,
  resolveStartDate,
} from '@/domain/workout/workoutStart';

import { describeInTimeZones, setSuiteTimeZone } from '../../support/timeZones';

const NOW = new Date('2027-01-07T18:40:31Z');
const NO_CHOICE = { enteredAt: NOW.toISOString(), date: null, start: null, otherDays: null };
const createWalk = (time, source = 'manual') => ({
  source,
  start: `2027-01-07T${time}:00+00:00`,
  durationMin: 30,
});

describe('workout start', () => {
  setSuiteTimeZone('Europe/London');

  it.each([
    ['2027-01-07T18:40:31Z', null, '2027-01-07T18:10:00+00:00'],
    ['2027-01-07T00:10:00Z', null, '2027-01-06T23:40:00+00:00'],
    ['2027-01-07T00:10:00Z', '2027-01-07', '2027-01-07T00:00:00+00:00'],
    ['2027-01-07T18:40:00Z', '2027-01-06', '2027-01-06T11:30:00+00:00'],
    ['2027-03-28T18:00:00Z', '2027-03-27', '2027-03-27T11:30:00+00:00'],
    ['2027-03-29T18:00:00Z', '2027-03-28', '2027-03-28T11:30:00+01:00'],
  ])('at %s with date %s starts at %s', (now, date, expectedStart) => {
    expect(resolveStart({ ...NO_CHOICE, enteredAt: now, date }, 30, [], new Date(now))).toBe(
      expectedStart,
    );
  });

  it.each([
    [
      'moves before consecutive manual workouts',
      [createWalk('18:10'), createWalk('17:40')],
      '17:10',
    ],
    ['uses a gap that is long enough', [createWalk('18:10'), createWalk('17:10')], '17:40'],
    ['skips a gap that is too short', [createWalk('18:10'), createWalk('17:20')], '16:50'],
    ['ignores an import, which may be the same workout', [createWalk('18:10', 'health')], '18:10'],
  ])('%s', (_, workouts, expectedTime) => {
    expect(resolveStart(NO_CHOICE, 30, workouts, NOW)).toBe(createWalk(expectedTime).start);
  });

  it('avoids an import on an earlier day, where the automatic time is arbitrary', () => {
    const now = new Date('2027-01-09T18:40:00Z');
    const choice = { ...NO_CHOICE, enteredAt: now.toISOString(), date: '2027-01-07' };
    expect(resolveStart(choice, 30, [createWalk('11:20', 'health')], now)).toBe(
      createWalk('10:50').start,
    );
  });

  it.each([
    ['2027-01-03T20:00:00-08:00', '2027-01-03T19:30:00-08:00'],
    ['2027-01-04T07:00:00+09:00', '2027-01-04T06:30:00+09:00'],
    ['2026-03-29T02:10:00+01:00', '2026-03-29T00:40:00+00:00'],
    ['2026-10-25T01:10:00+00:00', '2026-10-25T01:40:00+01:00'],
  ])(
    'after a change of UTC offset, an entry made at %s starts at %s',
    (enteredAt, expectedStart) => {
      const choice = { ...NO_CHOICE, enteredAt };
      expect(resolveStart(choice, 30, [], NOW)).toBe(expectedStart);
      expect(resolveStartDate(choice, 30)).toBe(getLocalDate(expectedStart));
    },
  );

  it.each([
    ['2027-01-04T09:00:17+09:00', '2027-01-04T09:15:00Z', '2027-01-04T09:15:00+09:00'],
    ['2026-03-29T00:30:00+00:00', '2026-03-29T08:15:00Z', '2026-03-29T09:15:00+01:00'],
  ])('corrects the time of %s within its own time zone', (originalStart, time, expectedStart) => {
    expect(createExactStart(new Date(time), originalStart)).toBe(expectedStart);
  });

  it('stays within the day when no interval is free', () => {
    const start = resolveStart(NO_CHOICE, 30, [createWalk('00:20')], new Date('2027-01-07T00:50Z'));
    expect(start).toBe('2027-01-07T00:00:00+00:00');
  });

  it('returns to the stored start after a move to another day and back', () => {
    const start = '2027-01-07T09:00:17+09:00';
    const moved = chooseStartDate({ date: null, start }, '2027-01-06', start, NOW);
    expect(moved.start).toBe('2027-01-06T09:00:00+00:00');
    expect(chooseStartDate(moved, '2027-01-07', start, NOW).start).toBe(start);
  });

  it('returns to the stored start after a move that dropped its time of day', () => {
    const start = '2027-01-06T21:00:00+01:00';
    const moved = chooseStartDate({ date: null, start }, '2027-01-07', start, NOW);
    expect(moved.start).toBeNull();
    expect(chooseStartDate(moved, '2027-01-06', start, NOW).start).toBe(start);
  });

  it('drops a time of day that would be in the future', () => {
    const choice = {
      ...NO_CHOICE,
      start: createExactStart(new Date('2027-01-06T21:00:45Z'), null),
    };
    expect(choice.start).toBe('2027-01-06T21:00:00+00:00');
    expect(chooseStartDate(choice, '2027-01-07', null, NOW)).toMatchObject({
      date: '2027-01-07',
      start: null,
    });
  });

  it.each([
    [null, '2027-01-07T18:10:00+00:00'],
    ['2027-01-07', '2027-01-07T18:10:00+00:00'],
    ['2027-01-08', '2027-01-08T07:30:00+00:00'],
  ])('on the morning after the entry, date %s starts at %s', (date, expectedStart) => {
    expect(resolveStart({ ...NO_CHOICE, date }, 30, [], new Date('2027-01-08T08:00Z'))).toBe(
      expectedStart,
    );
  });

  it('applies a chosen time to each selected day on which it is not in the future', () => {
    const otherDays = { firstDate: '2027-01-01', selectedDates: ['2027-01-03', '2027-01-07'] };
    const choices = listDailyChoices(
      { ...NO_CHOICE, start: '2027-01-05T21:00:00+00:00', otherDays },
      NOW,
    );
    expect(choices.map((choice) => resolveStart(choice, 30, [], NOW))).toEqual([
      '2027-01-03T21:00:00+00:00',
      '2027-01-07T18:10:00+00:00',
    ]);
  });

  it.each([
    ['2027-01-04', '2027-01-04', '2026-12-29'],
    ['2027-01-04', '2027-01-10', '2027-01-04'],
    ['2027-01-04', '2027-01-11', '2027-01-04'],
  ])('from the week of %s on %s offers the days from %s', (weekStartDate, today, firstDate) => {
    expect(createDaySelection(weekStartDate, today)).toEqual({ firstDate, selectedDates: [] });
  });
});

describeInTimeZones('automatic start', () => {
  it('lies on its date and never in the future, around offset changes too', () => {
    fc.assert(
      fc.property(
        fc.constantFrom('2027-04-03', '2027-09-04'),
        fc.integer({ min: 0, max: 3 * 86_400 }),
        fc.constantFrom(null, 0, -1),
        fc.array(fc.integer({ min: 1, max: 600 }), { minLength: 1, maxLength: 4 }),
        (firstDate, elapsedSeconds, dayOffset, durations) => {
          const now = new Date(Date.parse(firstDate) + elapsedSeconds * 1000);
          const date = dayOffset === null ? null : addCalendarDays(getDeviceDate(now), dayOffset);
          const choice = { ...NO_CHOICE, enteredAt: now.toISOString(), date };
          const workouts = [];
          for (const durationMin of durations) {
            const start = resolveStart(choice, durationMin, workouts, now);
            expect(getLocalDate(start)).toBe(resolveStartDate(choice, durationMin));
            expect(isFutureStart(start, now)).toBe(false);
            workouts.push({ source: 'manual', start, durationMin });
          }
        },
      ),
    );
  });
});
