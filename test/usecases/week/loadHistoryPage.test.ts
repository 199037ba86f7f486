import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { addCalendarDays } from '@/domain/calendar/dates';
import { addCalendarWeeks, getWeekStartDate } from '@/domain/calendar/weeks';
import { countTrackedWeeks, mergeHistoryPage } from '@/domain/week/history';
import { loadHistoryPage } from '@/usecases/week/loadHistoryPage';
import { loadWeekOverview } from '@/usecases/week/loadWeekOverview';

import { createTestContext } from '../../support/testContext';

const TODAY = '2027-01-07';
const MONDAY = '2027-01-04';

describe('loadHistoryPage', () => {
  it('includes empty weeks and omits those before the first visible workout', async () => {
    const context = await createTestContext({
      workouts: [
        { start: '2026-12-20T23:30:00-08:00', durationMin: 60 },
        { start: '2026-12-22T09:00:00+00:00', hidden: true },
        { start: '2026-06-01T09:00:00+00:00', hidden: true },
      ],
    });

    expect(await loadHistoryPage(context, MONDAY, 0, 12)).toMatchObject({
      trackedWeekCount: 4,
      weeks: [
        { weekStartDate: '2027-01-04', totalMetH: 0 },
        { weekStartDate: '2026-12-28', totalMetH: 0 },
        { weekStartDate: '2026-12-21', totalMetH: 0 },
        { weekStartDate: '2026-12-14', totalMetH: 3.5 },
      ],
    });
  });

  it.each([
    ['no workout', []],
    ['only a workout in a later week', [{ start: '2027-01-11T07:00:00+13:00' }]],
  ])('has no weeks with %s', async (_, workouts) => {
    const context = await createTestContext({ workouts });
    expect(await loadHistoryPage(context, MONDAY, 0, 12)).toMatchObject({
      trackedWeekCount: 0,
      weeks: [],
    });
  });

  it('marks an overlap that crosses a page boundary on both pages', async () => {
    const context = await createTestContext({
      workouts: [{ start: '2027-01-03T23:55:00+00:00' }, { start: '2027-01-04T00:00:00+00:00' }],
    });
    for (const index of [0, 1]) {
      const { weeks } = await loadHistoryPage(context, MONDAY, index, index + 1);
      expect(weeks).toMatchObject([{ workoutCount: 1, hasOverlap: true }]);
    }
  });

  it.each([0, 1, 2, 3, 4, 5, 6])(
    'counts each workout once, as the week view does, with weekStart %i',
    async (weekStart) => {
      const workouts = Array.from({ length: 50 }, (_, index) => ({
        start: `${addCalendarDays(TODAY, -index)}T09:00:00+00:00`,
        durationMin: 10 + index,
      }));
      const context = await createTestContext({ workouts });
      let history = null;
      for (const index of [0, 3, 6, 9]) {
        history = mergeHistoryPage(
          history,
          await loadHistoryPage(context, getWeekStartDate(TODAY, weekStart), index, index + 4),
        );
      }

      expect(history.weeks.reduce((sum, week) => sum + week.workoutCount, 0)).toBe(50);
      for (const week of history.weeks) {
        expect(week).toEqual((await loadWeekOverview(context, week.weekStartDate)).summary);
      }
    },
  );
});

describe('countTrackedWeeks', () => {
  it('ends at the week of the first workout', () => {
    fc.assert(
      fc.property(fc.nat(4000), fc.nat(6), (dayCount, weekStart) => {
        const firstDate = addCalendarDays(TODAY, -dayCount);
        const currentWeek = getWeekStartDate(TODAY, weekStart);
        expect(addCalendarWeeks(currentWeek, 1 - countTrackedWeeks(firstDate, currentWeek))).toBe(
          getWeekStartDate(firstDate, weekStart),
        );
      }),
    );
  });
});

describe('mergeHistoryPage', () => {
  const loaded = { startIndex: 0, weeks: ['a', 'b', 'c'], trackedWeekCount: 9 };

  it.each([
    ['overwrites and extends', { startIndex: 2, weeks: ['C', 'D'] }, ['a', 'b', 'C', 'D']],
    ['keeps later weeks', { startIndex: 0, weeks: ['A'] }, ['A', 'b', 'c']],
    ['ignores a page that would leave a gap', { startIndex: 4, weeks: ['E'] }, ['a', 'b', 'c']],
    [
      'drops weeks that are no longer tracked',
      { startIndex: 2, weeks: [], trackedWeekCount: 1 },
      ['a'],
    ],
  ])('%s', (_, page, expected) => {
    expect(mergeHistoryPage(loaded, { ...loaded, ...page }).weeks).toEqual(expected);
  });
});
