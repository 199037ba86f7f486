import { act, renderHook } from '@testing-library/react-native';
import { Dimensions, Linking } from 'react-native';

import { deviceSystemSettings } from '@/services/systemSettings/deviceSystemSettings';

it("opens the app's page in the system settings for notifications", async () => {
  await deviceSystemSettings.openNotificationSettings();
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

it('follows a change of the system text size', () => {
  const { result } = renderHook(deviceSystemSettings.useFontScale);
  act(() => Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1.35 } }));
  expect(result.current).toBe(1.35);
});
