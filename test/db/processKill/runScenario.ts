import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import {
  createScenarioContext,
  getPlatformState,
  INITIAL_PLATFORM_STATE,
  OPERATIONS_BY_SCENARIO,
  setPlatformState,
} from './scenarios';

const STEP_METHODS_BY_SERVICE = {
  databaseDriver: ['createDatabase', 'openDatabase', 'deleteDatabase'],
  backupFiles: ['deleteFiles'],
  keyStore: ['readKey', 'createKey', 'deleteKey'],
  healthSource: ['queryWorkouts', 'unsubscribeBackground'],
  notifier: ['sendNotification', 'dismissAll'],
  reportExporter: ['deletePdfs'],
  backgroundScheduler: ['unregisterTask'],
};

/**
 * A one-page cache writes uncommitted pages to the file, so that the next launch needs the journal.
 * `synchronous` has its value on a phone, because it determines when a journal becomes hot.
 */
const TRANSACTION_PRAGMAS = 'PRAGMA cache_size = 1; PRAGMA synchronous = FULL;';

/** Returns a hash of the names and contents of the files below `directory`. */
export function hashFiles(directory: string) {
  const hash = createHash('sha1');
  for (const entry of readdirSync(directory, { recursive: true, withFileTypes: true })) {
    if (!entry.isFile()) continue;
    hash.update(entry.name).update(readFileSync(join(entry.parentPath, entry.name)));
  }
  return hash.digest('hex');
}

function instrumentServices(services, onStep: (name: string) => void) {
  const instrumentConnection = (connection) => ({
    async executeScript(script: string) {
      for (const statement of script.split(';').filter((text) => text.trim())) {
        const pragmas = statement.startsWith('BEGIN') ? TRANSACTION_PRAGMAS : '';
        await connection.executeScript(pragmas + statement);
        onStep(statement);
      }
    },
    executeQuery: (sql, parameters) =>
      connection.executeQuery(sql, parameters).finally(() => onStep(sql)),
    close: () => connection.close().finally(() => onStep('close')),
  });

  const { openDatabase, createDatabase } = services.databaseDriver;
  services.databaseDriver.openDatabase = (...args) =>
    openDatabase(...args).then(instrumentConnection);
  services.databaseDriver.createDatabase = (key, generation, initialize) =>
    createDatabase(key, generation, (connection) => initialize(instrumentConnection(connection)));
  for (const [serviceName, methodNames] of Object.entries(STEP_METHODS_BY_SERVICE)) {
    const service = services[serviceName];
    for (const methodName of methodNames) {
      const method = service[methodName].bind(service);
      service[methodName] = (...args) => method(...args).finally(() => onStep(methodName));
    }
  }
}

/**
 * Runs a scenario on the files in `directory`, and returns the result of its last operation. Calls
 * `onStep` after each SQL statement, service call and operation.
 */
export async function runScenario(directory: string, scenarioName: string, onStep) {
  const context = createScenarioContext(directory);
  const { services } = context;
  let stepCount = 0;
  let acknowledgedCount = 0;
  let lastResult;

  function completeStep(name: string) {
    const platformState = structuredClone(getPlatformState(services));
    onStep({ stepNumber: ++stepCount, name: name.slice(0, 60), acknowledgedCount, platformState });
  }

  instrumentServices(services, completeStep);
  setPlatformState(services, INITIAL_PLATFORM_STATE);
  for (const runOperation of OPERATIONS_BY_SCENARIO[scenarioName]) {
    lastResult = await runOperation(context);
    acknowledgedCount++;
    completeStep('acknowledgement');
  }
  return lastResult;
}
