import { randomBytes, randomUUID } from 'node:crypto';
import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { createDiagnostics } from '@/services/diagnostics/createDiagnostics';
import { formatGenerationName } from '@/services/generationName';

import { createMemoryDiagnosticsPlatform } from './memoryDiagnosticsPlatform';
import { createSqlCipherFileDriver } from './sqlCipherFileDriver';
import { createTestBackupFiles } from './testBackupFiles';
import { FakeHealthSource } from '../../dev/fakes/FakeHealthSource';

/** A Thursday. */
export const DEFAULT_TIME = '2027-01-07T12:00:00Z';

export const getDatabasePath = (directory: string, generation = 0) =>
  join(directory, `${formatGenerationName('briskweek', generation)}.db`);
export const getKeyPath = (directory: string, generation = 0) =>
  join(directory, formatGenerationName('key', generation));

function createFileKeyStore(directory: string) {
  const launchCountPath = join(directory, 'key-failure-count');
  const readOptionalFile = (path: string) => (existsSync(path) ? readFileSync(path, 'utf8') : null);
  return {
    readKey: async (generation) => readOptionalFile(getKeyPath(directory, generation)),
    async createKey(generation) {
      const key = randomBytes(32).toString('hex');
      writeFileSync(getKeyPath(directory, generation), key);
      return key;
    },
    deleteKey: async (generation) => rmSync(getKeyPath(directory, generation), { force: true }),
    readFailedLaunchCount: async () => Number(readOptionalFile(launchCountPath)),
    writeFailedLaunchCount: async (count) => writeFileSync(launchCountPath, String(count)),
  };
}

/** Returns the services that use cases call. The database and its key are files in `directory`. */
export function createTestServices(directory: string, currentTime = DEFAULT_TIME) {
  const clock = { currentTime, getCurrentTime: () => new Date(clock.currentTime) };
  const notifier = {
    access: 'granted',
    notifications: [],
    getAccess: async () => notifier.access,
    requestAccess: async () => notifier.access,
    sendNotification: async (notification) => void notifier.notifications.push(notification),
    dismissAll: async () => void (notifier.notifications = []),
  };
  const backgroundScheduler = {
    isRegistered: false,
    runTask: undefined,
    defineTask: (runTask) => void (backgroundScheduler.runTask = runTask),
    registerTask: async () => void (backgroundScheduler.isRegistered = true),
    unregisterTask: async () => void (backgroundScheduler.isRegistered = false),
  };
  const reportExporter = {
    htmlByUri: new Map(),
    sharedUris: [],
    async createPdf(html, fileName) {
      reportExporter.htmlByUri.set(fileName, html);
      return fileName;
    },
    sharePdf: async (uri) => void reportExporter.sharedUris.push(uri),
    deletePdfs: async () => reportExporter.htmlByUri.clear(),
  };
  return {
    systemSettings: { getLocale: () => 'en-GB' },
    clock,
    diagnostics: createDiagnostics(clock, createMemoryDiagnosticsPlatform()),
    notifier,
    backgroundScheduler,
    reportExporter,
    backupFiles: createTestBackupFiles(directory),
    healthSource: new FakeHealthSource(),
    keyStore: createFileKeyStore(directory),
    databaseDriver: createSqlCipherFileDriver(getDatabasePath(directory)),
    idGenerator: { createId: () => randomUUID() },
  };
}
