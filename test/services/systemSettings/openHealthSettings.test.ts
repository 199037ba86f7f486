import { openURL } from 'expo-linking';
import { getSdkStatus, openHealthConnectSettings } from 'react-native-health-connect';
import { beforeEach, expect, it, vi } from 'vitest';

import { openHealthSettings as openAndroidSettings } from '@/services/systemSettings/openHealthSettings.android';
import { openHealthSettings as openIosSettings } from '@/services/systemSettings/openHealthSettings.ios';

vi.mock('expo-linking', () => ({ openURL: vi.fn() }));
vi.mock('react-native-health-connect', () => ({
  SdkAvailabilityStatus: { SDK_AVAILABLE: 3 },
  getSdkStatus: vi.fn(),
  openHealthConnectSettings: vi.fn(),
}));

beforeEach(() => {
  vi.resetAllMocks();
});

it('opens the Health app on iOS', async () => {
  await openIosSettings();
  expect(openURL).toHaveBeenCalledExactlyOnceWith('x-apple-health://');
});

it('opens Health Connect when it is available', async () => {
  vi.mocked(getSdkStatus).mockResolvedValue(3);
  await openAndroidSettings();
  expect(openHealthConnectSettings).toHaveBeenCalledOnce();
  expect(openURL).not.toHaveBeenCalled();
});

it.each([1, 2])('opens the store listing of Health Connect for SDK status %i', async (status) => {
  vi.mocked(getSdkStatus).mockResolvedValue(status);
  await openAndroidSettings();
  expect(openHealthConnectSettings).not.toHaveBeenCalled();
  expect(openURL).toHaveBeenCalledExactlyOnceWith(
    'market://details?id=com.google.android.apps.healthdata',
  );
});
