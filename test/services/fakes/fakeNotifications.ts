/** Models the exports of `localNotificationsApi`. Access starts as not requested. */
export function createFakeNotifications() {
  const state = { isGranted: false, deliveredRequests: [], lastResponse: null };
  const listeners = new Set<(response) => void>();
  let requestCount = 0;

  const getPermissionsAsync = async () => ({
    status: state.isGranted ? 'granted' : 'undetermined',
    granted: state.isGranted,
    canAskAgain: true,
  });

  return {
    state,
    library: {
      AndroidImportance: { NONE: 2, DEFAULT: 5 },
      getPermissionsAsync,
      requestPermissionsAsync() {
        state.isGranted = true;
        return getPermissionsAsync();
      },
      setNotificationHandler() {},
      setNotificationChannelAsync: async (id, channel) => ({ id, ...channel }),
      async scheduleNotificationAsync({ content }) {
        state.deliveredRequests.push({ identifier: `request-${++requestCount}`, content });
      },
      dismissAllNotificationsAsync: async () => void (state.deliveredRequests = []),
      getLastNotificationResponse: () => state.lastResponse,
      clearLastNotificationResponse: () => void (state.lastResponse = null),
      addNotificationResponseReceivedListener(listener) {
        listeners.add(listener);
        return { remove: () => listeners.delete(listener) };
      },
    },
    tapNotification(request) {
      const response = { notification: { request } };
      state.lastResponse = response;
      listeners.forEach((listener) => listener(response));
    },
  };
}
