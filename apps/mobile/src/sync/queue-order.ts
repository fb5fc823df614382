import type { LocalData } from '../database/local-data';
import { isPending, type OutboxEntry, type QueueItem, type Upload } from '../database/queue-items';

/** Returns the oldest pending entry that no refused entry of the same record precedes. */
export function findNextEntry(outbox: OutboxEntry[]): OutboxEntry | undefined {
  const blockedRecordIds = new Set<string>();
  for (const entry of outbox) {
    if (entry.refusal) blockedRecordIds.add(entry.mutation.recordId);
    if (isPending(entry) && !blockedRecordIds.has(entry.mutation.recordId)) return entry;
  }
  return undefined;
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
