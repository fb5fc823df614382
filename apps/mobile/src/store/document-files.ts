import { canAddDocument, type DocumentInput } from '@vault/domain';
import { v4 as generateUuid } from 'uuid';
import { buildBlobWrite } from '../database/blobs';
import type { LocalData } from '../database/local-data';
import { createUpload, type Upload } from '../database/queue-items';
import { AppError } from '../errors/app-error';
import type { FileSystem } from '../platform/file-system';
import type { SqlStatement } from '../platform/sql';
import type { AccountServices } from './local-store';
import { enqueueMutation } from './record-edits';
import { removeUnreferencedFiles } from './referenced-files';
import { selectDocument, selectDocuments, selectTier } from './selectors';

/** A validated plaintext PDF. The caller deletes it afterwards. */
export interface PdfFile {
  path: string;
  pageCount: number;
}

/** Commits the record, its file, its upload and `statements` together. Resolves to the new id. */
export async function createDocument(
  { commitChanges, platform, store }: AccountServices,
  body: DocumentInput,
  pdf: PdfFile,
  statements: SqlStatement[] = [],
): Promise<string> {
  const documentId = generateUuid();
  const { file, blobWrite } = await readPdf(platform.fileSystem, pdf);

  await commitChanges(
    (data) => {
      const now = platform.clock.getNow();
      const documentCount = selectDocuments(store.getState()).length;
      if (!canAddDocument(selectTier(store.getState(), now), documentCount)) {
        throw new AppError(
          'document_limit_reached',
          `documentCount ${documentCount} has reached maxDocumentCount`,
        );
      }
      const { outbox } = enqueueMutation(
        data,
        { type: 'createDocument', recordId: documentId, body },
        now,
      );
      return { outbox, ...enqueueUpload(data, documentId, file) };
    },
    [...blobWrite, ...statements],
  );
  return documentId;
}

/** Rejects with `not_found`, and saves nothing, when the document no longer exists. */
export async function replaceDocumentFile(
  { commitChanges, platform, store }: AccountServices,
  documentId: string,
  pdf: PdfFile,
  statements: SqlStatement[] = [],
): Promise<void> {
  const { file, blobWrite } = await readPdf(platform.fileSystem, pdf);

  await commitChanges(
    (data) => {
      if (!selectDocument(store.getState(), documentId)) {
        throw new AppError('not_found', `No document with id ${documentId}`);
      }
      return removeUnreferencedFiles({ ...data, ...enqueueUpload(data, documentId, file) });
    },
    [...blobWrite, ...statements],
  );
}

export function addFileSha256({ fileSha256s }: LocalData, fileSha256: string): string[] {
  return fileSha256s.includes(fileSha256) ? fileSha256s : [...fileSha256s, fileSha256];
}

async function readPdf(fileSystem: FileSystem, { path, pageCount }: PdfFile) {
  const fileSha256 = await fileSystem.getSha256(path);
  return {
    file: { fileSha256, pageCount, sizeBytes: await fileSystem.getSizeBytes(path) },
    blobWrite: buildBlobWrite(fileSha256, await fileSystem.readBase64Chunks(path)),
  };
}

function enqueueUpload(
  data: LocalData,
  documentId: string,
  file: Upload['file'],
): Pick<LocalData, 'uploads' | 'fileSha256s'> {
  const serverSha256 = data.server?.snapshot.documents.find(
    ({ id }) => id === documentId,
  )?.fileSha256;
  const replacedSha256s = serverSha256 ? [serverSha256] : [];
  // The superseded upload may have reached the server although its reply was lost.
  const superseded = data.uploads.find((upload) => upload.documentId === documentId);
  if (superseded) replacedSha256s.push(superseded.file.fileSha256, ...superseded.replacedSha256s);

  return {
    uploads: [
      ...data.uploads.filter((upload) => upload !== superseded),
      createUpload({ documentId, file, replacedSha256s }),
    ],
    fileSha256s: addFileSha256(data, file.fileSha256),
  };
}
