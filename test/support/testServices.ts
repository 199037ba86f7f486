import { randomBytes, randomUUID } from 'node:crypto';
import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { createDiagnostics } from '@/services/diagnostics/createDiagnostics';

import { createSqlCipherFileDriver } from './sqlCipherFileDriver';
import { FakeHealthSource } from '../../dev/fakes/FakeHealthSource';

/** A Thursday. */
export const DEFAULT_TIME = '2027-01-07T12:00:00Z';

export const getDatabasePath = (directory: string) => join(directory, 'briskweek.db');
export const getKeyPath = (directory: string) => join(directory, 'key');

function createFileKeyStore(path: string) {
  return {
    readKey: async () => (existsSync(path) ? readFileSync(path, 'utf8') : null),
    async createKey() {
      const key = randomBytes(32).toString('hex');
      writeFileSync(path, key);
      return key;
    },
    deleteKey: async () => rmSync(path, { force: true }),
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
    clock,
    diagnostics: createDiagnostics(clock),
    notifier,
    backgroundScheduler,
    reportExporter,
    healthSource: new FakeHealthSource(),
    keyStore: createFileKeyStore(getKeyPath(directory)),
    databaseDriver: createSqlCipherFileDriver(getDatabasePath(directory)),
    idGenerator: { createId: () => randomUUID() },
  };
}
