import { cpSync } from 'node:fs';
import { expect, it } from 'vitest';

import { listColumns } from '@/db/copy/userDataTables';
import { workoutTable } from '@/db/schema';
import { insertWorkouts } from '@/db/workoutRepository';
import { loadSnapshot } from '@/usecases/lifecycle/loadSnapshot';
import { recoverData } from '@/usecases/lifecycle/recoverData';

import { listPageKinds } from './pageKinds';
import { createWorkoutHistory } from '../../../dev/scenarios/sampleData';
import { flipPageBit } from '../../db/pages';
import { closeStorage, createRelaunchedContext } from '../../db/storageFiles';
import { createTemporaryDirectory, createTestContext } from '../../support/testContext';
import { DEFAULT_TIME, getDatabasePath } from '../../support/testServices';

/** SQLite joins the values of each row, because the binding is slow to return many columns. */
async function readWorkoutTexts({ storage }) {
  const values = listColumns(workoutTable).map(({ name }) => `quote(${name})`);
  const sql = `SELECT concat_ws(',', ${values}) FROM workouts`;
  return (await storage.read((orm) => orm.values(sql))).flat();
}

it('runs or offers recovery with one bit flipped in each page of 1,000 workouts', async () => {
  const seedContext = await createTestContext();
  const workouts = createWorkoutHistory(new Date(DEFAULT_TIME), 1000, 1).reverse();
  await seedContext.storage.write(async (orm) => {
    await insertWorkouts(orm, workouts.slice(0, 500));
    await insertWorkouts(orm, workouts.slice(500));
  });
  const originalTexts = new Set(await readWorkoutTexts(seedContext));
  const countsByKind = {};

  for (const [pageIndex, kind] of listPageKinds(seedContext.directory).entries()) {
    const message = `${kind} page ${pageIndex + 1}`;
    const context = createRelaunchedContext(createTemporaryDirectory());
    cpSync(seedContext.directory, context.directory, { recursive: true });
    flipPageBit(getDatabasePath(context.directory), pageIndex + 1);

    const { error } = await loadSnapshot(context);
    expect(pageIndex === 0 ? ['unreadable'] : [undefined, 'corrupt'], message).toContain(error);
    const counts = (countsByKind[kind] ??= []);
    if (error === 'unreadable') {
      counts.push(0);
      continue;
    }
    const { workoutCount, isComplete } = await recoverData(context);
    expect((await loadSnapshot(context)).ok, message).toBe(true);
    const texts = await readWorkoutTexts(context);
    expect(
      texts.filter((text) => !originalTexts.has(text)),
      message,
    ).toEqual([]);
    expect(texts.length, message).toBe(workoutCount);
    if (workoutCount < 1000) expect(isComplete, message).toBe(false);
    counts.push(workoutCount);
    await closeStorage(context);
  }

  for (const [kind, counts] of Object.entries(countsByKind)) {
    console.log(
      `${counts.length} ${kind} pages: ${Math.min(...counts)} to ${Math.max(...counts)} workouts survive`,
    );
  }
  expect(Math.min(...countsByKind.index)).toBe(1000);
  expect(Math.min(...countsByKind.leaf)).toBeGreaterThanOrEqual(950);
  // Known limit: SQL reaches no workout without the first page, both leaves of `sqlite_schema` and
  // the root of `workouts`.
  expect(countsByKind).toEqual({
    index: expect.any(Array),
    leaf: expect.any(Array),
    schema: [0, 0, 0],
    interior: [0],
  });
}, 120_000);
