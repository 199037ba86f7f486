import { openSettings } from 'expo-linking';
import { I18nManager, Platform, Settings, useWindowDimensions } from 'react-native';

import { openHealthSettings } from './openHealthSettings';
import type { SystemSettings } from './types';

/**
 * `AppleLocale` can be absent when the language has no region. `Intl` is only the fallback, because
 * Hermes drops an iPhone's Region when it differs from that of the language.
 */
function getLocale(): string {
  const locale: string | null | undefined =
    Platform.OS === 'ios'
      ? Settings.get('AppleLocale')
      : I18nManager.getConstants().localeIdentifier;
  return locale ?? new Intl.DateTimeFormat().resolvedOptions().locale;
}

export const deviceSystemSettings: SystemSettings = {
  openHealthSettings,
  openNotificationSettings: openSettings,
  getLocale,
  useFontScale: () => useWindowDimensions().fontScale,
};
