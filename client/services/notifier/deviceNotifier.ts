import { Platform } from 'react-native';

import * as Notifications from './localNotificationsApi';
import type { NotificationAccess, Notifier } from './types';

const CHANNEL_ID = 'imported-workouts';

/** Creates the Android channel if it is absent. The user can block it independently of the app. */
async function ensureChannel(): Promise<{ isBlocked: boolean }> {
  if (Platform.OS !== 'android') return { isBlocked: false };
  const channel = await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Workouts from your watch',
    description: 'The MET-hours for each new workout, and your total for the week.',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
  return { isBlocked: channel?.importance === Notifications.AndroidImportance.NONE };
}

async function getAccess(): Promise<NotificationAccess> {
  const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === 'granted') return (await ensureChannel()).isBlocked ? 'denied' : 'granted';
  // From Android 13, `status` is 'denied' before the first prompt, and `granted` can be true
  // while notifications are disabled.
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

export function createDeviceNotifier(): Notifier {
  const reportedIdentifiers = new Set<string>();

  // Without a handler, a notification that arrives in the foreground is discarded.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    getAccess,
    async requestAccess() {
      // Android shows no prompt until a channel exists.
      const { isBlocked } = await ensureChannel();
      const { status } = await Notifications.requestPermissionsAsync();
      return status === 'granted' && !isBlocked ? 'granted' : 'denied';
    },
    async sendNotification({ title, body, workoutId }) {
      await ensureChannel();
      await Notifications.scheduleNotificationAsync({
        // iOS stores `data` as a property list, which has no null.
        content: { title, body, data: workoutId === null ? {} : { workoutId } },
        // A trigger with only a channel is immediate on both platforms.
        trigger: { channelId: CHANNEL_ID },
      });
    },
    async dismissAll() {
      Notifications.clearLastNotificationResponse();
      await Notifications.dismissAllNotificationsAsync();
    },
    subscribeToTaps(onTap) {
      function reportTap({ notification: { request } }: Notifications.NotificationResponse): void {
        Notifications.clearLastNotificationResponse();
        // The launching tap can arrive both as the last response and as an event.
        if (reportedIdentifiers.has(request.identifier)) return;
        reportedIdentifiers.add(request.identifier);
        const workoutId = request.content.data?.workoutId;
        onTap(typeof workoutId === 'string' ? workoutId : null);
      }

      const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
      const lastResponse = Notifications.getLastNotificationResponse();
      if (lastResponse) reportTap(lastResponse);
      return () => subscription.remove();
    },
  };
}
