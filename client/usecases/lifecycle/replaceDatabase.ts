import type { DatabaseOperation } from '@/db/database';
import type { AppContext } from '@/usecases/appContext';

/** A running import holds the previous database, so it is cancelled instead of failing. */
export function replaceDatabase<T>(
  { storage, importQueue }: AppContext,
  populate: DatabaseOperation<T>,
): Promise<T> {
  importQueue.cancelImports();
  return storage.replaceDatabase(populate);
}

/** Returns the app to onboarding. The unreadable file and its key are kept. */
export function createEmptyDatabase(context: AppContext): Promise<void> {
  return replaceDatabase(context, async () => undefined);
}
