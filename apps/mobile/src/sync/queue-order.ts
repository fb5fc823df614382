import type { Mutation } from '@vault/domain';
import type { LocalData } from '../database/local-data';
import { isPending, type OutboxEntry, type QueueItem, type Upload } from '../database/queue-items';

/**
 * Returns the entries that may be sent in any order: the first unacknowledged one of each record,
 * unless it is refused or puts a document in a position that has an earlier entry to send.
 */
export function findReadyEntries(outbox: OutboxEntry[]): OutboxEntry[] {
  const seenRecordIds = new Set<string>();
  const readyEntriesByRecordId = new Map<string, OutboxEntry>();
  for (const entry of outbox) {
    const { mutation, isAcknowledged, refusal } = entry;
    if (isAcknowledged || seenRecordIds.has(mutation.recordId)) continue;
    seenRecordIds.add(mutation.recordId);
    const positionId = getAssignedPositionId(mutation);
    const awaitsPosition = positionId !== null && readyEntriesByRecordId.has(positionId);
    if (!refusal && !awaitsPosition) readyEntriesByRecordId.set(mutation.recordId, entry);
  }
  return [...readyEntriesByRecordId.values()];
}

function getAssignedPositionId(mutation: Mutation): string | null {
  if (mutation.type !== 'createDocument' && mutation.type !== 'updateDocument') return null;
  return mutation.body.positionId ?? null;
}

/** An upload waits until its document has no outbox entry, so it never overtakes `isPrivate`. */
export function findReadyUploads({ outbox, uploads }: LocalData): Upload[] {
  const editedRecordIds = new Set(outbox.map(({ mutation }) => mutation.recordId));
  return uploads.filter((upload) => isPending(upload) && !editedRecordIds.has(upload.documentId));
}

/** Changes nothing when the item was removed while its request was in progress. */
export function updateQueueItem<Item extends QueueItem>(
  items: Item[],
  id: string,
  changes: Partial<QueueItem>,
): Item[] {
  return items.map((item) => (item.id === id ? { ...item, ...changes } : item));
}
