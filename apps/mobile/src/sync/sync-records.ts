import { fetchSnapshot, sendMutation } from '../api/records-api';
import type { OutboxEntry, QueueItem } from '../database/queue-items';
import { isRefusal, toFailure } from '../errors/app-error';
import type { AccountServices } from '../store/local-store';
import { findNextEntry, updateQueueItem } from './queue-order';
import { reconcileSnapshot } from './reconcile-snapshot';

/** Sends the outbox in order, then stores the snapshot that contains its effects. */
export async function syncRecords(services: AccountServices): Promise<void> {
  try {
    await sendOutbox(services);
    await refreshSnapshot(services);
  } catch (error) {
    const now = services.platform.clock.getNow().toISOString();
    await services.commitChanges(({ unreachableSince }) => ({
      unreachableSince: unreachableSince ?? now,
    }));
    throw error;
  }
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
  { api }: AccountServices,
  { id, mutation }: OutboxEntry,
): Promise<Partial<QueueItem>> {
  try {
    await sendMutation(api, id, mutation);
    return { isAcknowledged: true };
  } catch (error) {
    const failure = toFailure(error);
    if (!isRefusal(failure)) throw error;
    // Another phone deleted the record, so there is nothing left to edit.
    return failure.code === 'not_found' ? { isAcknowledged: true } : { refusal: failure };
  }
}

async function refreshSnapshot({
  api,
  commitChanges,
  platform,
  store,
}: AccountServices): Promise<void> {
  // An item that is acknowledged during the request can be missing from its response.
  const { server, outbox, uploads } = store.getState().data;
  const acknowledgedIds = new Set(
    [...outbox, ...uploads].filter(({ isAcknowledged }) => isAcknowledged).map(({ id }) => id),
  );
  const latest = (await fetchSnapshot(api, server?.etag)) ?? server;
  if (!latest) throw new Error('The API answered 304 to a request without If-None-Match');

  await commitChanges((data) =>
    reconcileSnapshot(data, latest, {
      acknowledgedIds,
      uploadingDocumentId: store.getState().activity.activeUpload?.documentId,
      now: platform.clock.getNow(),
    }),
  );
}
