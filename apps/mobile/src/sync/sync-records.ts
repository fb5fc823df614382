import { fetchSnapshot, sendMutation } from '../api/records-api';
import type { OutboxEntry, QueueItem } from '../database/queue-items';
import { isRefusal, toFailure } from '../errors/app-error';
import type { AccountServices } from '../store/local-store';
import { activityChanged, type RootState } from '../store/store';
import { isDeviceFailure } from '../store/sync-selectors';
import { DEVICE_SETTINGS_RECORD_ID } from './device-settings';
import { includeLaterRestrictions } from './later-restrictions';
import { findNextEntry, updateQueueItem } from './queue-order';
import { reconcileSnapshot } from './reconcile-snapshot';

/** Sends the outbox in order, then stores the snapshot that contains its effects. */
export async function syncRecords(services: AccountServices): Promise<void> {
  try {
    if (needsSnapshotFirst(services.store.getState())) await refreshSnapshot(services);
    await sendOutbox(services);
    await refreshSnapshot(services);
  } catch (error) {
    if (!isDeviceFailure(toFailure(error))) await markApiUnreachable(services);
    throw error;
  }
}

function needsSnapshotFirst({ activity, data }: RootState): boolean {
  if (!findNextEntry(data.outbox)) return false;
  // An edit would make a restored record look newer than the phone's copy of it.
  if (!activity.hasCheckedEpoch) return true;
  // An edit that waits for the connection could not include the restrictions queued meanwhile.
  return !activity.isConnected;
}

function markApiUnreachable({ commitChanges, platform }: AccountServices): Promise<void> {
  return commitChanges(({ unreachableSince }) => ({
    unreachableSince: unreachableSince ?? platform.clock.getNow().toISOString(),
  }));
}

async function sendOutbox(services: AccountServices): Promise<void> {
  for (;;) {
    const entry = findNextEntry(services.store.getState().data.outbox);
    if (!entry) return;
    const outcome = await sendEntry(services, entry);
    await services.commitChanges(({ outbox }) => ({
      outbox: updateQueueItem(outbox, entry.id, outcome),
    }));
  }
}

async function sendEntry(
  { api, store }: AccountServices,
  entry: OutboxEntry,
): Promise<Partial<QueueItem>> {
  const mutation = includeLaterRestrictions(entry, store.getState().data.outbox);
  try {
    await sendMutation(api, entry.id, mutation);
    return { isAcknowledged: true };
  } catch (error) {
    const failure = toFailure(error);
    if (!isRefusal(failure)) throw error;
    // Another phone deleted the record, so there is nothing left to edit.
    if (failure.code === 'not_found') return { isAcknowledged: true };
    // The user cannot correct these, and the next foreground queues them again.
    if (mutation.recordId === DEVICE_SETTINGS_RECORD_ID) return { isAcknowledged: true };
    return { refusal: failure };
  }
}

async function refreshSnapshot(services: AccountServices): Promise<void> {
  const { api, commitChanges, platform, store } = services;
  // An item that is acknowledged during the request can be missing from its response.
  const { server, outbox, uploads } = store.getState().data;
  const acknowledgedIds = new Set(
    [...outbox, ...uploads].filter(({ isAcknowledged }) => isAcknowledged).map(({ id }) => id),
  );
  const latest = (await fetchSnapshot(api, server?.etag)) ?? server;
  if (!latest) throw new Error('The API answered 304 to a request without If-None-Match');

  await commitChanges((data) => {
    // A link that was stored during the request can be newer than `latest`. Another sync follows.
    if (data.server !== server) return {};
    return reconcileSnapshot(data, latest, {
      acknowledgedIds,
      uploadingDocumentId: store.getState().activity.activeUpload?.documentId,
      now: platform.clock.getNow(),
    });
  });
  const storedEpoch = store.getState().data.server?.snapshot.databaseEpoch;
  store.dispatch(
    activityChanged({ hasCheckedEpoch: storedEpoch === latest.snapshot.databaseEpoch }),
  );
}
