import { spawnSync } from 'node:child_process';
import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { execPath } from 'node:process';

import { copyProject } from './projectCopy';

const BOUNDARY_RULE = 'import/no-restricted-paths';

/** The modules that the cases import: the boundary rule ignores an unresolved import. */
const MODULE_PATHS = [
  ...['dev', 'test', 'e2e'].map((directory) => `${directory}/sample.ts`),
  ...[
    'domain',
    'db',
    'usecases',
    'store',
    'hooks',
    'navigation',
    'screens',
    'components/week',
    'components/ui',
  ].map((layer) => `client/${layer}/sample.ts`),
  'client/navigation/routes.ts',
  'client/services/notifier/adapter.ts',
  'client/services/notifier/types.ts',
  'client/services/health/healthKit/adapter.ts',
];

const createImport = (specifier) => `import * as sample from '${specifier}'; export { sample };`;

/** Each case is [directory in client/, source, id of the expected rule or null if allowed]. */
const CASES = [
  ['screens', "fetch('/');", 'no-restricted-globals'],
  ['services/notifier', "fetch('/');", 'no-restricted-globals'],
  ['usecases', 'export const request = new XMLHttpRequest();', 'no-restricted-globals'],
  ['store', "export const socket = new WebSocket('/');", 'no-restricted-globals'],
  ['screens', "globalThis.fetch('/');", 'no-restricted-properties'],
  ['usecases', 'console.log(1);', 'no-console'],
  ['services/notifier', 'console.error(1);', 'no-console'],
  ['db', 'globalThis.database.withExclusiveTransactionAsync();', 'no-restricted-properties'],
  ['db', createImport('@signalapp/sqlcipher'), 'no-restricted-syntax'],
  ['domain', "import 'react';", 'no-restricted-imports'],
  ['usecases', "import 'react-native';", 'no-restricted-imports'],
  ['screens', "import 'expo-notifications';", 'no-restricted-imports'],
  ['screens', createImport('../../dev/sample'), BOUNDARY_RULE],
  ['store', createImport('../../test/sample'), BOUNDARY_RULE],
  ['store', createImport('../../e2e/sample'), BOUNDARY_RULE],
  ['domain', createImport('@/db/sample'), BOUNDARY_RULE],
  ['db', createImport('@/usecases/sample'), BOUNDARY_RULE],
  ['usecases', createImport('@/store/sample'), BOUNDARY_RULE],
  ['store', createImport('@/screens/sample'), BOUNDARY_RULE],
  ['screens', createImport('@/db/sample'), BOUNDARY_RULE],
  ['components/ui', createImport('@/components/week/sample'), BOUNDARY_RULE],
  ['usecases', createImport('@/services/notifier/adapter'), BOUNDARY_RULE],
  ['screens', createImport('@/services/health/healthKit/adapter'), BOUNDARY_RULE],
  ['hooks', createImport('@/components/ui/sample'), BOUNDARY_RULE],
  ['services/notifier', createImport('@/components/ui/sample'), BOUNDARY_RULE],
  ['services/notifier', createImport('@/hooks/sample'), BOUNDARY_RULE],
  ['constants', createImport('@/hooks/sample'), BOUNDARY_RULE],
  ['components/week', createImport('@/navigation/sample'), BOUNDARY_RULE],
  ['components/week', createImport('@/navigation/routes'), null],
  ['usecases', createImport('@/services/notifier/types'), null],
  ['usecases', createImport('@/db/sample'), null],
  ['screens', createImport('@/store/sample'), null],
  ['screens', createImport('@/domain/sample'), null],
  ['components/week', createImport('@/components/ui/sample'), null],
].map(([directory, source, ruleId], index) => ({
  path: `client/${directory}/case${index}.ts`,
  directory,
  source,
  ruleId,
}));

let projectDirectory;
let results;

function writeSource(path, source) {
  mkdirSync(dirname(join(projectDirectory, path)), { recursive: true });
  writeFileSync(join(projectDirectory, path), source);
}

function getRuleIds(path) {
  const { messages } = results.find(({ filePath }) => filePath === join(projectDirectory, path));
  return [...new Set(messages.map(({ ruleId }) => ruleId))];
}

beforeAll(() => {
  projectDirectory = copyProject(['eslint.config.js', 'package.json', 'tsconfig.json']);
  for (const path of MODULE_PATHS) writeSource(path, 'export const value = 1;');
  for (const { path, source } of CASES) writeSource(path, source);
  const { stdout, stderr } = spawnSync(
    execPath,
    ['node_modules/eslint/bin/eslint.js', '--format', 'json', 'client'],
    { cwd: projectDirectory, encoding: 'utf8' },
  );
  if (!stdout) throw new Error(`ESLint produced no report: ${stderr}`);
  results = JSON.parse(stdout);
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

it.each(CASES.filter(({ ruleId }) => ruleId))(
  'forbids in $directory: $source',
  ({ path, ruleId }) => {
    expect(getRuleIds(path)).toEqual([ruleId]);
  },
);

it.each(CASES.filter(({ ruleId }) => !ruleId))('allows in $directory: $source', ({ path }) => {
  expect(getRuleIds(path)).toEqual([]);
});
