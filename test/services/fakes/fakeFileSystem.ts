// The part of expo-file-system that the adapters use, on a real temporary directory.
import {
  copyFileSync,
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

class Entry {
  path: string;

  constructor(base: string | Entry, ...segments: string[]) {
    this.path = join(typeof base === 'string' ? fileURLToPath(base) : base.path, ...segments);
  }

  get uri() {
    return pathToFileURL(this.path).href;
  }

  get name() {
    return basename(this.path);
  }

  get exists() {
    return existsSync(this.path);
  }

  /** Throws if the entry does not exist, as the library does. */
  delete() {
    rmSync(this.path, { recursive: true });
  }
}

export class Directory extends Entry {
  create({ idempotent = false } = {}) {
    mkdirSync(this.path, { recursive: idempotent });
  }

  list() {
    return readdirSync(this.path).map((name) => new File(this, name));
  }
}

function checkDestination(destination: File, overwrite = false) {
  if (destination.exists && !overwrite) throw new Error(`${destination.name} already exists`);
}

export class File extends Entry {
  /** The result of the next `pickFileAsync`. Null cancels the picker. */
  static pickedFile: File | null = null;

  static async pickFileAsync() {
    return { canceled: File.pickedFile === null, result: File.pickedFile };
  }

  get size() {
    return this.exists ? statSync(this.path).size : 0;
  }

  textSync() {
    return readFileSync(this.path, 'utf8');
  }

  async text() {
    return this.textSync();
  }

  write(content: string, { append = false } = {}) {
    writeFileSync(this.path, content, { flag: append ? 'a' : 'w' });
  }

  async copy(destination: File, { overwrite } = {}) {
    checkDestination(destination, overwrite);
    copyFileSync(this.path, destination.path);
  }

  moveSync(destination: File, { overwrite } = {}) {
    checkDestination(destination, overwrite);
    renameSync(this.path, destination.path);
    this.path = destination.path;
  }

  async move(destination: File, options) {
    this.moveSync(destination, options);
  }

  rename(name: string) {
    this.moveSync(new File(this, '..', name));
  }
}

export const Paths = {} as { document: Directory; cache: Directory };

/** Points `Paths` at new empty directories. Returns the function that deletes them. */
export function createAppSandbox() {
  const root = new Directory(pathToFileURL(mkdtempSync(join(tmpdir(), 'briskweek-'))).href);
  Paths.document = new Directory(root, 'documents');
  Paths.cache = new Directory(root, 'cache');
  Paths.document.create();
  Paths.cache.create();
  File.pickedFile = null;
  return () => root.delete();
}
