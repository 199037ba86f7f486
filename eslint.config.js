const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const UI_LAYERS = ['screens', 'navigation', 'components', 'hooks'];
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const LOCAL_TIME_METHODS = ['getFullYear', 'getMonth', 'getDate', 'getDay', 'getHours', 'setHours'];
const NETWORK_MESSAGE = 'client/ contains no network code.';

const PLATFORM_IMPORTS = {
  regex: '^(react|expo|@expo|@react-|@kingstinct)',
  message: 'This layer must run without React, React Native or Expo.',
};
const DEVICE_IMPORTS = {
  regex:
    '^(expo-(sqlite|secure-store|notifications|print|sharing|file-system|linking|crypto|background-task|task-manager)|react-native-health-connect|@kingstinct|@react-native-community/datetimepicker)',
  message: 'Only adapters in client/services import device libraries.',
};

/** Forbids imports from the `sources` directories in the `target` directory of client/. */
function forbidLayers(target, sources) {
  return { target: `client/${target}`, from: sources.map((source) => `client/${source}`) };
}

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'ios/', 'android/', 'test-results/'] },
  expoConfig,
  {
    settings: {
      'import/resolver': {
        typescript: { extensions: ['.ts', '.tsx', '.ios.ts', '.ios.tsx', '.d.ts', '.js', '.json'] },
      },
      'import/internal-regex': '^@/',
    },
    rules: {
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['{client,dev,plugins}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['client/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...NETWORK_GLOBALS.map((name) => ({ name, message: NETWORK_MESSAGE })),
        ...['parseFloat', 'parseInt'].map((name) => ({
          name,
          message: 'Use domain/inputParsers.',
        })),
      ],
      'no-restricted-properties': [
        'error',
        ...NETWORK_GLOBALS.map((property) => ({ property, message: NETWORK_MESSAGE })),
        ...LOCAL_TIME_METHODS.map((property) => ({
          property,
          message: 'Hermes keeps the time zone of its launch. Use domain/calendar/dates.',
        })),
        { property: 'withExclusiveTransactionAsync', message: 'It opens an unkeyed connection.' },
      ],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: 'client', from: ['dev', 'test', 'e2e'] },
            forbidLayers('domain', [
              ...UI_LAYERS,
              'store',
              'usecases',
              'db',
              'services',
              'constants',
            ]),
            forbidLayers('db', [...UI_LAYERS, 'store', 'usecases']),
            forbidLayers('constants', [...UI_LAYERS, 'store', 'usecases', 'db', 'services']),
            forbidLayers('services', [...UI_LAYERS, 'store', 'usecases', 'db']),
            forbidLayers('usecases', [...UI_LAYERS, 'store']),
            forbidLayers('store', [...UI_LAYERS, 'db']),
            ...UI_LAYERS.map((layer) => forbidLayers(layer, ['db'])),
            forbidLayers('components', ['screens']),
            forbidLayers('hooks', ['screens', 'components']),
            {
              target: ['client/screens', 'client/components', 'client/hooks'],
              from: 'client/navigation',
              except: ['routes.ts', 'onboardingRoutes.ts'],
              message: 'Only route types are imported from client/navigation.',
            },
            forbidLayers('components/ui', ['store', 'usecases', 'navigation', 'services']),
            {
              target: 'client/components/ui',
              from: 'client/components',
              except: ['ui'],
            },
            {
              target: ['client/!(services)/**', 'client/App.tsx'],
              from: 'client/services/*/**/!(types).{ts,tsx}',
              message: 'Only client/index.ts imports adapters.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['client/**', 'dev/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'ImportDeclaration[source.value="@signalapp/sqlcipher"]',
          message: '@signalapp/sqlcipher is AGPL; only test/ imports it.',
        },
      ],
    },
  },
  {
    files: ['client/**'],
    ignores: ['client/services/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [DEVICE_IMPORTS] }] },
  },
  {
    files: ['client/{domain,db,usecases}/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [PLATFORM_IMPORTS] }] },
  },
]);
