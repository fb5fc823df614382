import { sendMutation } from '../api/records-api';
import { sortFailedLast } from '../async/failure-order';
import type { OutboxEntry, QueueItem } from '../database/queue-items';
import { isRefusal, toFailure } from '../errors/app-error';
import type { AccountServices } from '../store/local-store';
import { editFailed } from '../store/store';
import { DEVICE_SETTINGS_RECORD_ID } from './device-settings';
import { findReadyEntries, updateQueueItem } from './queue-order';
import { refreshSnapshot } from './refresh-snapshot';
import { findUnsentRestrictions, includeLaterRestrictions } from './restrictions';

// Bounds the requests to a server that serves snapshots but fails every write.
const MAX_FAILED_EDITS_PER_RUN = 3;

export async function sendOutbox(services: AccountServices): Promise<void> {
  await sendReadyEntries(services);
  await sendBlockedRestrictions(services);
}

async function sendReadyEntries(services: AccountServices): Promise<void> {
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
      await handleEditFailure(services, entry, error);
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

/** No failed or refused edit may leave a document exposed. The entries themselves stay queued. */
async function sendBlockedRestrictions(services: AccountServices): Promise<void> {
  const { activity, data } = services.store.getState();
  for (const entry of sortFailedLast(findUnsentRestrictions(data.outbox), activity.editFailures)) {
    try {
      await sendMutation(services.api, `${entry.id}:restrictions`, entry.mutation);
    } catch (error) {
      if (!isRefusal(toFailure(error))) return handleEditFailure(services, entry, error);
    }
  }
}

/** Rejects during an outage, so that other requests follow only while the API responds. */
async function handleEditFailure(
  services: AccountServices,
  { id }: OutboxEntry,
  error: unknown,
): Promise<void> {
  services.store.dispatch(editFailed({ id, failure: toFailure(error) }));
  await refreshSnapshot(services);
}
