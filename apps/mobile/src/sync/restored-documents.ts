import {
  documentFieldsSchema,
  getChangedFields,
  isPrivateDocument,
  MAX_REDACTION_COUNT,
  type DocumentPatch,
  type Mutation,
  type VaultDocument,
} from '@vault/domain';
import { shallowEqual } from 'react-redux';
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
  // The switch is set for a private category too, which another phone's `category` can overwrite.
  const mustBePrivate = isPrivateDocument(document) || (restored && isPrivateDocument(restored));
  const restrictions = {
    ...(mustBePrivate && { isPrivate: true }),
    ...mergeRedactions(document, restored),
  };

  const recordId = document.id;
  if (!restored) {
    const body = { ...fields, ...restrictions, linkIds: [] };
    return { type: 'createDocument', recordId, body };
  }
  const patch: Omit<DocumentPatch, 'linkIds'> =
    restored.updatedAt > document.updatedAt ? restrictions : { ...fields, ...restrictions };
  const body: DocumentPatch = getChangedFields(restored, patch);
  if (body.positionId) body.linkIds = [];
  // Without `redactedFileSha256`, the server would bind the boxes to whichever file it has.
  if (body.redactions) body.redactedFileSha256 = redactedFileSha256;
  return { type: 'updateDocument', recordId, body };
}

/** Returns no fields where the server's redactions must stay. */
function mergeRedactions(
  { redactions, redactedFileSha256, updatedAt }: VaultDocument,
  restored: VaultDocument | undefined,
): Pick<DocumentPatch, 'redactions' | 'redactedFileSha256'> {
  if (redactions.length === 0) return {};
  if (!restored || restored.redactions.length === 0) return { redactions, redactedFileSha256 };
  if (restored.redactedFileSha256 !== redactedFileSha256)
    return restored.updatedAt > updatedAt ? {} : { redactions, redactedFileSha256 };

  const missingBoxes = redactions.filter(
    (box) => !restored.redactions.some((other) => shallowEqual(box, other)),
  );
  return {
    redactions: [...restored.redactions, ...missingBoxes].slice(0, MAX_REDACTION_COUNT),
    redactedFileSha256,
  };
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
  if (restored?.fileSha256 && restored.updatedAt <= document.updatedAt)
    replacedSha256s.push(restored.fileSha256);
  return createUpload({ documentId: document.id, file, replacedSha256s });
}

function findStoredFile(
  { fileSha256s }: LocalData,
  { fileSha256, sizeBytes, pageCount }: VaultDocument,
): Upload['file'] | null {
  if (fileSha256 === null || sizeBytes === null || pageCount === null) return null;
  return fileSha256s.includes(fileSha256) ? { fileSha256, sizeBytes, pageCount } : null;
}
