import type { Unsubscribe } from './subscription';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  /** The name of the Android channel in the system settings. */
  channelName: string;
  documentId: string;
}

export interface Notifications {
  /** Android reports `denied` before the first request too. */
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<NotificationPermission>;
  getScheduledIds: () => Promise<string[]>;
  /** `notifyAt` must be in the future. Replaces a scheduled notification with the same id. */
  scheduleNotification: (notification: LocalNotification, notifyAt: Date) => Promise<void>;
  showNotification: (notification: LocalNotification) => Promise<void>;
  /** Removes the scheduled and the displayed notifications with `ids`. */
  cancelNotifications: (ids: string[]) => Promise<void>;
  /** Removes scheduled and displayed notifications. */
  cancelAllNotifications: () => Promise<void>;
  /** A press that happened without a listener, as on a cold start, goes once to the next one. */
  onNotificationPress: (listener: (documentId: string) => void) => Unsubscribe;
}
