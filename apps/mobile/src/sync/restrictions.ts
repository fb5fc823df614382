import { isPrivateCategory, type DocumentPatch, type Mutation } from '@vault/domain';
import type { OutboxEntry } from '../database/queue-items';
import { hasEffect } from '../store/record-edits';

/**
 * Returns the mutation of `entry` with the restrictions of its document's later edits. Otherwise a
 * move into a live link would show the document until a queued `isPrivate` or redaction arrives.
 */
export function includeLaterRestrictions(entry: OutboxEntry, outbox: OutboxEntry[]): Mutation {
  if (entry.mutation.type !== 'updateDocument') return entry.mutation;

  let { body } = entry.mutation;
  for (const { mutation } of outbox.slice(outbox.indexOf(entry) + 1)) {
    if (mutation.type === 'updateDocument' && mutation.recordId === entry.mutation.recordId) {
      body = addRestrictions(body, mutation.body);
    }
  }
  return { ...entry.mutation, body };
}

/** Returns the unacknowledged entries that restrict a document, without their other fields. */
export function findUnsentRestrictions(outbox: OutboxEntry[]): OutboxEntry[] {
  return outbox.flatMap((entry) => {
    if (entry.isAcknowledged || entry.mutation.type !== 'updateDocument') return [];
    const mutation = { ...entry.mutation, body: addRestrictions({}, entry.mutation.body) };
    return hasEffect(mutation) ? [{ ...entry, mutation }] : [];
  });
}

function addRestrictions(patch: DocumentPatch, laterPatch: DocumentPatch): DocumentPatch {
  const { removedRedactions = [] } = patch;
  const { category, isPrivate, redactions = [], redactedFileSha256 } = laterPatch;
  return {
    ...patch,
    ...(isPrivate && { isPrivate }),
    ...(category && isPrivateCategory(category) && { category }),
    ...(redactions.length > 0 && { redactions, redactedFileSha256, removedRedactions }),
  };
}
