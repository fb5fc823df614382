import {
  documentFieldsSchema,
  getChangedFields,
  isPrivateDocument,
  type Mutation,
  type VaultDocument,
} from '@vault/domain';
import type { LocalData } from '../database/local-data';
import { createUpload, type Upload } from '../database/queue-items';

// A later `updatedAt` on the server does not prove later content, because a stale phone can have
// written the record after the restore. Privacy, redactions and files therefore never depend on it.

/** Returns the mutation that gives the server what it lacks of the phone's `document`. */
export function createDocumentMutation(
  document: VaultDocument,
  restored: VaultDocument | undefined,
): Mutation {
  const { isPrivate, redactions, redactedFileSha256, ...fields } =
    documentFieldsSchema.parse(document);
  const recordId = document.id;
  // The switch is set for a private category too, which another phone's `category` can overwrite.
  const mustBePrivate = isPrivateDocument(document) || (restored && isPrivateDocument(restored));
  const restrictions = {
    ...(mustBePrivate && !restored?.isPrivate && { isPrivate: true }),
    ...(hasRedactionsToSend(document, restored) && {
      redactions,
      redactedFileSha256,
      removedRedactions: [],
    }),
  };
  if (!restored) {
    return { type: 'createDocument', recordId, body: { ...fields, ...restrictions, linkIds: [] } };
  }

  const changes = restored.updatedAt > document.updatedAt ? {} : getChangedFields(restored, fields);
  const body = { ...changes, ...restrictions, ...(changes.positionId && { linkIds: [] }) };
  return { type: 'updateDocument', recordId, body };
}

function hasRedactionsToSend(
  { redactions, redactedFileSha256, updatedAt }: VaultDocument,
  restored: VaultDocument | undefined,
): boolean {
  if (redactions.length === 0) return false;
  if (!restored || restored.redactions.length === 0) return true;
  // Boxes of another file cannot be merged. Recipients get no file to which its boxes do not belong.
  if (restored.redactedFileSha256 !== redactedFileSha256) return restored.updatedAt <= updatedAt;
  return JSON.stringify(redactions) !== JSON.stringify(restored.redactions);
}

/**
 * Returns the upload of the phone's file for `document`, if it has one. `reconcileUploads` drops it
 * when the server has that file, and makes it a new document when it may not replace the server's.
 */
export function createDocumentUpload(
  data: LocalData,
  document: VaultDocument,
  restored: VaultDocument | undefined,
): Upload | null {
  const queued = data.uploads.find(({ documentId }) => documentId === document.id);
  const file = queued?.file ?? findStoredFile(data, document);
  if (!file) return null;

  const replacedSha256s = [...(queued?.replacedSha256s ?? [])];
  if (restored?.fileSha256 && restored.updatedAt <= document.updatedAt) {
    replacedSha256s.push(restored.fileSha256);
  }
  return createUpload({ documentId: document.id, file, replacedSha256s });
}

function findStoredFile(
  { fileSha256s }: LocalData,
  { fileSha256, sizeBytes, pageCount }: VaultDocument,
): Upload['file'] | null {
  if (fileSha256 === null || sizeBytes === null || pageCount === null) return null;
  return fileSha256s.includes(fileSha256) ? { fileSha256, sizeBytes, pageCount } : null;
}
