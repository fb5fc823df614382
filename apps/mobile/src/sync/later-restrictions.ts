import { isPrivateCategory, type DocumentPatch, type Mutation } from '@vault/domain';
import type { OutboxEntry } from '../database/queue-items';

/**
 * Returns the mutation of `entry` with the restrictions of its document's later edits. Otherwise a
 * move into a live link would show the document until a queued `isPrivate` or redaction arrives.
 */
export function includeLaterRestrictions(entry: OutboxEntry, outbox: OutboxEntry[]): Mutation {
  if (entry.mutation.type !== 'updateDocument') return entry.mutation;

  const body = { ...entry.mutation.body };
  for (const { mutation } of outbox.slice(outbox.indexOf(entry) + 1)) {
    if (mutation.type === 'updateDocument' && mutation.recordId === entry.mutation.recordId) {
      // An edit that replaces the stored boxes must still remove them.
      const replacesRedactions = body.redactions !== undefined && !body.keepExistingRedactions;
      Object.assign(body, pickRestrictions(mutation.body));
      if (replacesRedactions) body.keepExistingRedactions = false;
    }
  }
  return { ...entry.mutation, body };
}

function pickRestrictions(patch: DocumentPatch): DocumentPatch {
  const {
    category,
    isPrivate,
    redactions = [],
    redactedFileSha256,
    keepExistingRedactions,
  } = patch;
  return {
    ...(isPrivate && { isPrivate }),
    ...(category && isPrivateCategory(category) && { category }),
    ...(redactions.length > 0 && { redactions, redactedFileSha256, keepExistingRedactions }),
  };
}
