import { execFile } from 'node:child_process';
import { env, execPath } from 'node:process';
import { promisify } from 'node:util';

export const EXPO_TIMEOUT_MS = 8 * 60_000;

export async function runExpo(args: string[], workingDirectory: string) {
  // Jest's variables would select the test configuration of Babel and of the worklets plugin.
  const { NODE_ENV, JEST_WORKER_ID, ...environment } = env;
  await promisify(execFile)(execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: workingDirectory,
    env: { ...environment, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    timeout: EXPO_TIMEOUT_MS,
  });
}
