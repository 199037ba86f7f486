import { existsSync, readFileSync } from 'node:fs';

import { getAppContext } from '@/usecases/appContext';

import { createTestServices, getDatabasePath, getKeyPath } from '../support/testServices';

export const closeStorage = async ({ storage }) => (await storage.getDatabase()).close();

/** Returns the context of a new process on the files in `directory`. */
export function createRelaunchedContext(directory: string) {
  return Object.assign(getAppContext(createTestServices(directory)), { directory });
}

/** Returns the content of the first database file and of its key, or false for an absent file. */
export function readStoredFiles(directory: string) {
  return [getDatabasePath(directory), getKeyPath(directory)].map(
    (path) => existsSync(path) && readFileSync(path, 'hex'),
  );
}
