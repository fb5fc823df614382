import { mutationSchema, type Mutation } from '@vault/domain';
import type { LocalData } from '../database/local-data';
import { createOutboxEntry, type QueueItem } from '../database/queue-items';
import type { AccountServices } from './local-store';

/** Resolves when the edit is committed on the phone. The sync engine then sends it. */
export async function saveMutation(
  { commitChanges, platform }: AccountServices,
  mutation: Mutation,
): Promise<void> {
  if ('body' in mutation && Object.keys(mutation.body).length === 0) return;
  await commitChanges((data) => enqueueMutation(data, mutation, platform.clock.getNow()));
}

export function enqueueMutation(
  { outbox, uploads }: LocalData,
  mutation: Mutation,
  now: Date,
): Pick<LocalData, 'outbox' | 'uploads'> {
  // An entry that violates its schema would make the stored outbox unreadable.
  const entry = createOutboxEntry(mutationSchema.parse(mutation), now);
  if ('body' in mutation) return { outbox: [...outbox, entry], uploads };

  // A deletion supersedes the record's queued items, so that a refused one cannot block it.
  return {
    outbox: [...outbox.filter((other) => other.mutation.recordId !== mutation.recordId), entry],
    uploads: uploads.filter(({ documentId }) => documentId !== mutation.recordId),
  };
}

export function clearRefusal<Item extends QueueItem>(item: Item): Item {
  return item.refusal ? { ...item, refusal: null } : item;
}

export function clearRefusals({ commitChanges }: AccountServices, recordId: string): Promise<void> {
  return commitChanges(({ outbox, uploads }) => ({
    outbox: outbox.map((entry) =>
      entry.mutation.recordId === recordId ? clearRefusal(entry) : entry,
    ),
    uploads: uploads.map((upload) =>
      upload.documentId === recordId ? clearRefusal(upload) : upload,
    ),
  }));
}

/** Drops a refused edit, which unblocks the later edits of its record. */
export function discardOutboxEntry(
  { commitChanges }: AccountServices,
  entryId: string,
): Promise<void> {
  return commitChanges(({ outbox }) => ({ outbox: outbox.filter(({ id }) => id !== entryId) }));
}
