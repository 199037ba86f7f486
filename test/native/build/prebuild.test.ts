import plist from '@expo/plist';
import { AndroidConfig, XML } from 'expo/config-plugins';
import { existsSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import { EXPO_TIMEOUT_MS, runExpo } from './expoCli';
import { copyProject, PROJECT_ROOT } from './projectCopy';
import { DARK_COLORS, LIGHT_COLORS } from '../../../client/constants/colors';
import { BACKFILL_WEEK_COUNT } from '../../../client/services/health/types';
import packageLock from '../../../package-lock.json';
import { version } from '../../../package.json';

const APP_ID = 'org.briskweek.app';
const ANDROID_MAIN = 'android/app/src/main';
const IOS_APP = 'ios/Briskweek';

let projectDirectory;

const readText = (path) => readFileSync(join(projectDirectory, path), 'utf8');
const readPlist = (path) => plist.parse(readText(`${IOS_APP}/${path}`));
const listFiles = (path) => readdirSync(join(projectDirectory, path));
const getName = (element) => element.$['android:name'];

/** Returns the code from `marker` to the end of its method, on one line and without comments. */
function readAppDelegateMethod(marker) {
  const source = readText(`${IOS_APP}/AppDelegate.swift`);
  const [method] = source.slice(source.indexOf(marker)).split('\n  }\n');
  return method.replace(/\/\/.*/g, '').replace(/\s+/g, ' ');
}

async function readManifest(path) {
  return (await AndroidConfig.Manifest.readAndroidManifestAsync(path)).manifest;
}

function readAppManifest(sourceSet = 'main') {
  return readManifest(join(projectDirectory, `android/app/src/${sourceSet}/AndroidManifest.xml`));
}

async function readApplication() {
  return (await readAppManifest()).application[0];
}

/** Covers npm packages only: the manifests of Maven dependencies are not installed. */
async function readLibraryPermissions() {
  const manifestPaths = Object.keys(packageLock.packages)
    .flatMap((packagePath) =>
      ['android', 'ReactAndroid'].map((directory) =>
        join(PROJECT_ROOT, packagePath, directory, 'src/main/AndroidManifest.xml'),
      ),
    )
    .filter((path) => existsSync(path));
  const documents = await Promise.all(manifestPaths.map((path) => XML.readXMLAsync({ path })));
  return documents.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
}

beforeAll(async () => {
  projectDirectory = copyProject(['app.json', 'package.json', 'assets', 'plugins']);
  await runExpo(['prebuild', '--no-install'], projectDirectory);
}, EXPO_TIMEOUT_MS);

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe('Android project', () => {
  it('has the application id, version and minimum SDK', () => {
    const buildScript = readText('android/app/build.gradle');
    expect(buildScript).toContain(`applicationId '${APP_ID}'`);
    expect(buildScript).toContain(`versionName "${version}"`);
    expect(readText('android/gradle.properties')).toMatch(/^android\.minSdkVersion=26$/m);
  });

  it('keeps only the permissions in use after merging the library manifests', async () => {
    const appPermissions = (await readAppManifest())['uses-permission'];
    const libraryPermissions = await readLibraryPermissions();
    const blockedNames = appPermissions
      .filter(({ $ }) => $['tools:node'] === 'remove')
      .map(getName);
    const mergedNames = [...appPermissions, ...libraryPermissions]
      .map(getName)
      .filter((name) => !blockedNames.includes(name));

    expect(libraryPermissions.map(getName)).toContain('android.permission.INTERNET');
    expect([...new Set(mergedNames)].sort()).toEqual([
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.VIBRATE',
      'android.permission.health.READ_ACTIVE_CALORIES_BURNED',
      'android.permission.health.READ_EXERCISE',
      'android.permission.health.READ_HEALTH_DATA_HISTORY',
      'android.permission.health.READ_HEALTH_DATA_IN_BACKGROUND',
      'android.permission.health.READ_HEART_RATE',
      'android.permission.health.READ_TOTAL_CALORIES_BURNED',
    ]);
    // WorkManager needs these two for the background task.
    expect(blockedNames).not.toContain('android.permission.ACCESS_NETWORK_STATE');
    expect(blockedNames).not.toContain('android.permission.WAKE_LOCK');
  });

  it('restores INTERNET in the debug source sets and in no other', async () => {
    expect(listFiles('android/app/src')).toEqual(['debug', 'debugOptimized', 'main']);
    for (const sourceSet of ['debug', 'debugOptimized']) {
      expect((await readAppManifest(sourceSet))['uses-permission']).toContainEqual({
        $: { 'android:name': 'android.permission.INTERNET', 'tools:node': 'replace' },
      });
    }
  });

  it('excludes all data from backup and device transfer', async () => {
    expect((await readApplication()).$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
    const { 'data-extraction-rules': rules } = await XML.parseXMLAsync(
      readText(`${ANDROID_MAIN}/res/xml/data_extraction_rules.xml`),
    );
    const exclude = ['root', 'file', 'database', 'sharedpref', 'external'].map((domain) => ({
      $: { domain, path: '.' },
    }));
    expect(rules).toEqual({ 'cloud-backup': [{ exclude }], 'device-transfer': [{ exclude }] });
  });

  it('builds SQLCipher', () => {
    expect(readText('android/gradle.properties')).toMatch(/^expo\.sqlite\.useSQLCipher=true$/m);
  });

  it('configures neither over-the-air updates nor Firebase', async () => {
    expect((await readApplication())['meta-data']).toContainEqual({
      $: { 'android:name': 'expo.modules.updates.ENABLED', 'android:value': 'false' },
    });
    expect(readText('android/app/build.gradle')).not.toContain('google-services');
  });

  it('draws edge to edge and does not pan, as keyboard avoidance requires', async () => {
    const { activity } = await readApplication();
    const mainActivity = activity.find((element) => getName(element) === '.MainActivity');
    expect(mainActivity.$['android:windowSoftInputMode']).toBe('adjustResize');
    expect(readText('android/gradle.properties')).toMatch(/^edgeToEdgeEnabled=true$/m);
  });

  it('never mirrors the layout', async () => {
    expect((await readApplication()).$['android:supportsRtl']).toBe('false');
  });

  it('routes both health rationale intents to the privacy activity', async () => {
    const application = await readApplication();
    const findReceivers = (elements, actionName) =>
      elements.filter((element) =>
        element['intent-filter'].some(({ action }) => action.map(getName).includes(actionName)),
      );

    expect(
      findReceivers(application.activity, 'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE'),
    ).toMatchObject([
      { $: { 'android:name': '.HealthRationaleActivity', 'android:exported': 'true' } },
    ]);
    expect(
      findReceivers(application['activity-alias'], 'android.intent.action.VIEW_PERMISSION_USAGE'),
    ).toMatchObject([
      {
        $: {
          'android:targetActivity': '.HealthRationaleActivity',
          'android:exported': 'true',
          'android:permission': 'android.permission.START_VIEW_PERMISSION_USAGE',
        },
        'intent-filter': [
          { category: [{ $: { 'android:name': 'android.intent.category.HEALTH_PERMISSIONS' } }] },
        ],
      },
    ]);
  });

  it('defines every resource that the privacy activity references', async () => {
    const source = readText(
      `${ANDROID_MAIN}/java/${APP_ID.replaceAll('.', '/')}/HealthRationaleActivity.kt`,
    );
    const layout = readText(`${ANDROID_MAIN}/res/layout/${/R\.layout\.(\w+)/.exec(source)[1]}.xml`);
    const { resources } = await XML.parseXMLAsync(
      readText(`${ANDROID_MAIN}/res/values/health_rationale.xml`),
    );

    expect(source.split('\n')[0]).toBe(`package ${APP_ID}`);
    expect(await XML.parseXMLAsync(layout)).toHaveProperty('ScrollView');
    expect(layout).toContain(`"@+id/${/R\.id\.(\w+)/.exec(source)[1]}"`);
    expect(layout.match(/@string\/\w+/g)).toEqual(
      resources.string.map(({ $ }) => `@string/${$.name}`),
    );
    expect(readText(`${ANDROID_MAIN}/AndroidManifest.xml`)).toContain(
      `"@style/${resources.style[0].$.name}"`,
    );
  });

  it('states the actual backfill period in the privacy text', () => {
    const text = readText(`${ANDROID_MAIN}/res/values/health_rationale.xml`).replace(/\s+/g, ' ');
    expect(text).toContain(`the last ${BACKFILL_WEEK_COUNT} weeks`);
  });

  it('has adaptive, monochrome and notification icons, and both themes', () => {
    const launcherIcon = readText(`${ANDROID_MAIN}/res/mipmap-anydpi-v26/ic_launcher.xml`);
    expect(launcherIcon).toContain('<foreground');
    expect(launcherIcon).toContain('<monochrome');
    expect(listFiles(`${ANDROID_MAIN}/res/drawable-xxxhdpi`)).toEqual([
      'notification_icon.png',
      'splashscreen_logo.png',
    ]);
    expect(listFiles(`${ANDROID_MAIN}/res/drawable-night-xxxhdpi`)).toEqual([
      'splashscreen_logo.png',
    ]);
    expect(readText(`${ANDROID_MAIN}/res/values/styles.xml`)).toContain('@color/colorAccent');
  });

  it.each([
    ['values', LIGHT_COLORS],
    ['values-night', DARK_COLORS],
  ])("uses the app's theme colours in %s", (directory, colors) => {
    const resources = readText(`${ANDROID_MAIN}/res/${directory}/colors.xml`);
    expect(resources).toContain(`"splashscreen_background">${colors.backgroundStart}<`);
    expect(resources).toContain(`"colorAccent">${colors.accentText}<`);
  });
});

describe('iOS project', () => {
  it('has the bundle identifier, name and version', () => {
    expect(readText(`${IOS_APP}.xcodeproj/project.pbxproj`)).toMatch(
      new RegExp(`PRODUCT_BUNDLE_IDENTIFIER = "?${APP_ID}"?;`),
    );
    expect(readPlist('Info.plist')).toMatchObject({
      CFBundleDisplayName: 'Briskweek',
      CFBundleShortVersionString: version,
    });
  });

  it('has the HealthKit entitlements and no aps-environment', () => {
    expect(readPlist('Briskweek.entitlements')).toEqual({
      'com.apple.developer.healthkit': true,
      'com.apple.developer.healthkit.background-delivery': true,
    });
  });

  it('describes health access and, in a release, no other permission', () => {
    const descriptions = Object.entries(readPlist('Info.plist')).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );
    expect(Object.fromEntries(descriptions)).toEqual({
      NSHealthShareUsageDescription: expect.stringContaining('unless you send it.'),
      NSHealthUpdateUsageDescription: expect.stringContaining('only reads'),
      NSLocalNetworkUsageDescription: expect.stringContaining('Expo Dev Launcher'),
    });
    // This build phase removes the local network description only if it names the launcher.
    expect(readText(`${IOS_APP}.xcodeproj/project.pbxproj`)).toContain(
      'Strip Local Network Keys for Release',
    );
  });

  it('ships a privacy manifest that declares no collection or tracking', () => {
    expect(readPlist('PrivacyInfo.xcprivacy')).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
    });
    expect(readText(`${IOS_APP}.xcodeproj/project.pbxproj`)).toContain(
      'PrivacyInfo.xcprivacy in Resources',
    );
  });

  it('builds SQLCipher', () => {
    const properties = JSON.parse(readText('ios/Podfile.properties.json'));
    expect(properties['expo.sqlite.useSQLCipher']).toBe('true');
  });

  it('permits the background task, but neither push nor over-the-air updates', () => {
    const info = readPlist('Info.plist');
    expect(info.BGTaskSchedulerPermittedIdentifiers).toEqual([
      'com.expo.modules.backgroundtask.processing',
    ]);
    expect(info.UIBackgroundModes).toContain('processing');
    expect(info.UIBackgroundModes).not.toContain('remote-notification');
    expect(readPlist('Supporting/Expo.plist').EXUpdatesEnabled).toBe(false);
  });

  it('uses the scene life cycle', () => {
    const { UISceneConfigurations } = readPlist('Info.plist').UIApplicationSceneManifest;
    expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toHaveLength(1);
  });

  it('starts the React host at launch in a release build, and leaves the view to the scene', () => {
    const method = readAppDelegateMethod('didFinishLaunchingWithOptions');
    expect(method).toContain(
      'reactNativeFactory = factory #if !DEBUG factory.rootViewFactory.initializeReactHost( ' +
        'launchOptions: launchOptions, bundleConfiguration: factory.bundleConfiguration, ' +
        'devMenuConfiguration: RCTDevMenuConfiguration()) #endif return super.application(',
    );
    expect(method).not.toContain('startReactNative');
  });

  it('reports the theme to a host that started before its window', () => {
    expect(readAppDelegateMethod('func applicationWillEnterForeground')).toMatch(
      /super\.applicationWillEnterForeground.*RCTUserInterfaceStyleDidChangeNotification/,
    );
  });

  it('excludes the documents directory from backups before JavaScript starts', () => {
    expect(readAppDelegateMethod('didFinishLaunchingWithOptions')).toMatch(
      /URL\.documentsDirectory .*isExcludedFromBackup = true .*setResourceValues.*initializeReactHost/,
    );
  });

  it('has an icon, and a splash image for both themes', () => {
    const catalog = `${IOS_APP}/Images.xcassets`;
    expect(readPlist('Info.plist').UIUserInterfaceStyle).toBe('Automatic');
    expect(listFiles(`${catalog}/AppIcon.appiconset`)).toContain('App-Icon-1024x1024@1x.png');
    expect(listFiles(`${catalog}/SplashScreenLogo.imageset`)).toEqual(
      expect.arrayContaining(['image@3x.png', 'dark_image@3x.png']),
    );
  });
});
