import { execFile } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { execPath } from 'node:process';
import { promisify } from 'node:util';

import { PROJECT_ROOT } from './projectCopy';

const MODULES_DIRECTORY = join(PROJECT_ROOT, 'node_modules');

/** Returns the file's text with each run of whitespace replaced by one space. */
const readSource = (path) =>
  readFileSync(join(MODULES_DIRECTORY, path), 'utf8').replace(/\s+/g, ' ');

async function runAutolinking(command, platform) {
  const args = [require.resolve('expo/bin/autolinking'), command, '--json', '--platform', platform];
  const { stdout } = await promisify(execFile)(execPath, args, { cwd: PROJECT_ROOT });
  return JSON.parse(stdout);
}

describe('patched sources', () => {
  const androidScheduler = readSource(
    'expo-background-task/android/src/main/java/expo/modules/backgroundtask/BackgroundTaskScheduler.kt',
  );

  it('schedule the periodic task without a network constraint', () => {
    expect(androidScheduler.match(/setRequiredNetworkType\(.*?\)/g)).toEqual([
      'setRequiredNetworkType(NetworkType.NOT_REQUIRED)',
    ]);
    expect(readSource('expo-background-task/ios/BackgroundTaskScheduler.swift')).toContain(
      'request.requiresNetworkConnectivity = false',
    );
  });

  it('keep a running or enqueued Android job, unless it waits for a network', () => {
    expect(androidScheduler).toContain(
      '.filter { it.constraints.requiredNetworkType == NetworkType.NOT_REQUIRED } ' +
        '.firstOrNull { it.state == WorkInfo.State.RUNNING || it.state == WorkInfo.State.ENQUEUED }',
    );
  });

  it.each(['@react-native-healthkit/core', '@kingstinct/react-native-healthkit'])(
    'leave no Clinical Health Records symbol in %s',
    (packageName) => {
      const paths = readdirSync(join(MODULES_DIRECTORY, packageName), { recursive: true })
        .filter((path) => /\.(swift|mm?|h|[ch]pp)$/.test(path))
        .map((path) => join(packageName, path));
      expect(paths.length).toBeGreaterThan(5);
      expect(
        paths.filter((path) => /HKClinical|clinicalType|HKFHIR/.test(readSource(path))),
      ).toEqual([]);
    },
  );
});

describe('autolinking', () => {
  it.each(['android', 'apple'])('builds the patched task from source for %s', async (platform) => {
    const { configuration } = await runAutolinking('resolve', platform);
    expect(configuration.buildFromSource).toEqual(['expo-background-task']);
  });

  it.each([
    ['android', false],
    ['ios', true],
  ])('links Nitro only with HealthKit (%s)', async (platform, isLinked) => {
    const { dependencies } = await runAutolinking('react-native-config', platform);
    expect('react-native-nitro-modules' in dependencies).toBe(isLinked);
    expect('@kingstinct/react-native-healthkit' in dependencies).toBe(isLinked);
    expect(dependencies).toHaveProperty('react-native-svg');
  });
});

it.each([
  [
    'react-native/Libraries/AppDelegate/RCTRootViewFactory.h',
    'initializeReactHostWithLaunchOptions:(NSDictionary *__nullable)launchOptions ' +
      'bundleConfiguration:(RCTBundleConfiguration *)bundleConfiguration ' +
      'devMenuConfiguration:(RCTDevMenuConfiguration *)devMenuConfiguration;',
  ],
  ['react-native/Libraries/AppDelegate/RCTReactNativeFactory.h', '*rootViewFactory;'],
  ['react-native/Libraries/AppDelegate/RCTReactNativeFactory.h', '*bundleConfiguration;'],
  ['react-native/React/CoreModules/RCTDevMenu.h', '@interface RCTDevMenuConfiguration : NSObject'],
  ['react-native/React/Base/RCTConstants.m', '= @"RCTUserInterfaceStyleDidChangeNotification";'],
  ['react-native/React/Base/RCTConstants.m', 'TraitCollectionKey = @"traitCollection";'],
  ['expo/ios/AppDelegates/ExpoAppDelegate.swift', 'open func applicationWillEnterForeground('],
  ['expo/ios/AppDelegates/SceneEventForwarder.swift', '?.applicationWillEnterForeground('],
])('%s has the declaration that withBackgroundLaunch uses (%#)', (path, declaration) => {
  expect(readSource(path)).toContain(declaration);
});
