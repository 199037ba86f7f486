import { hasNotice } from '@/db/importNoticeRepository';
import { hasImportedWorkout } from '@/db/workoutRepository';
import type { AppContext } from '@/usecases/appContext';

/** True while a store that reports a denial as an empty result has delivered no record. */
export async function isHealthAccessUnconfirmed({
  services,
  storage,
}: AppContext): Promise<boolean> {
  if (services.healthSource.reportsDenial) return false;
  return storage.read(async (orm) => !(await hasImportedWorkout(orm)) && !(await hasNotice(orm)));
}
