import {
  applyMutations,
  documentFieldsSchema,
  isPrivateDocument,
  type Mutation,
  type Snapshot,
  type VaultDocument,
} from '@vault/domain';
import { v4 as generateUuid } from 'uuid';
import type { Queues } from '../database/local-data';
import { createOutboxEntry, createUpload, type Upload } from '../database/queue-items';

/** Drops uploads that the server has, and turns those in conflict into new documents. */
export function reconcileUploads(
  queues: Queues,
  phoneRecords: Snapshot,
  snapshot: Snapshot,
  { uploadingDocumentId, now }: { uploadingDocumentId: string | undefined; now: Date },
): Queues {
  const { documents } = applyMutations(snapshot, queues.outbox);
  const outbox = [...queues.outbox];
  const keptUploads: Upload[] = [];
  const movedUploads: Upload[] = [];

  for (const upload of queues.uploads) {
    const { documentId, file } = upload;
    const document = documents.find(({ id }) => id === documentId);
    if (document?.fileSha256 === file.fileSha256) {
      // A superseded upload that is still in progress can yet replace the server's file.
      if (documentId === uploadingDocumentId) keptUploads.push(upload);
    } else if (upload.isAcknowledged || (document && canReplaceFile(upload, document))) {
      keptUploads.push(upload);
    } else {
      const original = phoneRecords.documents.find(({ id }) => id === documentId);
      if (!original) throw new Error(`Upload ${upload.id} has no document`);
      const copy = createConflictCopy(original, document);
      outbox.push(createOutboxEntry(copy, now));
      movedUploads.push(createUpload({ documentId: copy.recordId, file, replacedSha256s: [] }));
    }
  }
  return { outbox, uploads: [...keptUploads, ...movedUploads] };
}

function canReplaceFile({ replacedSha256s }: Upload, { fileSha256 }: VaultDocument): boolean {
  return fileSha256 === null || replacedSha256s.includes(fileSha256);
}

/** For a file whose document another phone deleted or replaced. No link shows the copy. */
function createConflictCopy(original: VaultDocument, current: VaultDocument | undefined): Mutation {
  const body = {
    ...documentFieldsSchema.parse(original),
    isPrivate: original.isPrivate || isPrivateDocument(current ?? original),
    positionId: null,
    linkIds: [],
  };
  return { type: 'createDocument', recordId: generateUuid(), body };
}
