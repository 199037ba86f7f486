import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
} from 'expo/config-plugins';
import { cp, readFile, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

const TEMPLATE_DIRECTORY = 'plugins/healthRationale';
const CLASS_NAME = 'HealthRationaleActivity';

/** Receives the intent up to Android 13. */
const ACTIVITY: AndroidConfig.Manifest.ManifestActivity = {
  $: {
    'android:name': `.${CLASS_NAME}`,
    'android:exported': 'true',
    'android:theme': '@style/Theme.App.HealthRationale',
  },
  'intent-filter': [
    { action: [{ $: { 'android:name': 'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE' } }] },
  ],
};

/** Receives the intent from Android 14. */
const ACTIVITY_ALIAS = {
  $: {
    'android:name': '.ViewPermissionUsageActivity',
    'android:exported': 'true',
    'android:targetActivity': `.${CLASS_NAME}`,
    'android:permission': 'android.permission.START_VIEW_PERMISSION_USAGE',
  } as const,
  'intent-filter': [
    {
      action: [{ $: { 'android:name': 'android.intent.action.VIEW_PERMISSION_USAGE' } }],
      category: [{ $: { 'android:name': 'android.intent.category.HEALTH_PERMISSIONS' } }],
    },
  ],
};

/** Prebuild can run on an existing project, so an element of the same name is replaced. */
function upsertElement<T extends { $?: { 'android:name': string } }>(
  elements: T[] | undefined,
  element: T,
): T[] {
  const name = element.$?.['android:name'];
  return [...(elements ?? []).filter(({ $ }) => $?.['android:name'] !== name), element];
}

const withActivitySources: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      const templateDirectory = join(projectRoot, TEMPLATE_DIRECTORY);
      await cp(join(templateDirectory, 'res'), join(platformProjectRoot, 'app/src/main/res'), {
        recursive: true,
      });
      const mainActivity = await AndroidConfig.Paths.getMainActivityAsync(projectRoot);
      const source = await readFile(join(templateDirectory, `${CLASS_NAME}.kt`), 'utf8');
      await writeFile(
        join(dirname(mainActivity.path), `${CLASS_NAME}.kt`),
        `package ${AndroidConfig.Package.getPackage(modConfig)}\n\n${source}`,
      );
      return modConfig;
    },
  ]);

/**
 * Shows the privacy text when the user taps the privacy link in Health Connect. It replaces the
 * plugin of react-native-health-connect, which only routes both intents to MainActivity.
 */
const withHealthRationale: ConfigPlugin = (config) =>
  withAndroidManifest(withActivitySources(config), (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.activity = upsertElement(application.activity, ACTIVITY);
    application['activity-alias'] = upsertElement(application['activity-alias'], ACTIVITY_ALIAS);
    return modConfig;
  });

export default withHealthRationale;
