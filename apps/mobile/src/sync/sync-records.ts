import { fetchSnapshot, sendMutation } from '../api/records-api';
import { sortFailedLast } from '../async/failure-order';
import type { OutboxEntry, QueueItem } from '../database/queue-items';
import { isRefusal, toFailure } from '../errors/app-error';
import type { AccountServices } from '../store/local-store';
import { activityChanged, editFailed, type RootState } from '../store/store';
import { isDeviceFailure } from '../store/sync-selectors';
import { DEVICE_SETTINGS_RECORD_ID } from './device-settings';
import { includeLaterRestrictions } from './later-restrictions';
import { findReadyEntries, updateQueueItem } from './queue-order';
import { reconcileSnapshot } from './reconcile-snapshot';

// Bounds the requests to a server that serves snapshots but fails every write.
const MAX_FAILED_EDITS_PER_RUN = 3;

/** Sends the outbox, then stores the snapshot that contains its effects. A failed edit stays queued. */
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
  if (findReadyEntries(data.outbox).length === 0) return false;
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
  const { commitChanges, store } = services;
  const failedIds = new Set<string>();
  while (failedIds.size < MAX_FAILED_EDITS_PER_RUN) {
    const { activity, data } = store.getState();
    const [entry] = sortFailedLast(findReadyEntries(data.outbox), activity.editFailures);
    if (!entry || failedIds.has(entry.id)) return;
    try {
      const outcome = await sendEntry(services, entry);
      await commitChanges(({ outbox }) => ({ outbox: updateQueueItem(outbox, entry.id, outcome) }));
    } catch (error) {
      failedIds.add(entry.id);
      store.dispatch(editFailed({ id: entry.id, failure: toFailure(error) }));
      // Rejects during an outage, so the other entries follow only while the API responds.
      await refreshSnapshot(services);
    }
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
