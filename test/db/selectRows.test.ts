import { drizzle } from 'drizzle-orm/sqlite-proxy';
import { expect, it, vi } from 'vitest';

import { upsertDraft } from '@/db/draftRepository';
import * as schema from '@/db/schema';
import { selectRows } from '@/db/selectRows';
import { loadSnapshot } from '@/usecases/lifecycle/loadSnapshot';
import { setWeekBreak } from '@/usecases/week/setWeekBreak';
import { setWeeklyTarget } from '@/usecases/week/setWeeklyTarget';

import { createTestContext } from '../support/testContext';

vi.mock('drizzle-orm/sqlite-proxy', { spy: true });

const WORKOUTS = [
  { start: '2027-01-05T09:00:00+00:00', activityType: 'running', energyKcal: 245.5 },
  { start: '2027-01-06T09:00:00+00:00', source: 'health', hidden: true },
];

it.each([
  'profileTable',
  'settingsTable',
  'workoutTable',
  'weeklyTargetTable',
  'weekBreakTable',
  'workoutDraftTable',
])('returns the rows of %s that the query builder returns', async (tableName) => {
  const table = { ...schema }[tableName];
  const context = await createTestContext({ workouts: WORKOUTS });
  await setWeeklyTarget(context, 12);
  await setWeekBreak(context, '2027-01-04', 'hospital');
  await context.storage.write(async (orm) => {
    const draft = { id: 1, form: { duration: '45' }, savedAt: '2027-01-07', workoutId: null };
    await upsertDraft(orm, draft);
    const expectedRows = await orm.select().from(table);

    expect(expectedRows).not.toEqual([]);
    expect(await selectRows(orm, table)).toStrictEqual(expectedRows);
  });
});

it('lets the snapshot load without the query builder', async () => {
  const context = await createTestContext({ workouts: WORKOUTS });
  expect(drizzle).toHaveBeenCalled();
  vi.mocked(drizzle).mockClear();

  const { value } = await loadSnapshot(context);

  expect(value.currentWeek.workouts).toMatchObject([{ activityType: 'running' }]);
  expect(drizzle).not.toHaveBeenCalled();
});
