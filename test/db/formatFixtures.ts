import { copyFileSync, writeFileSync } from 'node:fs';

import { createTemporaryDirectory } from '../support/testContext';
import { getDatabasePath, getKeyPath } from '../support/testServices';

export const FIXTURE_KEY = '0123456789abcdef'.repeat(4);

/** Returns a temporary directory with the frozen database of `formatVersion` and its key. */
export function copyFormatFixture(formatVersion: number) {
  const directory = createTemporaryDirectory();
  const fixtureUrl = new URL(`../fixtures/format-version-${formatVersion}.db`, import.meta.url);
  copyFileSync(fixtureUrl, getDatabasePath(directory));
  writeFileSync(getKeyPath(directory), FIXTURE_KEY);
  return directory;
}
