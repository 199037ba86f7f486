export type NotificationAccess = 'granted' | 'denied' | 'undetermined';

export interface LocalNotification {
  title: string;
  body: string;
  /** The workout that a tap opens. Null for a summary. */
  workoutId: string | null;
}

export interface Notifier {
  getAccess(): Promise<NotificationAccess>;
  /** Shows the system prompt if the platform still allows it. */
  requestAccess(): Promise<NotificationAccess>;
  sendNotification(notification: LocalNotification): Promise<void>;
  dismissAll(): Promise<void>;
  /** Reports each tap once, the tap that launched the app included. Returns the unsubscriber. */
  subscribeToTaps(onTap: (workoutId: string | null) => void): () => void;
}
