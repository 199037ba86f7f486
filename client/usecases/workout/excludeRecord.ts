import type { Orm } from '@/db/database';
import { setNoticeDismissed } from '@/db/importNoticeRepository';
import { findWorkout } from '@/db/workoutRepository';
import type { RecordReference } from '@/domain/workout/recordQuestion';
import type { AppContext } from '@/usecases/appContext';

import { writeUserEdit, type UndoableChange } from './writeUserEdit';

/** Answers the question about a record by leaving it out of every figure. */
export async function writeRecordExclusion(
  orm: Orm,
  { kind, id }: RecordReference,
  now: Date,
): Promise<UndoableChange[]> {
  if (kind === 'notice') {
    await setNoticeDismissed(orm, id, true);
    return [{ dismissedNoticeId: id }];
  }
  const workout = await findWorkout(orm, id);
  return workout ? [await writeUserEdit(orm, workout, { countChoice: 'exclude' }, now)] : [];
}

export function excludeRecord(
  { services, storage }: AppContext,
  reference: RecordReference,
): Promise<UndoableChange[]> {
  return storage.write((orm) =>
    writeRecordExclusion(orm, reference, services.clock.getCurrentTime()),
  );
}
