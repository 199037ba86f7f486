import { execFile } from 'node:child_process';
import { mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { env, execPath } from 'node:process';
import { promisify } from 'node:util';

export const PROJECT_ROOT = resolve(__dirname, '../../..');
export const EXPO_TIMEOUT_MS = 8 * 60_000;

export function createTemporaryDirectory() {
  return mkdtempSync(join(tmpdir(), 'briskweek-'));
}

export async function runExpo(args: string[], workingDirectory = PROJECT_ROOT) {
  // Jest's variables would select the test configuration of Babel and of the worklets plugin.
  const { NODE_ENV, JEST_WORKER_ID, ...environment } = env;
  await promisify(execFile)(execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: workingDirectory,
    env: { ...environment, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    timeout: EXPO_TIMEOUT_MS,
  });
}
