import { openURL } from 'expo-linking';

/** Opens the Health app: an app's own page in Settings does not list its HealthKit access. */
export async function openHealthSettings(): Promise<void> {
  await openURL('x-apple-health://');
}
