import notifee, {
  AlarmType,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
  type NotificationSettings,
  TriggerType,
} from 'react-native-notify-kit';
import { v4 as createUuid } from 'uuid';
import type { LocalNotification, NotificationPermission, Notifications } from '../notifications';
import { createBufferedEmitter } from './buffered-emitter';

const CHANNEL_ID = 'reminders';

function getPermission({ authorizationStatus }: NotificationSettings): NotificationPermission {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  return authorizationStatus === AuthorizationStatus.DENIED ? 'denied' : 'granted';
}

/** Also creates the Android channel, or renames it after a change of language. */
async function prepareNotification(notification: LocalNotification): Promise<Notification> {
  const { id, title, body, channelName, documentId } = notification;
  await notifee.createChannel({ id: CHANNEL_ID, name: channelName });
  return {
    id,
    title,
    body,
    data: { documentId, deliveryId: createUuid() },
    android: { channelId: CHANNEL_ID, smallIcon: 'ic_notification' },
    ios: { sound: 'default' },
  };
}

function subscribeToPresses(listener: (documentId: string) => void): void {
  const pressedDeliveryIds = new Set<unknown>();

  function reportPress(notification: Notification | undefined): void {
    const { documentId, deliveryId } = notification?.data ?? {};
    // A press that starts the app can arrive both as an event and as the initial notification.
    if (typeof documentId !== 'string' || pressedDeliveryIds.has(deliveryId)) return;
    pressedDeliveryIds.add(deliveryId);
    listener(documentId);
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) reportPress(detail.notification);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent((event) => Promise.resolve(event).then(handleEvent));
  void notifee.getInitialNotification().then((initial) => reportPress(initial?.notification));
}

export function createNotifications(): Notifications {
  const presses = createBufferedEmitter<string>();
  subscribeToPresses(presses.emitEvent);

  return {
    getPermission: async () => getPermission(await notifee.getNotificationSettings()),
    requestPermission: async () => getPermission(await notifee.requestPermission()),
    getScheduledIds: () => notifee.getTriggerNotificationIds(),
    async scheduleNotification(notification, notifyAt) {
      await notifee.createTriggerNotification(await prepareNotification(notification), {
        type: TriggerType.TIMESTAMP,
        timestamp: notifyAt.getTime(),
        // An inexact alarm needs no SCHEDULE_EXACT_ALARM permission.
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      });
    },
    async showNotification(notification) {
      await notifee.displayNotification(await prepareNotification(notification));
    },
    cancelNotifications: (ids) => notifee.cancelAllNotifications(ids),
    cancelAllNotifications: () => notifee.cancelAllNotifications(),
    onNotificationPress: presses.addListener,
  };
}
