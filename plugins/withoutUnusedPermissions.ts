import { AndroidConfig, type ConfigPlugin, withDangerousMod } from 'expo/config-plugins';
import { join } from 'node:path';

const DEBUG_SOURCE_SETS = ['debug', 'debugOptimized'];

/** For the connection to Metro and the developer overlays. */
const DEBUG_ONLY_PERMISSIONS = [
  'android.permission.INTERNET',
  'android.permission.SYSTEM_ALERT_WINDOW',
];

/** Gradle merges these in from library manifests. */
const UNUSED_PERMISSIONS = [
  // expo-file-system
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  // androidx.biometric, through expo-secure-store
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  // Play Install Referrer, through expo-application
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // Firebase Messaging, through expo-notifications
  'com.google.android.c2dm.permission.RECEIVE',
  // ShortcutBadger, through expo-notifications
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'com.vivo.notification.permission.BADGE_ICON',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

const withDebugPermissions: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const sourceDirectory = join(modConfig.modRequest.platformProjectRoot, 'app/src');
      for (const sourceSet of DEBUG_SOURCE_SETS) {
        const manifestPath = join(sourceDirectory, sourceSet, 'AndroidManifest.xml');
        const document = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
        // A build type's manifest has priority, so "replace" overrides the main one's "remove".
        document.manifest['uses-permission'] = DEBUG_ONLY_PERMISSIONS.map((name) => ({
          $: { 'android:name': name, 'tools:node': 'replace' },
        }));
        await AndroidConfig.Manifest.writeAndroidManifestAsync(manifestPath, document);
      }
      return modConfig;
    },
  ]);

/** Blocks the permissions in the main manifest, so that a release build needs no flag. */
const withoutUnusedPermissions: ConfigPlugin = (config) =>
  AndroidConfig.Permissions.withBlockedPermissions(withDebugPermissions(config), [
    ...DEBUG_ONLY_PERMISSIONS,
    ...UNUSED_PERMISSIONS,
  ]);

export default withoutUnusedPermissions;
