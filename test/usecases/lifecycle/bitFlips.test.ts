import { cpSync } from 'node:fs';
import { expect, it } from 'vitest';

import { insertWorkouts } from '@/db/workoutRepository';
import { loadSnapshot } from '@/usecases/lifecycle/loadSnapshot';
import { recoverData } from '@/usecases/lifecycle/recoverData';

import { listPageKinds } from './pageKinds';
import { createWorkoutHistory } from '../../../dev/scenarios/sampleData';
import { flipPageBit } from '../../db/pages';
import { closeStorage, createRelaunchedContext } from '../../db/storageFiles';
import { createTemporaryDirectory, createTestContext } from '../../support/testContext';
import { DEFAULT_TIME, getDatabasePath } from '../../support/testServices';

async function readWorkoutTexts({ storage }) {
  return (await storage.read((orm) => orm.values('SELECT * FROM workouts'))).map(String);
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
    if (error === 'unreadable') continue;
    const { workoutCount, isComplete } = await recoverData(context);
    expect((await loadSnapshot(context)).ok, message).toBe(true);
    const texts = await readWorkoutTexts(context);
    expect(
      texts.filter((text) => !originalTexts.has(text)),
      message,
    ).toEqual([]);
    expect(texts.length, message).toBe(workoutCount);
    if (workoutCount < 1000) expect(isComplete, message).toBe(false);
    (countsByKind[kind] ??= []).push(workoutCount);
    await closeStorage(context);
  }

  for (const [kind, counts] of Object.entries(countsByKind)) {
    console.log(
      `${counts.length} ${kind} pages: ${Math.min(...counts)} to ${Math.max(...counts)} workouts survive`,
    );
  }
  expect(Math.min(...countsByKind.index)).toBe(1000);
  expect(Math.min(...countsByKind.leaf)).toBeGreaterThanOrEqual(950);
}, 240_000);
