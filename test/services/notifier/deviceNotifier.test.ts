import { Platform } from 'react-native';
import { beforeEach, describe, expect, it, vi } from 'vitest';

import { createDeviceNotifier } from '@/services/notifier/deviceNotifier';
import * as Notifications from '@/services/notifier/localNotificationsApi';

const tapState = vi.hoisted(() => ({ lastResponse: null, listeners: new Set() }));

vi.mock('react-native', () => ({ Platform: {} }));
vi.mock('@/services/notifier/localNotificationsApi', async () => ({
  ...(await import('expo-notifications/build/NotificationChannelManager.types')),
  getPermissionsAsync: vi.fn(),
  requestPermissionsAsync: vi.fn(),
  setNotificationHandler: vi.fn(),
  setNotificationChannelAsync: vi.fn(async (id, channel) => ({ id, ...channel })),
  scheduleNotificationAsync: vi.fn(),
  dismissAllNotificationsAsync: vi.fn(),
  getLastNotificationResponse: () => tapState.lastResponse,
  clearLastNotificationResponse: () => void (tapState.lastResponse = null),
  addNotificationResponseReceivedListener(listener) {
    tapState.listeners.add(listener);
    return { remove: () => tapState.listeners.delete(listener) };
  },
}));

const library = vi.mocked(Notifications);
const GRANTED = { status: 'granted', granted: true, canAskAgain: true };

function tapNotification(identifier, data) {
  const response = { notification: { request: { identifier, content: { data } } } };
  tapState.lastResponse = response;
  tapState.listeners.forEach((listener) => listener(response));
}

beforeEach(() => {
  vi.resetAllMocks();
  Platform.OS = 'android';
  tapState.lastResponse = null;
  tapState.listeners.clear();
});

describe('access', () => {
  it.each([
    ['allowed', 'granted', true, true, 'granted'],
    ['iOS before the prompt', 'undetermined', false, true, 'undetermined'],
    ['Android 13 before the prompt', 'denied', false, true, 'undetermined'],
    ['refused with no further prompt', 'denied', false, false, 'denied'],
    ['Android 13 with notifications disabled', 'denied', true, true, 'denied'],
  ])('maps the state "%s"', async (_, status, granted, canAskAgain, expected) => {
    library.getPermissionsAsync.mockResolvedValue({ status, granted, canAskAgain });
    expect(await createDeviceNotifier().getAccess()).toBe(expected);
    expect(library.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  it('creates the Android channel before the prompt', async () => {
    library.requestPermissionsAsync.mockResolvedValue(GRANTED);
    expect(await createDeviceNotifier().requestAccess()).toBe('granted');
    expect(library.setNotificationChannelAsync).toHaveBeenCalledBefore(
      library.requestPermissionsAsync,
    );
  });

  it('creates no channel on iOS', async () => {
    Platform.OS = 'ios';
    library.requestPermissionsAsync.mockResolvedValue(GRANTED);
    expect(await createDeviceNotifier().requestAccess()).toBe('granted');
    expect(library.setNotificationChannelAsync).not.toHaveBeenCalled();
  });

  it('reports a refused prompt as denied although Android allows another', async () => {
    library.requestPermissionsAsync.mockResolvedValue({
      status: 'denied',
      granted: false,
      canAskAgain: true,
    });
    expect(await createDeviceNotifier().requestAccess()).toBe('denied');
  });

  it('reports a blocked channel as denied', async () => {
    library.getPermissionsAsync.mockResolvedValue(GRANTED);
    library.requestPermissionsAsync.mockResolvedValue(GRANTED);
    library.setNotificationChannelAsync.mockResolvedValue({
      importance: Notifications.AndroidImportance.NONE,
    });
    const notifier = createDeviceNotifier();
    expect(await notifier.getAccess()).toBe('denied');
    expect(await notifier.requestAccess()).toBe('denied');
  });
});

describe('delivery', () => {
  it('shows notifications in the foreground', async () => {
    createDeviceNotifier();
    const [{ handleNotification }] = library.setNotificationHandler.mock.lastCall;
    expect(await handleNotification()).toMatchObject({
      shouldShowBanner: true,
      shouldShowList: true,
    });
  });

  it.each(['workout-1', null])(
    'sends on its channel, and a tap reports workoutId %s',
    async (workoutId) => {
      const notifier = createDeviceNotifier();
      const onTap = vi.fn();
      notifier.subscribeToTaps(onTap);
      await notifier.sendNotification({ title: 'Walking', body: '3.5 MET-hours', workoutId });

      const [channelId] = library.setNotificationChannelAsync.mock.lastCall;
      const [{ content, trigger }] = library.scheduleNotificationAsync.mock.lastCall;
      expect(trigger).toEqual({ channelId });
      expect(content).toMatchObject({ title: 'Walking', body: '3.5 MET-hours' });
      expect(Object.values(content.data)).not.toContain(null);
      tapNotification('a', content.data);
      expect(onTap.mock.calls).toEqual([[workoutId]]);
    },
  );

  it('dismisses delivered notifications and discards a pending tap', async () => {
    const notifier = createDeviceNotifier();
    const onTap = vi.fn();
    tapNotification('a', { workoutId: 'workout-1' });
    await notifier.dismissAll();
    notifier.subscribeToTaps(onTap);
    expect(library.dismissAllNotificationsAsync).toHaveBeenCalledOnce();
    expect(onTap).not.toHaveBeenCalled();
  });
});

describe('taps', () => {
  it('reports the launching tap once, despite its event and a second subscription', () => {
    const notifier = createDeviceNotifier();
    const onTap = vi.fn();
    tapNotification('a', { workoutId: 'workout-1' });
    const unsubscribe = notifier.subscribeToTaps(onTap);
    expect(onTap.mock.calls).toEqual([['workout-1']]);

    tapNotification('a', { workoutId: 'workout-1' });
    unsubscribe();
    notifier.subscribeToTaps(onTap);
    expect(onTap).toHaveBeenCalledOnce();
  });

  it('reports each notification until unsubscribed', () => {
    const onTap = vi.fn();
    const unsubscribe = createDeviceNotifier().subscribeToTaps(onTap);
    tapNotification('a', { workoutId: 'workout-1' });
    tapNotification('b', null);
    unsubscribe();
    tapNotification('c', { workoutId: 'workout-3' });
    expect(onTap.mock.calls).toEqual([['workout-1'], [null]]);
  });
});
