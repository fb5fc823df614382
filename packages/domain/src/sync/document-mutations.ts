import type { Snapshot } from '../api/snapshot';
import { computeValidUntil } from '../documents/cert-type';
import {
  DEFAULT_DOCUMENT_FIELDS,
  EMPTY_FILE_FIELDS,
  isPrivateDocument,
  type DocumentInput,
  type DocumentPatch,
  type VaultDocument,
} from '../documents/document';
import { resolveRedactions } from '../documents/redactions';
import type { Link } from '../links/link';
import { isLiveForPosition } from '../links/visibility';

export function createDocument(
  snapshot: Snapshot,
  documentId: string,
  { linkIds, removedRedactions, ...fields }: DocumentInput,
  createdAt: string,
): Partial<Snapshot> {
  if (snapshot.documents.some(({ id }) => id === documentId)) return {};

  const document = unlinkMissingPosition(snapshot, {
    id: documentId,
    ...DEFAULT_DOCUMENT_FIELDS,
    validUntil: computeValidUntil(fields, snapshot.certTypes),
    ...fields,
    ...EMPTY_FILE_FIELDS,
    createdAt,
    updatedAt: createdAt,
  });
  return {
    documents: [document, ...snapshot.documents],
    links: addToLiveLinks(snapshot.links, document, linkIds),
  };
}

export function updateDocument(
  snapshot: Snapshot,
  documentId: string,
  patch: DocumentPatch,
): Partial<Snapshot> {
  const previous = snapshot.documents.find(({ id }) => id === documentId);
  if (!previous) return {};

  const { linkIds, removedRedactions, ...fields } = patch;
  const updated = unlinkMissingPosition(snapshot, {
    ...previous,
    ...fields,
    ...resolveRedactions(previous, patch),
  });
  const documents = snapshot.documents.map((document) =>
    document === previous ? updated : document,
  );
  if (isPrivateDocument(updated)) {
    return { documents, links: removeFromLinks(snapshot.links, documentId) };
  }
  if (updated.positionId !== previous.positionId) {
    return { documents, links: addToLiveLinks(snapshot.links, updated, linkIds) };
  }
  return { documents };
}

export function deleteDocument(snapshot: Snapshot, documentId: string): Partial<Snapshot> {
  return {
    documents: snapshot.documents.filter(({ id }) => id !== documentId),
    links: removeFromLinks(snapshot.links, documentId),
    reminders: snapshot.reminders.filter((reminder) => reminder.documentId !== documentId),
  };
}

function unlinkMissingPosition({ positions }: Snapshot, document: VaultDocument): VaultDocument {
  const hasPosition = positions.some(({ id }) => id === document.positionId);
  return hasPosition ? document : { ...document, positionId: null };
}

function addToLiveLinks(links: Link[], document: VaultDocument, linkIds?: string[]): Link[] {
  if (isPrivateDocument(document)) return links;

  return links.map((link) => {
    const takesDocument =
      isLiveForPosition(link, document.positionId) &&
      (linkIds?.includes(link.id) ?? true) &&
      !link.documentIds.includes(document.id);
    return takesDocument ? { ...link, documentIds: [...link.documentIds, document.id] } : link;
  });
}

function removeFromLinks(links: Link[], documentId: string): Link[] {
  return links.map((link) =>
    link.documentIds.includes(documentId)
      ? { ...link, documentIds: link.documentIds.filter((id) => id !== documentId) }
      : link,
  );
}
