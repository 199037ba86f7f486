import { expect, it, vi } from 'vitest';

import { insertWorkouts } from '@/db/workoutRepository';
import { prefetchEditorData } from '@/usecases/workout/editorData';
import { createPrefetchedSetup, loadEditorSetup } from '@/usecases/workout/loadEditorSetup';
import { saveDraft } from '@/usecases/workout/workoutDrafts';

import { createSaveRequest } from './saveRequest';
import { createSampleWorkout } from '../../../dev/scenarios/sampleData';
import { createTestContext } from '../../support/testContext';
import { setSuiteTimeZone } from '../../support/timeZones';

const WORKOUT = { id: 'swim', start: '2027-01-06T09:00:00+00:00', activityType: 'swimming' };

setSuiteTimeZone('Europe/London');

function setCurrentTime({ services }, time) {
  vi.spyOn(services.clock, 'getCurrentTime').mockReturnValue(new Date(time));
}

async function createPrefetchedContext() {
  const context = await createTestContext({ workouts: [WORKOUT] });
  setCurrentTime(context, '2027-01-07T08:00:00Z');
  await prefetchEditorData(context);
  expect(createPrefetchedSetup(context, {})).not.toBeNull();
  return context;
}

it.each([{}, { prefill: { date: '2027-01-05' } }, { isAboveEditor: true }])(
  'gives the setup that a read gives hours later, for %j',
  async (request) => {
    const context = await createPrefetchedContext();
    await saveDraft(context, await createSaveRequest(context, { duration: '75' }));
    await prefetchEditorData(context);
    setCurrentTime(context, '2027-01-07T23:59:00Z');

    expect(createPrefetchedSetup(context, request)).toEqual({
      ...(await loadEditorSetup(context, request)),
      workoutId: expect.any(String),
    });
  },
);

it('gives each editor its own workoutId', async () => {
  const context = await createPrefetchedContext();
  expect(createPrefetchedSetup(context, {}).workoutId).not.toBe(
    createPrefetchedSetup(context, {}).workoutId,
  );
});

it('has no setup for an edit', async () => {
  expect(
    createPrefetchedSetup(await createPrefetchedContext(), { workoutId: WORKOUT.id }),
  ).toBeNull();
});

it('has no setup while a draft write is pending', async () => {
  const context = await createPrefetchedContext();
  const pendingWrite = saveDraft(context, await createSaveRequest(context, { duration: '75' }));
  expect(createPrefetchedSetup(context, {})).toBeNull();
  await pendingWrite;
});

it('ignores a prefetch that a write follows in the queue', async () => {
  const context = await createTestContext();
  const request = await createSaveRequest(context, { duration: '75' });
  await Promise.all([prefetchEditorData(context), saveDraft(context, request)]);
  expect(createPrefetchedSetup(context, {})).toBeNull();
});

it('includes a write that precedes the prefetch in the queue', async () => {
  const context = await createTestContext();
  const request = await createSaveRequest(context, { duration: '75' });
  await Promise.all([saveDraft(context, request), prefetchEditorData(context)]);
  expect(createPrefetchedSetup(context, {}).draftSelection.draft.form.duration).toBe('75');
});

it.each([
  ['midnight', (context) => setCurrentTime(context, '2027-01-08T00:00:00Z')],
  ['the deletion of all data', ({ storage }) => storage.destroy()],
  ['a change of file', ({ storage }) => storage.replaceDatabase(async () => undefined)],
  [
    'a commit through a database handle',
    async ({ storage }) =>
      (await storage.getDatabase()).write((orm) =>
        insertWorkouts(orm, [createSampleWorkout({ ...WORKOUT, id: 'second-swim' })]),
      ),
  ],
])('has no setup after %s', async (_, changeState) => {
  const context = await createPrefetchedContext();
  await changeState(context);
  expect(createPrefetchedSetup(context, {})).toBeNull();
});

it('records a failed prefetch, and has no setup', async () => {
  const context = await createTestContext();
  const error = new Error('Simulated read failure');
  vi.spyOn(context.storage, 'read').mockRejectedValueOnce(error);
  const recordEvent = vi.spyOn(context.services.diagnostics, 'recordEvent');

  await prefetchEditorData(context);

  expect(recordEvent).toHaveBeenCalledWith({ operation: 'prefetchEditorData', error });
  expect(createPrefetchedSetup(context, {})).toBeNull();
});
