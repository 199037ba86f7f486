import * as fc from 'fast-check';
import { expect, it } from 'vitest';

import { weekBreakTable, weeklyTargetTable } from '@/db/schema';
import { listWeekBreaks } from '@/db/weekBreakRepository';
import { listTargetChanges } from '@/db/weeklyTargetRepository';
import { BREAK_REASONS } from '@/domain/week/weekBreak';
import { getEndedMedicalBreak, getWeekPlan, shouldOfferLowerTarget } from '@/domain/week/weekPlan';
import { deleteAllData } from '@/usecases/lifecycle/deleteAllData';
import { loadSnapshot } from '@/usecases/lifecycle/loadSnapshot';
import { saveProfile } from '@/usecases/profile/saveProfile';
import { updateSettings } from '@/usecases/profile/updateSettings';
import { loadWeekOverview } from '@/usecases/week/loadWeekOverview';
import { setWeekBreak } from '@/usecases/week/setWeekBreak';
import { setWeeklyTarget } from '@/usecases/week/setWeeklyTarget';

import { SAMPLE_PROFILE } from '../../../dev/scenarios/sampleData';
import { createTestContext } from '../../support/testContext';

const CURRENT_TIME = '2027-01-07T12:00:00';

/** Day 0 is Sunday 3 January 2027. */
const formatDay = (day) => new Date(Date.UTC(2027, 0, 3 + day)).toISOString().slice(0, 10);
const setWeekStart = (context, weekStart) => saveProfile(context, { ...SAMPLE_PROFILE, weekStart });

it('applies a target from the current week on and keeps those of past weeks', async () => {
  const context = await createTestContext({ currentTime: CURRENT_TIME });
  await setWeeklyTarget(context, 10);
  context.services.clock.currentTime = '2027-01-18T00:00:00';
  await setWeeklyTarget(context, 12);
  await setWeeklyTarget(context, 14);
  context.services.clock.currentTime = '2027-01-31T23:59:00';
  await setWeeklyTarget(context, null);

  const weeks = await Promise.all(
    ['2026-12-28', '2027-01-04', '2027-01-11', '2027-01-18', '2027-01-25'].map((date) =>
      loadWeekOverview(context, date),
    ),
  );
  expect(weeks.map((week) => week.targetMetH)).toEqual([null, 10, 10, 14, null]);
});

it.each([0, 36, NaN])('rejects a target of %d and keeps the stored one', async (metHours) => {
  const context = await createTestContext({ currentTime: CURRENT_TIME });
  await setWeeklyTarget(context, 35);

  await expect(setWeeklyTarget(context, metHours)).rejects.toThrow('from 1 to 35');

  expect((await loadWeekOverview(context, '2027-01-04')).targetMetH).toBe(35);
});

it.each([
  ['unwell', null, 'unwell'],
  ['hospital', null, 'hospital'],
  ['away', null, null],
  ['hospital', 'unwell', null],
])(
  'gives a week after %s, itself marked %s, the ended medical break %s',
  async (previous, current, expected) => {
    const context = await createTestContext({ currentTime: CURRENT_TIME });
    await setWeekBreak(context, '2026-12-28', previous);
    await setWeekBreak(context, '2027-01-04', current);

    expect(getEndedMedicalBreak(await loadWeekOverview(context, '2027-01-04'))).toBe(expected);
  },
);

it.each([
  [14, 14, true],
  [14, 8, false],
  [1, 1, false],
  [null, null, false],
])(
  'with targets of %s and then %s, offers a lower one: %s',
  (previousTargetMetH, targetMetH, expected) => {
    expect(shouldOfferLowerTarget({ previousTargetMetH, targetMetH })).toBe(expected);
  },
);

it('removes targets, breaks and the starting level with all other data', async () => {
  const context = await createTestContext({ currentTime: CURRENT_TIME });
  await setWeeklyTarget(context, 10);
  await setWeekBreak(context, '2027-01-04', 'away');
  await updateSettings(context, { startingLevelMetH: 3.7 });

  await deleteAllData(context);
  await setWeekStart(context, 1);

  expect((await loadSnapshot(context)).value).toMatchObject({
    settings: { startingLevelMetH: null },
    currentWeek: { targetMetH: null, breakReason: null },
  });
});

const stepArbitrary = fc.record({
  elapsedDays: fc.nat(5),
  weekStart: fc.nat(6),
  edit: fc.oneof(
    fc.constant({}),
    fc.record({ metHours: fc.option(fc.integer({ min: 1, max: 35 })) }),
    fc.record({ weeksAgo: fc.nat(2), reason: fc.constantFrom(null, ...BREAK_REASONS) }),
  ),
});

it('loses no break or target when the first day of the week changes between edits', async () => {
  const context = await createTestContext({ currentTime: CURRENT_TIME });

  async function runSteps(steps) {
    await context.storage.write(async (orm) => {
      await orm.delete(weeklyTargetTable);
      await orm.delete(weekBreakTable);
    });
    // The model keeps edits in the order made, each with the fourth day of the edited week.
    const targetEdits = [];
    const reasonsByDay = new Map();
    const listBreakDays = (firstDay) =>
      [...reasonsByDay.keys()].filter((day) => day >= firstDay && day < firstDay + 7);
    let today = 7;

    for (const { elapsedDays, weekStart, edit } of steps) {
      today += elapsedDays;
      context.services.clock.currentTime = `${formatDay(today)}T12:00:00`;
      await setWeekStart(context, weekStart);
      const currentFirstDay = today - ((today - weekStart) % 7);
      if ('metHours' in edit) {
        await setWeeklyTarget(context, edit.metHours);
        targetEdits.push({ day: currentFirstDay + 3, metHours: edit.metHours });
      }
      if ('reason' in edit) {
        const firstDay = currentFirstDay - 7 * edit.weeksAgo;
        await setWeekBreak(context, formatDay(firstDay), edit.reason);
        for (const day of [firstDay + 3, ...listBreakDays(firstDay)]) {
          if (edit.reason) reasonsByDay.set(day, edit.reason);
          else reasonsByDay.delete(day);
        }
      }

      const changes = await context.storage.read(listTargetChanges);
      const breaks = await context.storage.read(listWeekBreaks);
      for (let firstDay = currentFirstDay + 7; firstDay > -21; firstDay -= 7) {
        const week = getWeekPlan(formatDay(firstDay), changes, breaks);
        const expectedEdit = targetEdits.findLast(({ day }) => day < firstDay + 7);
        expect(week.targetMetH).toBe(expectedEdit?.metHours ?? null);
        expect(week.breakReason).toBe(
          reasonsByDay.get(Math.max(...listBreakDays(firstDay))) ?? null,
        );
        if (firstDay === currentFirstDay) {
          expect(week.nextTargetMetH).toBe(targetEdits.at(-1)?.metHours ?? null);
        }
      }
    }
  }

  await fc.assert(fc.asyncProperty(fc.array(stepArbitrary, { minLength: 6 }), runSteps), {
    numRuns: 25,
  });
});
