import { describe, expect, it } from 'vitest';

import { listDrafts, upsertDraft } from '@/db/draftRepository';
import { loadEditorSetup } from '@/usecases/workout/loadEditorSetup';
import { saveWorkout } from '@/usecases/workout/saveWorkout';
import { saveDraft } from '@/usecases/workout/workoutDrafts';

import { createSaveRequest } from './saveRequest';
import { createTestContext } from '../../support/testContext';
import { DEFAULT_TIME } from '../../support/testServices';
import { setSuiteTimeZone } from '../../support/timeZones';

const createWorkout = (date, activityType, fields = {}) => ({
  start: `${date}T09:00:00+00:00`,
  activityType,
  ...fields,
});

setSuiteTimeZone('Europe/London');

describe('suggestions', () => {
  it('starts with a 30-minute walk and four default activities', async () => {
    const { initialForm, suggestions } = await loadEditorSetup(await createTestContext(), {});
    expect(initialForm).toMatchObject({ activityType: 'walking', duration: '30' });
    expect(suggestions.frequentKeys).toEqual(['walking', 'brisk_walk', 'cycling', 'yoga']);
  });

  it('ranks the visible workouts of the last eight weeks', async () => {
    const workouts = [
      createWorkout('2026-11-12', 'golf'),
      createWorkout('2026-11-13', 'tennis'),
      createWorkout('2026-12-01', 'swimming', { durationMin: 20 }),
      createWorkout('2026-12-02', 'swimming', { source: 'health', durationMin: 26.6 }),
      createWorkout('2026-12-03', 'rowing', { source: 'health', hidden: true }),
      createWorkout('2027-01-05', 'yoga'),
    ];
    const { suggestions } = await loadEditorSetup(await createTestContext({ workouts }), {});
    expect(suggestions.frequentKeys).toEqual(['swimming', 'yoga', 'tennis', 'walking']);
    expect(suggestions.lastDurationByKey.swimming).toBe(27);
  });

  it('repeats only the activity and duration of the last manual workout, however old', async () => {
    const workouts = [
      createWorkout('2026-01-05', 'golf', {
        durationMin: 95,
        energyKcal: 400,
        avgHr: 99,
        metOverride: 4,
      }),
      createWorkout('2027-01-06', 'running', { source: 'health' }),
    ];
    const { initialForm } = await loadEditorSetup(await createTestContext({ workouts }), {});
    expect(initialForm).toMatchObject({
      activityType: 'golf',
      duration: '95',
      energy: '',
      avgHr: '',
      metOverride: '',
      start: null,
    });
  });

  it('keeps a prefilled start exactly', async () => {
    const context = await createTestContext();
    const prefill = { activityType: 'hiking', start: '2027-01-02T08:15:42+02:00' };
    const request = await createSaveRequest(context, { duration: '2h' }, { prefill });
    expect((await saveWorkout(context, request)).workout).toMatchObject({
      ...prefill,
      durationMin: 120,
    });
  });
});

describe('drafts', () => {
  it('restores invalid text until midnight, then only offers it', async () => {
    const context = await createTestContext({ currentTime: '2027-01-07T23:59:00Z' });
    await saveDraft(context, await createSaveRequest(context, { duration: '1.30' }));
    const form = { duration: '1.30', date: '2027-01-07' };
    expect((await loadEditorSetup(context, {})).draftSelection).toMatchObject({
      restoredForm: form,
      offeredDraft: null,
    });

    context.services.clock.currentTime = '2027-01-08T00:00:00Z';
    expect((await loadEditorSetup(context, {})).draftSelection).toMatchObject({
      restoredForm: null,
      offeredDraft: { form },
    });
  });

  it('ignores a draft write that is queued behind the save', async () => {
    const context = await createTestContext();
    const request = await createSaveRequest(context, { duration: '45' });
    await Promise.all([
      saveDraft(context, request),
      saveWorkout(context, request),
      saveDraft(context, request),
    ]);
    expect(await context.storage.read(listDrafts)).toEqual([]);
  });

  it('keeps the draft when the save rolls back', async () => {
    const context = await createTestContext();
    const request = await createSaveRequest(context, { duration: '45' });
    await saveDraft(context, request);
    await context.storage.write(async (orm) =>
      orm.run(
        "CREATE TRIGGER fail_insert BEFORE INSERT ON workouts BEGIN SELECT RAISE(ABORT, 'disk full'); END",
      ),
    );
    await expect(saveWorkout(context, request)).rejects.toThrow('disk full');
    expect(await context.storage.read(listDrafts)).toMatchObject([{ form: request.form }]);
  });

  it.each([{ activityType: 'removed_key' }, { duration: 45 }, { date: 'Monday' }])(
    'opens normally beside the unreadable draft %o',
    async (changes) => {
      const context = await createTestContext();
      const { form } = await createSaveRequest(context, changes);
      await context.storage.write((orm) =>
        upsertDraft(orm, { id: 1, form, savedAt: DEFAULT_TIME }),
      );
      expect((await loadEditorSetup(context, {})).draftSelection).toEqual({
        draftId: 2,
        restoredForm: null,
        offeredDraft: null,
      });
    },
  );
});
