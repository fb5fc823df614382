import {
  compareIsoStrings,
  getCalendarDate,
  getNotifyAt,
  isExpired,
  isPrivateDocument,
  isReminderDismissed,
  type CalendarDate,
  type VaultDocument,
} from '@vault/domain';
import { z } from 'zod';

// iOS keeps at most 64 scheduled notifications per app.
const MAX_SCHEDULED_COUNT = 60;

/** A notification that was handed to the system. */
export const deliverySchema = z.object({
  documentId: z.string(),
  validUntil: z.string(),
  leadDays: z.number(),
  notifyAt: z.string(),
  /** Whether its text names the document. */
  hasTitle: z.boolean().default(true),
});

export type Delivery = z.infer<typeof deliverySchema>;

/** The part of a document on which its notification depends. */
export interface ReminderSource {
  documentId: string;
  /** `null` for a private document. */
  title: string | null;
  validUntil: CalendarDate;
  leadDays: number;
  isDismissed: boolean;
}

export type PlannedNotification = ReminderSource & Delivery;

interface PlanInput {
  sources: ReminderSource[];
  /** `false` without the paid tier or the permission. */
  isEnabled: boolean;
  /** The `deliveries` of the previous plan. */
  deliveries: Delivery[];
  /** The documents for which the system still holds a scheduled notification. */
  scheduledIds: string[];
  now: Date;
  timeZone: string;
}

export interface NotificationPlan {
  /** To be removed, whether scheduled or already displayed. */
  cancelledIds: string[];
  /** To be shown at once. */
  overdue: PlannedNotification[];
  upcoming: PlannedNotification[];
  deliveries: Delivery[];
}

export function getReminderSources(documents: VaultDocument[]): ReminderSource[] {
  return documents.flatMap((document) => {
    if (document.validUntil === null) return [];
    return {
      documentId: document.id,
      title: isPrivateDocument(document) ? null : document.title,
      validUntil: document.validUntil,
      leadDays: document.reminderLeadDays,
      isDismissed: isReminderDismissed(document),
    };
  });
}

export function planNotifications(input: PlanInput): NotificationPlan {
  const now = input.now.toISOString();
  const firedDeliveries = findFiredDeliveries(input);
  const notifications = listActiveNotifications(input);

  const overdue = notifications.filter(
    (notification) =>
      notification.notifyAt <= now &&
      !firedDeliveries.some((delivery) => isSameExpiry(delivery, notification)),
  );
  // After westward travel, the notifyAt of a fired notification can be in the future again.
  const upcoming = notifications
    .filter(
      (notification) =>
        notification.notifyAt > now &&
        !firedDeliveries.some((delivery) => isSameReminder(delivery, notification)),
    )
    .slice(0, MAX_SCHEDULED_COUNT);
  const newDeliveries = [...overdue, ...upcoming].map((planned) => deliverySchema.parse(planned));

  const unscheduledIds = input.scheduledIds.filter(
    (id) => !upcoming.some(({ documentId }) => documentId === id),
  );

  return {
    cancelledIds: [...new Set([...unscheduledIds, ...findIdsWithExposedTitle(input)])],
    overdue,
    upcoming,
    deliveries: [...firedDeliveries, ...newDeliveries],
  };
}

/** Earliest first. */
function listActiveNotifications({
  sources,
  isEnabled,
  now,
  timeZone,
}: PlanInput): PlannedNotification[] {
  if (!isEnabled) return [];
  const today = getCalendarDate(now, timeZone);
  return sources
    .filter(({ isDismissed, validUntil }) => !isDismissed && !isExpired(validUntil, today))
    .map((source) => ({
      ...source,
      hasTitle: source.title !== null,
      notifyAt: getNotifyAt(source.validUntil, source.leadDays, timeZone).toISOString(),
    }))
    .sort((left, right) => compareIsoStrings(left.notifyAt, right.notifyAt));
}

/** Omits the deliveries of documents that were deleted or have another `validUntil`. */
function findFiredDeliveries({ deliveries, sources, scheduledIds, now }: PlanInput): Delivery[] {
  // Android can delay or drop an alarm, which then remains scheduled after its notifyAt.
  const latestById = new Map(deliveries.map((delivery) => [delivery.documentId, delivery]));
  const pendingDeliveries = scheduledIds.map((id) => latestById.get(id));

  return deliveries.filter(
    (delivery) =>
      delivery.notifyAt <= now.toISOString() &&
      !pendingDeliveries.includes(delivery) &&
      sources.some((source) => isSameExpiry(delivery, source)),
  );
}

/** Finds displayed notifications that name a document which is now private or has no reminder. */
function findIdsWithExposedTitle({ deliveries, sources, now }: PlanInput): string[] {
  // A document's notification replaces its earlier ones, because they have the same id.
  const displayedById = new Map(
    deliveries
      .filter(({ notifyAt }) => notifyAt <= now.toISOString())
      .map((delivery) => [delivery.documentId, delivery]),
  );
  const titledSources = sources.filter(({ title }) => title !== null);
  return [...displayedById.values()]
    .filter(({ hasTitle }) => hasTitle)
    .map(({ documentId }) => documentId)
    .filter((id) => !titledSources.some(({ documentId }) => documentId === id));
}

function isSameExpiry(delivery: Delivery, source: ReminderSource): boolean {
  return delivery.documentId === source.documentId && delivery.validUntil === source.validUntil;
}

function isSameReminder(delivery: Delivery, source: ReminderSource): boolean {
  return isSameExpiry(delivery, source) && delivery.leadDays === source.leadDays;
}
