// Usage: node <bundle> <directory> <scenarioName> <killStepCount>
// Runs a scenario, prints a JSON report, and sends itself SIGKILL after `killStepCount` steps.
import { readdirSync, readFileSync, writeSync } from 'node:fs';
import { join } from 'node:path';

import {
  appendNextMigration,
  createScenarioContext,
  getPlatformState,
  INITIAL_PLATFORM_STATE,
  OPERATIONS_BY_SCENARIO,
  setPlatformState,
} from './scenarios';

const [directory, scenarioName, killStepCount] = process.argv.slice(2);
const context = createScenarioContext(directory);
const { services } = context;
const steps: string[] = [];
const changingStepIndexes: number[] = [];
let previousState;
let acknowledgedCount = 0;
let lastResult;

function printReport() {
  const platformState = getPlatformState(services);
  writeSync(
    1,
    JSON.stringify({ steps, changingStepIndexes, acknowledgedCount, lastResult, platformState }),
  );
}

/** Returns everything that outlasts this process. */
function readDurableState() {
  const files = readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map(({ parentPath, name }) => [name, readFileSync(join(parentPath, name), 'base64')]);
  return JSON.stringify([files, acknowledgedCount, getPlatformState(services)]);
}

function completeStep(name: string) {
  if (killStepCount === '0') {
    const state = readDurableState();
    if (state !== previousState) changingStepIndexes.push(steps.length);
    previousState = state;
  }
  if (steps.push(name.slice(0, 60)) !== Number(killStepCount)) return;
  printReport();
  process.kill(process.pid, 'SIGKILL');
}

function instrumentMethods(service, ...methodNames: string[]) {
  for (const methodName of methodNames) {
    const method = service[methodName].bind(service);
    service[methodName] = (...args) => method(...args).finally(() => completeStep(methodName));
  }
}

function instrumentConnection(connection) {
  return {
    async executeScript(script: string) {
      for (const statement of script.split(';').filter((text) => text.trim())) {
        // A one-page cache writes uncommitted pages to the file, so that recovery needs the journal.
        if (statement.startsWith('BEGIN')) await connection.executeScript('PRAGMA cache_size = 1');
        await connection.executeScript(statement);
        completeStep(statement);
      }
    },
    executeQuery: (sql, parameters) =>
      connection.executeQuery(sql, parameters).finally(() => completeStep(sql)),
    close: () => connection.close().finally(() => completeStep('close')),
  };
}

async function runScenario() {
  for (const runOperation of OPERATIONS_BY_SCENARIO[scenarioName]) {
    lastResult = await runOperation(context);
    acknowledgedCount++;
    completeStep('acknowledgement');
  }
  printReport();
}

const { openDatabase, createDatabase } = services.databaseDriver;
services.databaseDriver.openDatabase = (...args) =>
  openDatabase(...args).then(instrumentConnection);
services.databaseDriver.createDatabase = (key, generation, initialize) =>
  createDatabase(key, generation, (connection) => initialize(instrumentConnection(connection)));
instrumentMethods(services.databaseDriver, 'createDatabase', 'openDatabase', 'deleteDatabase');
instrumentMethods(services.backupFiles, 'shareFile', 'deleteFiles');
instrumentMethods(services.keyStore, 'readKey', 'createKey', 'deleteKey');
instrumentMethods(services.healthSource, 'queryWorkouts', 'unsubscribeBackground');
instrumentMethods(services.notifier, 'sendNotification', 'dismissAll');
instrumentMethods(services.reportExporter, 'deletePdfs');
instrumentMethods(services.backgroundScheduler, 'unregisterTask');
setPlatformState(services, INITIAL_PLATFORM_STATE);
if (scenarioName === 'migration') appendNextMigration();
void runScenario();
