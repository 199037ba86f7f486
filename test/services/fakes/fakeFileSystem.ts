// The part of expo-file-system that the adapters use, on a real temporary directory.
import { existsSync, mkdtempSync, renameSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

class Entry {
  path: string;

  constructor(base: string | Entry, ...segments: string[]) {
    this.path = join(typeof base === 'string' ? fileURLToPath(base) : base.path, ...segments);
  }

  get uri() {
    return pathToFileURL(this.path).href;
  }

  get exists() {
    return existsSync(this.path);
  }

  /** Throws if the entry does not exist, as the library does. */
  delete() {
    rmSync(this.path, { recursive: true });
  }
}

export class Directory extends Entry {}

export class File extends Entry {
  async move(destination: File, { overwrite = false } = {}) {
    if (destination.exists && !overwrite) throw new Error('destination already exists');
    renameSync(this.path, destination.path);
    this.path = destination.path;
  }
}

export const Paths = {} as { document: Directory; cache: Directory };

/** Points `Paths` at a new empty directory. Returns the function that deletes it. */
export function createAppSandbox() {
  const root = new Directory(pathToFileURL(mkdtempSync(join(tmpdir(), 'briskweek-'))).href);
  Paths.document = new Directory(root, 'documents');
  Paths.cache = new Directory(root, 'cache');
  return () => root.delete();
}
