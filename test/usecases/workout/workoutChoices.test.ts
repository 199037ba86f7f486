import { expect, it } from 'vitest';

import { formatQuestion } from '@/domain/workout/exclusionText';
import { loadWeekOverview } from '@/usecases/week/loadWeekOverview';
import { deleteWorkouts } from '@/usecases/workout/deleteWorkouts';
import { excludeRecord } from '@/usecases/workout/excludeRecord';
import { loadRecordQuestions } from '@/usecases/workout/loadRecordQuestions';
import { loadWorkoutDetail } from '@/usecases/workout/loadWorkoutDetail';
import { undoChanges } from '@/usecases/workout/undoChanges';
import { setCountChoice, setEnergyChoice } from '@/usecases/workout/workoutChoices';

import { createTestContext } from '../../support/testContext';
import { createRecord, importRecords } from '../import/importHelpers';

/** 3.5 MET-hours, and a duplicate of 2.8. */
const DUPLICATE_WALKS = [
  createRecord('long', { durationMin: 60 }),
  createRecord('short', { durationMin: 48, sourceId: 'example.phone' }),
];

const loadTotal = async (context) =>
  (await loadWeekOverview(context, '2027-01-04')).summary.totalMetH;

it('follows each choice between duplicates, also after a later import', async () => {
  const context = await createTestContext();
  const [long, short] = await importRecords(context, DUPLICATE_WALKS);
  expect(await loadWorkoutDetail(context, long.id)).toMatchObject({
    exclusion: null,
    duplicates: [short],
  });

  for (const [workout, choice, expectedTotal] of [
    [short, 'prefer', 2.8],
    [long, 'prefer', 3.5],
    [short, 'prefer', 2.8],
    [long, 'include', 6.3],
    [long, null, 2.8],
  ]) {
    await setCountChoice(context, workout.id, choice);
    await importRecords(context, DUPLICATE_WALKS);
    expect(await loadTotal(context)).toBeCloseTo(expectedTotal, 9);
  }
  await undoChanges(context, await setCountChoice(context, long.id, 'prefer'));
  expect(await loadTotal(context)).toBeCloseTo(2.8, 9);
});

it('keeps both counted when late energy gives the included import the higher rank', async () => {
  const context = await createTestContext();
  const [, short] = await importRecords(context, DUPLICATE_WALKS);
  await setCountChoice(context, short.id, 'include');
  await importRecords(context, [
    { ...DUPLICATE_WALKS[1], activeDurationMin: 50, totalEnergyBurned: 210 },
  ]);
  expect(await loadTotal(context)).toBeCloseTo(6.5, 9);
});

it('counts the duplicate of a deleted import, unless both are deleted', async () => {
  const context = await createTestContext();
  const [long, short] = await importRecords(context, DUPLICATE_WALKS);
  const changes = await deleteWorkouts(context, [long.id, short.id]);
  expect(await loadTotal(context)).toBe(0);
  await undoChanges(context, changes);
  expect(await loadTotal(context)).toBe(3.5);
  await deleteWorkouts(context, [long.id]);
  expect(await loadTotal(context)).toBeCloseTo(2.8, 9);
});

it('keeps the choice to use faulty calories after a later import', async () => {
  const context = await createTestContext();
  const records = [createRecord('walk', { totalEnergyBurned: 350 })];
  const [walk] = await importRecords(context, records);
  expect(await loadTotal(context)).toBe(1.75);
  await setEnergyChoice(context, walk.id, 'use');
  await importRecords(context, records);
  expect(await loadTotal(context)).toBe(5);
});

it('asks about long and skipped recordings until they are answered or 12 weeks old', async () => {
  const context = await createTestContext();
  await importRecords(context, [
    ...DUPLICATE_WALKS,
    createRecord('overnight', { endTime: '2027-01-06T07:00:00Z', durationMin: 420 }),
    createRecord('days', { endTime: '2027-01-05T07:00:00Z', durationMin: 5760 }),
  ]);
  const questions = await loadRecordQuestions(context);
  expect(questions.map(formatQuestion)).toEqual([
    'This recording lasted 7 hours and would add 24.5 MET-hours, so it may have been left running.',
    'This recording lasted 96 hours, so it may have been left running.',
  ]);

  for (const [index, question] of questions.entries()) {
    const changes = await excludeRecord(context, question);
    expect(await loadRecordQuestions(context)).toMatchObject([{ id: questions[1 - index].id }]);
    expect(await loadTotal(context)).toBe(3.5);
    await undoChanges(context, changes);
  }
  context.services.clock.currentTime = '2027-03-29T12:00:00Z';
  expect(await loadRecordQuestions(context)).toMatchObject([{ id: questions[0].id }]);
  context.services.clock.currentTime = '2027-04-02T12:00:00Z';
  expect(await loadRecordQuestions(context)).toEqual([]);
});
