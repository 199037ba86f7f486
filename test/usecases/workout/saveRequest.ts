import { loadEditorSetup } from '@/usecases/workout/loadEditorSetup';

/** Opens an editor with `routeParams` and returns its request after `formChanges`. */
export async function createSaveRequest(context, formChanges, routeParams = {}) {
  const { workoutId, originalWorkout, initialForm, draftSelection } = await loadEditorSetup(
    context,
    routeParams,
  );
  const form = { ...initialForm, ...formChanges };
  return { workoutId, originalWorkout, form, draftId: draftSelection.draftId };
}

/** Makes each insert of a workout on `date` fail. Returns the function that removes the fault. */
export async function failInsertsOnDate({ storage }, date) {
  const runStatement = (statement) => storage.write(async (orm) => orm.run(statement));
  await runStatement(
    `CREATE TRIGGER fail_insert BEFORE INSERT ON workouts WHEN NEW.localDate = '${date}' BEGIN SELECT RAISE(FAIL, 'disk full'); END`,
  );
  return () => runStatement('DROP TRIGGER fail_insert');
}
