import { describe, expect, it } from 'vitest';

import { addCalendarDays } from '@/domain/calendar/dates';
import { mergeHistoryPage } from '@/domain/week/history';
import { loadHistoryPage } from '@/usecases/week/loadHistoryPage';
import { loadWeekOverview } from '@/usecases/week/loadWeekOverview';

import { createTestContext } from '../../support/testContext';

const TODAY = '2027-01-07';

describe('loadHistoryPage', () => {
  it('includes empty weeks and omits those before the first visible workout', async () => {
    const context = await createTestContext({
      workouts: [
        { start: '2026-12-20T23:30:00-08:00', durationMin: 60 },
        { start: '2026-12-22T09:00:00+00:00', hidden: true },
        { start: '2026-06-01T09:00:00+00:00', hidden: true },
      ],
    });

    expect(await loadHistoryPage(context, TODAY, 0, 12)).toMatchObject({
      weeks: [
        { weekStartDate: '2027-01-04', totalMetH: 0 },
        { weekStartDate: '2026-12-28', totalMetH: 0 },
        { weekStartDate: '2026-12-21', totalMetH: 0 },
        { weekStartDate: '2026-12-14', totalMetH: 3.5 },
      ],
    });
  });

  it('has no weeks without a workout', async () => {
    expect(await loadHistoryPage(await createTestContext(), TODAY, 0, 12)).toEqual({
      weekStartDates: [],
      weeks: [],
    });
  });

  it('lists the weeks after the current one that have a workout', async () => {
    const context = await createTestContext({
      workouts: [{ start: '2027-01-11T07:00:00+13:00' }, { start: '2099-06-03T09:00:00+00:00' }],
    });
    expect((await loadHistoryPage(context, TODAY, 0, 12)).weeks).toMatchObject([
      {
        weekStartDate: '2099-06-01',
        status: 'future',
        totalMetH: 1.75,
        precedingUntrackedCount: 0,
      },
      { weekStartDate: '2027-01-11', status: 'future', totalMetH: 1.75 },
      { weekStartDate: '2027-01-04', status: 'in-progress', totalMetH: 0 },
    ]);
  });

  it('lists every workout when the clock has been reset to 2001', async () => {
    const context = await createTestContext({
      workouts: [{ start: '2026-12-15T09:00:00+00:00' }, { start: '2027-01-05T09:00:00+00:00' }],
    });
    expect(await loadHistoryPage(context, '2001-01-01', 0, 12)).toMatchObject({
      weekStartDates: ['2027-01-04', '2026-12-14', '2001-01-01'],
      weeks: [{ workoutCount: 1 }, { workoutCount: 1 }, { workoutCount: 0 }],
    });
  });

  it('collapses a run of untracked weeks, also at the end of a page', async () => {
    const context = await createTestContext({
      profile: { trackingStartDate: '2026-12-28' },
      workouts: [{ start: '2025-12-30T09:00:00+00:00' }],
    });
    expect(await loadHistoryPage(context, TODAY, 0, 2)).toMatchObject({
      weekStartDates: ['2027-01-04', '2026-12-28', '2025-12-29'],
      weeks: [{ precedingUntrackedCount: 0 }, { precedingUntrackedCount: 51 }],
    });
  });

  it('lists a week whose only workout is excluded', async () => {
    const context = await createTestContext({
      workouts: [{ start: '2026-12-29T09:00:00+00:00', source: 'health', durationMin: 500 }],
    });
    expect((await loadHistoryPage(context, TODAY, 0, 12)).weeks).toMatchObject([
      { workoutCount: 0, hasWorkout: false },
      { workoutCount: 0, hasWorkout: true, totalMetH: 0 },
    ]);
  });

  it('marks an overlap that crosses a page boundary on both pages', async () => {
    const context = await createTestContext({
      workouts: [{ start: '2027-01-03T23:55:00+00:00' }, { start: '2027-01-04T00:00:00+00:00' }],
    });
    for (const index of [0, 1]) {
      const { weeks } = await loadHistoryPage(context, TODAY, index, index + 1);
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
      const context = await createTestContext({ workouts, profile: { weekStart } });
      let history = null;
      for (const index of [0, 3, 6, 9]) {
        history = mergeHistoryPage(
          history,
          await loadHistoryPage(context, TODAY, index, index + 4),
        );
      }

      expect(history.weeks.reduce((sum, week) => sum + week.workoutCount, 0)).toBe(50);
      for (const week of history.weeks) {
        expect(week).toMatchObject((await loadWeekOverview(context, week.weekStartDate)).summary);
      }
    },
  );
});

describe('mergeHistoryPage', () => {
  const createPage = (listedDates, readDates, version) => ({
    weekStartDates: [...listedDates],
    weeks: [...readDates].map((weekStartDate) => ({ weekStartDate, version })),
  });

  it.each([
    ['overwrites and extends', 'bcde', 'de', 'b1 c1 d2 e2'],
    ['keeps later weeks', 'bcde', 'b', 'b2 c1 d1'],
    ['repeats no week after an insertion', 'abcde', 'ab', 'a2 b2 c1 d1'],
    ['drops weeks that are no longer listed', 'b', '', 'b1'],
  ])('%s', (_, listedDates, readDates, expected) => {
    const { weeks } = mergeHistoryPage(
      createPage('bcde', 'bcd', 1),
      createPage(listedDates, readDates, 2),
    );
    expect(weeks.map(({ weekStartDate, version }) => weekStartDate + version).join(' ')).toBe(
      expected,
    );
  });
});
