import {
  applyMutations,
  getLinkState,
  isDocumentServable,
  isPrivateDocument,
  type Link,
  type Snapshot,
  type VaultDocument,
} from '@vault/domain';
import type { OutboxEntry } from '../../database/queue-items';

/** A document that is deleted or private on this phone, while the server still serves it. */
export interface PendingRemoval {
  document: VaultDocument;
  isDeleted: boolean;
  links: Link[];
}

function isUnconfirmedRemoval({ isAcknowledged, mutation }: OutboxEntry): boolean {
  if (isAcknowledged) return false;
  if (mutation.type !== 'updateDocument') return mutation.type === 'deleteDocument';
  return isPrivateDocument({ isPrivate: false, category: 'other', ...mutation.body });
}

export function findPendingRemovals(
  snapshot: Snapshot,
  outbox: OutboxEntry[],
  now: Date,
): PendingRemoval[] {
  const documentIds = outbox.filter(isUnconfirmedRemoval).map(({ mutation }) => mutation.recordId);
  if (documentIds.length === 0) return [];

  // Any other entry can have reached the server although its response was lost.
  const otherEntries = outbox.filter((entry) => !isUnconfirmedRemoval(entry));
  const serverRecords = applyMutations(snapshot, otherEntries);
  const localRecords = applyMutations(snapshot, outbox);
  const activeLinks = serverRecords.links.filter((link) => getLinkState(link, now) === 'active');

  return [...new Set(documentIds)].flatMap((documentId) => {
    const document = serverRecords.documents.find(({ id }) => id === documentId);
    const localDocument = localRecords.documents.find(({ id }) => id === documentId);
    const links = activeLinks.filter((link) => link.documentIds.includes(documentId));
    const isServed = document && isDocumentServable(document) && links.length > 0;
    const isRemoved = !localDocument || isPrivateDocument(localDocument);
    return isServed && isRemoved ? [{ document, isDeleted: !localDocument, links }] : [];
  });
}
