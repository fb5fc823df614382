import { isPrivateDocument, type VaultDocument } from '../documents/document';
import type { Link } from './link';

type RedactionState = Pick<VaultDocument, 'redactions' | 'redactedFileSha256' | 'fileSha256'>;

/**
 * Whether `redactions` belong to another file than the current one, as after Replace. An empty list
 * counts too: sent ahead of a replacement, it must not uncover the file that is still stored.
 */
export function hasOutdatedRedactions(document: RedactionState): boolean {
  const isBoundToFile = document.redactions.length > 0 || document.redactedFileSha256 !== null;
  return isBoundToFile && document.redactedFileSha256 !== document.fileSha256;
}

/** Whether recipients get `document` through the links in which it is selected. */
export function isDocumentServable(
  document: RedactionState & Pick<VaultDocument, 'isPrivate' | 'category'>,
): boolean {
  return (
    !isPrivateDocument(document) && document.fileSha256 !== null && !hasOutdatedRedactions(document)
  );
}

/**
 * Whether `link` takes documents that are added or moved to `positionId`. An expired link does,
 * because extending it revives its URL.
 */
export function isLiveForPosition(
  link: Pick<Link, 'state' | 'includeNewDocuments' | 'positionIds'>,
  positionId: string | null,
): boolean {
  return (
    positionId !== null &&
    link.state !== 'withdrawn' &&
    link.includeNewDocuments &&
    link.positionIds.includes(positionId)
  );
}
