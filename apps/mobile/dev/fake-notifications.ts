import type { Clock } from '@vault/domain';
import { Platform } from 'react-native';
import { createBufferedEmitter } from '../src/platform/native/buffered-emitter';
import type {
  LocalNotification,
  NotificationPermission,
  Notifications,
} from '../src/platform/notifications';
import { makeAsync } from './make-async';

interface TimedNotification extends LocalNotification {
  notifyAt: Date;
}

export interface FakeNotifications extends Notifications {
  /** Starts as `undetermined`, which a request turns into `granted`. */
  setPermission: (permission: NotificationPermission) => void;
  listScheduled: () => TimedNotification[];
  /** Every display, in order. A scheduled notification is displayed when the clock reaches it. */
  listDisplayed: () => LocalNotification[];
  pressNotification: (documentId: string) => void;
}

export function createFakeNotifications(clock: Clock): FakeNotifications {
  const presses = createBufferedEmitter<string>();
  const scheduledById = new Map<string, TimedNotification>();
  let displayedNotifications: LocalNotification[] = [];
  let permission: NotificationPermission = 'undetermined';

  function displayNotification(notification: LocalNotification): void {
    if (permission === 'granted') displayedNotifications.push(notification);
  }

  function displayDueNotifications(): void {
    for (const { notifyAt, ...notification } of scheduledById.values()) {
      if (notifyAt > clock.getNow()) continue;
      scheduledById.delete(notification.id);
      displayNotification(notification);
    }
  }

  function listScheduled(): TimedNotification[] {
    displayDueNotifications();
    return [...scheduledById.values()];
  }

  return {
    getPermission: makeAsync(() =>
      permission === 'undetermined' && Platform.OS === 'android' ? 'denied' : permission,
    ),
    requestPermission: makeAsync(() => {
      if (permission === 'undetermined') permission = 'granted';
      return permission;
    }),
    getScheduledIds: makeAsync(() => listScheduled().map(({ id }) => id)),
    scheduleNotification: makeAsync((notification, notifyAt) => {
      if (notifyAt <= clock.getNow()) {
        throw new Error(`notifyAt ${notifyAt.toISOString()} is not in the future`);
      }
      displayDueNotifications();
      scheduledById.set(notification.id, { ...notification, notifyAt });
    }),
    showNotification: makeAsync(displayNotification),
    cancelNotifications: makeAsync((ids) => {
      displayDueNotifications();
      for (const id of ids) scheduledById.delete(id);
      displayedNotifications = displayedNotifications.filter(({ id }) => !ids.includes(id));
    }),
    cancelAllNotifications: makeAsync(() => {
      scheduledById.clear();
      displayedNotifications = [];
    }),
    onNotificationPress: presses.addListener,
    setPermission(value) {
      displayDueNotifications();
      permission = value;
    },
    listScheduled,
    listDisplayed() {
      displayDueNotifications();
      return [...displayedNotifications];
    },
    pressNotification: presses.emitEvent,
  };
}
