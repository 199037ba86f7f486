import { randomBytes, randomUUID } from 'node:crypto';
import { mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';

import * as fileSystem from '../../../services/fakes/fakeFileSystem';
import { createFakeNotifications } from '../../../services/fakes/fakeNotifications';
import * as sqlite from '../../../services/fakes/fakeSqlite';
import { createFakeHealthConnect } from '../../../services/health/fakes/fakeHealthConnect';
import { createFakeHealthKit } from '../../../services/health/fakes/fakeHealthKit';

const { File, Paths } = fileSystem;

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

/** The fake PDF holds the HTML that it was printed from. */
async function printToFileAsync({ html }) {
  const file = new File(Paths.cache, 'Print', `${randomUUID()}.pdf`);
  mkdirSync(dirname(file.path), { recursive: true });
  writeFileSync(file.path, html);
  return { uri: file.uri };
}

/** The native module of an Android date or time dialog. */
function createFakePicker(action: string) {
  let resolveDialog;
  return {
    open: () => new Promise((resolve) => (resolveDialog = resolve)),
    confirmValue: (value: Date) => resolveDialog({ action, timestamp: value.getTime() }),
  };
}

function createLibraries(device) {
  return {
    '@/services/notifier/localNotificationsApi': device.notifications.library,
    '@kingstinct/react-native-healthkit': device.healthKit.library,
    '@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker': device.datePicker,
    '@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker': device.timePicker,
    '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker': {},
    '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker': {},
    'expo-background-task': {
      BackgroundTaskResult: { Success: 'success', Failed: 'failed' },
      registerTaskAsync: async (name) => void device.registeredTaskNames.add(name),
      unregisterTaskAsync: async (name) => void device.registeredTaskNames.delete(name),
    },
    'expo-crypto': { randomUUID, getRandomBytesAsync: async (count) => randomBytes(count) },
    'expo-file-system': fileSystem,
    'expo-print': { printToFileAsync },
    'expo-secure-store': {
      async getItemAsync(name) {
        if (device.isKeychainLocked) throw new Error('User interaction is not allowed');
        return device.keychain.get(name) ?? null;
      },
      setItemAsync: async (name, value) => void device.keychain.set(name, value),
      deleteItemAsync: async (name) => void device.keychain.delete(name),
    },
    'expo-sharing': { shareAsync: async (uri) => void device.sharedFiles.push(new File(uri)) },
    'expo-splash-screen': {
      preventAutoHideAsync: async () => void (device.isSplashVisible = true),
      hide: () => void (device.isSplashVisible = false),
    },
    'expo-sqlite': sqlite,
    'react-native/Libraries/ReactNative/NativeI18nManager': {
      getConstants: () => ({ localeIdentifier: device.locale }),
    },
    'react-native/Libraries/Settings/NativeSettingsManager': {
      getConstants: () => ({ settings: { AppleLocale: device.locale } }),
    },
    'react-native-health-connect': device.healthConnect.library,
  };
}

/** Mocks the libraries that have native code. Returns their state, which outlasts a relaunch. */
export function installFakeDevice() {
  const deleteSandbox = fileSystem.createAppSandbox();
  const sandboxPath = dirname(Paths.document.path);
  const device = {
    locale: 'en_GB',
    healthKit: createFakeHealthKit(),
    healthConnect: createFakeHealthConnect(),
    notifications: createFakeNotifications(),
    datePicker: createFakePicker('dateSetAction'),
    timePicker: createFakePicker('timeSetAction'),
    keychain: new Map<string, string>(),
    isKeychainLocked: false,
    isSplashVisible: false,
    registeredTaskNames: new Set<string>(),
    sharedFiles: [],
    databasePath: join(Paths.document.path, 'SQLite', 'briskweek.db'),
    setDiskFull: sqlite.setDiskFull,
    closeDatabases: sqlite.closeDatabases,
    deleteSandbox,
    /** Returns the content of every file in the sandbox by file name. */
    readFiles: () =>
      Object.fromEntries(
        readdirSync(sandboxPath, { recursive: true })
          .map((path) => join(sandboxPath, path))
          .filter((path) => statSync(path).isFile())
          .map((path) => [basename(path), readFileSync(path, 'latin1')]),
      ),
  };
  device.setDiskFull(false);
  for (const [name, library] of Object.entries(createLibraries(device))) {
    jest.doMock(name, () => library);
  }
  return device;
}
