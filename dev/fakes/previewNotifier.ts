import type { LocalNotification, Notifier } from '@/services/notifier/types';

import { useDeviceState, useOverlayState } from '../deviceState';

const tapListeners = new Set<(workoutId: string | null) => void>();

export function dismissNotification(notification: LocalNotification): void {
  useOverlayState.setState((state) => ({
    notifications: state.notifications.filter((item) => item !== notification),
  }));
}

export function tapNotification(notification: LocalNotification): void {
  dismissNotification(notification);
  tapListeners.forEach((listener) => listener(notification.workoutId));
}

export const previewNotifier: Notifier = {
  getAccess: async () => useDeviceState.getState().notificationAccess,
  async requestAccess() {
    const notificationAccess =
      useDeviceState.getState().notificationAccess === 'denied' ? 'denied' : 'granted';
    useDeviceState.setState({ notificationAccess });
    return notificationAccess;
  },
  async sendNotification(notification) {
    if (useDeviceState.getState().notificationAccess !== 'granted') return;
    useOverlayState.setState((state) => ({
      notifications: [notification, ...state.notifications],
    }));
  },
  dismissAll: async () => useOverlayState.setState({ notifications: [] }),
  subscribeToTaps(onTap) {
    tapListeners.add(onTap);
    return () => tapListeners.delete(onTap);
  },
};
