// Usage: node <bundle> <directory> <scenarioName> [killStepNumber]
// Sends itself SIGKILL after step `killStepNumber`, or else prints the last result as JSON.
import { writeSync } from 'node:fs';

import { runScenario } from './runScenario';

const [directory, scenarioName, killStepNumber] = process.argv.slice(2);

void runScenario(directory, scenarioName, ({ stepNumber }) => {
  if (stepNumber === Number(killStepNumber)) process.kill(process.pid, 'SIGKILL');
}).then((result) => writeSync(1, JSON.stringify(result)));
