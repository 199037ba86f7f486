import { cpSync, mkdtempSync, realpathSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

export const PROJECT_ROOT = resolve(__dirname, '../../..');

export function createTemporaryDirectory() {
  return realpathSync(mkdtempSync(join(tmpdir(), 'briskweek-')));
}

/** Copies `paths` to a temporary directory that links to the project's node_modules. */
export function copyProject(paths: string[]) {
  const directory = createTemporaryDirectory();
  for (const path of paths) {
    cpSync(join(PROJECT_ROOT, path), join(directory, path), { recursive: true });
  }
  symlinkSync(join(PROJECT_ROOT, 'node_modules'), join(directory, 'node_modules'), 'junction');
  return directory;
}
