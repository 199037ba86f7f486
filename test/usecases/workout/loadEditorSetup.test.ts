import { describe, expect, it, vi } from 'vitest';

import { listDrafts, upsertDraft } from '@/db/draftRepository';
import { upsertWorkout } from '@/db/workoutRepository';
import { loadEditorSetup } from '@/usecases/workout/loadEditorSetup';
import { saveWorkout } from '@/usecases/workout/saveWorkout';
import {
  discardDraft,
  restoreDraft,
  saveClosedEntry,
  saveDraft,
} from '@/usecases/workout/workoutDrafts';

import { createSaveRequest, failInsertsOnDate } from './saveRequest';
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

  it('does not suggest the duration of a recording that was left running', async () => {
    const workouts = [
      createWorkout('2027-01-05', 'walking', { source: 'health', durationMin: 420 }),
    ];
    const { initialForm } = await loadEditorSetup(await createTestContext({ workouts }), {});
    expect(initialForm.duration).toBe('30');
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
    expect((await saveWorkout(context, request)).plan.workout).toMatchObject({
      ...prefill,
      durationMin: 120,
    });
  });
});

describe('drafts', () => {
  const FIRST_DRAFT_ID = Date.parse(DEFAULT_TIME) + 1;
  const loadSelection = async (context, request = {}) =>
    (await loadEditorSetup(context, request)).draftSelection;

  it('restores invalid text until midnight, then only on request', async () => {
    const context = await createTestContext({ currentTime: '2027-01-07T23:59:00Z' });
    await saveDraft(context, {
      ...(await createSaveRequest(context, { duration: '1.30' })),
      draftId: 1,
    });
    const draft = { id: 1, form: { duration: '1.30', enteredAt: '2027-01-07T23:59:00+00:00' } };
    expect(await loadSelection(context)).toMatchObject({ draftId: 1, draft });

    context.services.clock.currentTime = '2027-01-08T00:00:00Z';
    expect(await loadSelection(context)).toMatchObject({
      draftId: Date.parse('2027-01-08') + 1,
      draft,
    });
    expect(await loadSelection(context, { draftId: 1 })).toMatchObject({ draftId: 1, draft });
  });

  async function saveStoredDraft(context) {
    const { draft } = await loadSelection(context);
    const request = await createSaveRequest(context, draft.form, { draftId: draft.id });
    return (await saveWorkout(context, request)).plan.workout;
  }

  it('keeps its day and time after travel', async () => {
    const context = await createTestContext({ currentTime: '2027-01-04T04:00:00Z' });
    vi.stubEnv('TZ', 'America/Los_Angeles');
    await saveDraft(context, await createSaveRequest(context, { duration: '45' }));
    vi.stubEnv('TZ', 'Europe/London');
    context.services.clock.currentTime = DEFAULT_TIME;
    expect((await saveStoredDraft(context)).start).toBe('2027-01-03T19:15:00-08:00');
  });

  it('saves a draft of format version 1 at the time of its last change', async () => {
    const context = await createTestContext();
    const form = {
      activityType: 'cycling',
      duration: '1h',
      isDurationSet: true,
      date: null,
      start: null,
      energy: '350',
      energyKind: 'active',
      avgHr: '',
      peakHr: '',
      metOverride: '',
    };
    await context.storage.write((orm) =>
      upsertDraft(orm, { id: 1, form, savedAt: '2027-01-03T20:00:00.000Z' }),
    );
    expect(await saveStoredDraft(context)).toMatchObject({
      start: '2027-01-03T19:00:00+00:00',
      metHours: 6,
    });
  });

  it('leaves the draft of an open editor to that editor', async () => {
    const context = await createTestContext();
    await saveDraft(context, await createSaveRequest(context, { duration: '45' }));
    expect(await loadSelection(context, { isAboveEditor: true })).toEqual({
      draftId: FIRST_DRAFT_ID + 1,
      draft: null,
    });
  });

  it('reopens a discarded entry above an editor that has taken its draft id', async () => {
    const context = await createTestContext();
    const discardedRequest = await createSaveRequest(context, { duration: '20' });
    await saveDraft(context, await createSaveRequest(context, { duration: '45' }));
    const draftId = await saveClosedEntry(context, discardedRequest);
    expect(await loadSelection(context, { draftId, isAboveEditor: true })).toMatchObject({
      draftId,
      draft: { id: draftId, form: { duration: '20' } },
    });
    expect(await context.storage.read(listDrafts)).toHaveLength(2);
  });

  it('keeps a draft that is restored while a later editor is open', async () => {
    const context = await createTestContext();
    await saveDraft(context, await createSaveRequest(context, { duration: '20' }));
    const { draft } = await loadSelection(context);
    await discardDraft(context, draft.id);
    context.services.clock.currentTime = '2027-01-07T12:00:05Z';
    const laterRequest = await createSaveRequest(context, { duration: '45' });
    await restoreDraft(context, draft);
    await saveDraft(context, laterRequest);
    expect(await context.storage.read(listDrafts)).toMatchObject([
      { form: { duration: '45' } },
      { form: { duration: '20' } },
    ]);
  });

  it('keeps the replaced record', async () => {
    const context = await createTestContext();
    const prefill = { replacedRecord: { kind: 'notice', id: 'record' } };
    await saveDraft(context, await createSaveRequest(context, { duration: '45' }, { prefill }));
    expect((await loadSelection(context)).draft.form).toMatchObject(prefill);
  });

  it('restores the changes of an edit only for its workout, on top of later values', async () => {
    const context = await createTestContext({
      workouts: [createWorkout('2027-01-05', 'walking', { id: 'walk' })],
    });
    const request = await createSaveRequest(context, { duration: '45' }, { workoutId: 'walk' });
    await saveDraft(context, request);
    await context.storage.write((orm) =>
      upsertWorkout(orm, { ...request.originalWorkout, avgHr: 99 }),
    );

    expect((await loadSelection(context, { workoutId: 'walk' })).draft.form).toMatchObject({
      duration: '45',
      avgHr: '99',
    });
    expect(await loadSelection(context)).toEqual({ draftId: FIRST_DRAFT_ID + 1, draft: null });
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
    await failInsertsOnDate(context, '2027-01-07');
    await expect(saveWorkout(context, request)).rejects.toThrow('disk full');
    expect(await context.storage.read(listDrafts)).toMatchObject([{ form: { duration: '45' } }]);
  });

  it.each([{ activityType: 'removed_key' }, { duration: 45 }, { date: 'Monday' }])(
    'opens normally beside the unreadable draft %o',
    async (changes) => {
      const context = await createTestContext();
      const { form } = await createSaveRequest(context, changes);
      await context.storage.write((orm) =>
        upsertDraft(orm, { id: 1, form, savedAt: DEFAULT_TIME }),
      );
      expect(await loadSelection(context)).toEqual({ draftId: FIRST_DRAFT_ID, draft: null });
    },
  );
});
