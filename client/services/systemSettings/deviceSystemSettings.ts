import { openSettings } from 'expo-linking';
import { useWindowDimensions } from 'react-native';

import { openHealthSettings } from './openHealthSettings';
import type { SystemSettings } from './types';

export const deviceSystemSettings: SystemSettings = {
  openHealthSettings,
  openNotificationSettings: openSettings,
  useFontScale: () => useWindowDimensions().fontScale,
};
