import { createSelector } from '@reduxjs/toolkit';
import { hasFeature, SYSTEM_TIME_ZONE } from '@vault/domain';
import { z } from 'zod';
import { createRetryLoop } from '../../async/retry-loop';
import { readSetting, writeSetting, type Setting } from '../../database/settings';
import type { LocalNotification } from '../../platform/notifications';
import type { Unsubscribe } from '../../platform/subscription';
import type { AccountServices } from '../../store/local-store';
import { selectDocuments, selectProfile } from '../../store/selectors';
import type { RootState } from '../../store/store';
import { watchState } from '../../store/watch-state';
import { requestPermissionOnce } from './notification-permission';
import {
  deliverySchema,
  getReminderSources,
  planNotifications,
  type Delivery,
  type NotificationPlan,
  type PlannedNotification,
} from './plan-notifications';

const DELIVERIES_SETTING: Setting<Delivery[]> = {
  name: 'notificationDeliveries',
  schema: z.array(deliverySchema),
};

const selectSources = createSelector([selectDocuments], getReminderSources);

// Each snapshot has new objects, so only a comparison by value detects unchanged sources.
const selectSerializedSources = createSelector([selectSources], (sources) =>
  JSON.stringify(sources),
);

/** Reads the last known tier, because the 72-hour fallback keeps scheduled notifications. */
function selectHasReminders(state: RootState): boolean {
  return hasFeature(selectProfile(state).tier, 'reminders');
}

/** Reconciles the system's notifications with the records now, after changes and on foreground. */
export function startNotificationReconciler(
  services: AccountServices,
  createNotification: (planned: PlannedNotification) => LocalNotification,
): Unsubscribe {
  const { device, notifications } = services.platform;
  let isStopped = false;

  const loop = createRetryLoop(async () => {
    const { cancelledIds, overdue, upcoming, deliveries } = await createPlan(services);
    // Written first, so that a failing write cannot repeat a notification with each retry.
    await writeSetting(services.connection, DELIVERIES_SETTING, deliveries);
    if (cancelledIds.length > 0) await notifications.cancelNotifications(cancelledIds);

    // Unchanged ones are scheduled again too, since a force stop on Android clears their alarms.
    for (const planned of [...overdue, ...upcoming]) {
      if (isStopped) return;
      const notification = createNotification(planned);
      if (overdue.includes(planned)) await notifications.showNotification(notification);
      else await notifications.scheduleNotification(notification, new Date(planned.notifyAt));
    }
  });
  const subscriptions = [
    watchState(
      services.store,
      (state) => [selectSerializedSources(state), selectHasReminders(state)],
      loop.requestRun,
    ),
    device.onAppStateChange((appState) => {
      if (appState === 'active') loop.requestRun();
    }),
  ];
  loop.requestRun();

  return () => {
    isStopped = true;
    for (const unsubscribe of subscriptions) unsubscribe();
    loop.stopLoop();
  };
}

async function createPlan(services: AccountServices): Promise<NotificationPlan> {
  const { connection, platform, store } = services;
  const sources = selectSources(store.getState());
  const needsPermission = selectHasReminders(store.getState()) && sources.length > 0;

  return planNotifications({
    sources,
    isEnabled: needsPermission && (await requestPermissionOnce(services)) === 'granted',
    deliveries: (await readSetting(connection, DELIVERIES_SETTING)) ?? [],
    scheduledIds: await platform.notifications.getScheduledIds(),
    now: platform.clock.getNow(),
    timeZone: SYSTEM_TIME_ZONE,
  });
}
