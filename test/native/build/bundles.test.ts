import { readFileSync, rmSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { estimateBytecodeSize } from './bytecodeSize';
import { EXPO_TIMEOUT_MS, runExpo } from './expoCli';
import { createTemporaryDirectory, PROJECT_ROOT } from './projectCopy';

const BYTECODE_BUDGET_BYTES = 5_000_000;
const ASSET_BUDGET_BYTES = 700_000;

let outputDirectory;
let bundles;

function readBundle({ bundle, assets }) {
  const path = join(outputDirectory, bundle);
  return {
    path,
    code: readFileSync(path, 'utf8'),
    /** Relative to the project root, with a leading slash. */
    modulePaths: JSON.parse(readFileSync(`${path}.map`, 'utf8')).sources,
    assetPaths: assets.map((asset) => join(outputDirectory, asset.path)),
  };
}

beforeAll(async () => {
  outputDirectory = createTemporaryDirectory();
  await runExpo(
    ['export', '--no-bytecode', '--source-maps', '--output-dir', outputDirectory],
    PROJECT_ROOT,
  );
  const { fileMetadata } = JSON.parse(readFileSync(join(outputDirectory, 'metadata.json'), 'utf8'));
  bundles = { ios: readBundle(fileMetadata.ios), android: readBundle(fileMetadata.android) };
}, EXPO_TIMEOUT_MS);

afterAll(() => rmSync(outputDirectory, { recursive: true }));

describe.each([
  ['ios', /react-native-healthkit/, /react-native-health-connect/],
  ['android', /react-native-health-connect/, /react-native-healthkit/],
])('%s bundle', (platform, healthLibrary, otherHealthLibrary) => {
  const findModules = (pattern) =>
    bundles[platform].modulePaths.filter((path) => pattern.test(path));

  it('contains the production entry and nothing from dev/, test/ or e2e/', () => {
    expect(findModules(/^\/client\/index\.ts$/)).toHaveLength(1);
    expect(findModules(/^\/(dev|test|e2e)\//)).toEqual([]);
    expect(findModules(/node_modules\/(@signalapp|react-native-web|react-dom)\//)).toEqual([]);
  });

  it("contains only its own platform's health library", () => {
    expect(findModules(healthLibrary)).not.toEqual([]);
    expect(findModules(otherHealthLibrary)).toEqual([]);
  });

  it('contains local notifications without push registration or an update client', () => {
    expect(findModules(/expo-notifications.*scheduleNotificationAsync/)).toHaveLength(1);
    expect(findModules(/expo-notifications.*(PushToken|ServerRegistration)/)).toEqual([]);
    expect(findModules(/node_modules\/expo-updates\//)).toEqual([]);
  });

  it('contains no push or update endpoint', () => {
    const endpointPattern =
      /exp\.host\/--\/api|(u|api)\.expo\.dev|googleapis\.com|push\.apple\.com/g;
    expect(bundles[platform].code.match(endpointPattern)).toBeNull();
  });

  it("contains the icon subset and not the library's name table", () => {
    expect(findModules(/generated\/iconGlyphs/)).toHaveLength(1);
    expect(findModules(/@expo\/vector-icons/)).toEqual([]);
  });

  it("contains no client of Expo's development tools", () => {
    expect(findModules(/@expo\/devtools/)).toEqual([]);
  });

  it("contains Drizzle's SQLite tables and not its PostgreSQL tables", () => {
    expect(findModules(/drizzle-orm\/sqlite-core\/table/)).toHaveLength(1);
    expect(findModules(/drizzle-orm\/pg-core\/table/)).toEqual([]);
  });

  it('keeps its assets within the budget', () => {
    const sizes = bundles[platform].assetPaths.map((path) => statSync(path).size);
    expect(sizes.reduce((total, size) => total + size)).toBeLessThanOrEqual(ASSET_BUDGET_BYTES);
  });
});

it('keeps the Android bytecode within the budget', () => {
  expect(estimateBytecodeSize(bundles.android.path)).toBeLessThanOrEqual(BYTECODE_BUDGET_BYTES);
});
