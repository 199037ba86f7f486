import { openURL } from 'expo-linking';
import {
  getSdkStatus,
  openHealthConnectSettings,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';

const HEALTH_CONNECT_STORE_URL = 'market://details?id=com.google.android.apps.healthdata';

/** Opens Health Connect, or its store listing when it is missing or needs an update. */
export async function openHealthSettings(): Promise<void> {
  // Without Health Connect, `openHealthConnectSettings` throws an uncaught native exception.
  if ((await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE) openHealthConnectSettings();
  else await openURL(HEALTH_CONNECT_STORE_URL);
}
