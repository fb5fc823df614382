import { mutationSchema, type Mutation } from '@vault/domain';
import type { LocalData } from '../database/local-data';
import {
  createOutboxEntry,
  isDiscardable,
  type OutboxEntry,
  type QueueItem,
} from '../database/queue-items';
import type { AccountServices } from './local-store';
import { removeUnreferencedFiles } from './referenced-files';

export function hasEffect(mutation: Mutation): boolean {
  return !('body' in mutation) || Object.keys(mutation.body).length > 0;
}

/** Resolves when the edit is committed on the phone. The sync engine then sends it. */
export async function saveMutation(
  { commitChanges, platform }: AccountServices,
  mutation: Mutation,
): Promise<void> {
  if (!hasEffect(mutation)) return;
  await commitChanges((data) => enqueueMutation(data, mutation, platform.clock.getNow()));
}

export function enqueueMutation(data: LocalData, mutation: Mutation, now: Date): LocalData {
  const { outbox, uploads } = data;
  const entry = createOutboxEntry(mutation, now);
  if ('body' in mutation) {
    return {
      ...data,
      outbox: [...outbox.map((other) => amendRefusedEntry(other, mutation)), entry],
    };
  }

  // A deletion supersedes the record's queued items, so that a refused one cannot block it.
  return removeUnreferencedFiles({
    ...data,
    outbox: [...outbox.filter((other) => other.mutation.recordId !== mutation.recordId), entry],
    uploads: uploads.filter(({ documentId }) => documentId !== mutation.recordId),
  });
}

/** Queues a refused entry again with the fields of `correction`, which it would otherwise block. */
function amendRefusedEntry(
  entry: OutboxEntry,
  correction: { recordId: string; body: object },
): OutboxEntry {
  const { mutation, refusal } = entry;
  const isCorrected =
    refusal?.code === 'invalid_request' && mutation.recordId === correction.recordId;
  if (!isCorrected || !('body' in mutation)) return entry;
  const body = { ...mutation.body, ...correction.body };
  return { ...entry, refusal: null, mutation: mutationSchema.parse({ ...mutation, body }) };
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
  return commitChanges(({ outbox }) => ({
    outbox: outbox.filter((entry) => entry.id !== entryId || !isDiscardable(entry)),
  }));
}
