import { PDF_MIME_TYPE, uploadTicketSchema } from '@vault/domain';
import { sendFileRequest } from '../api/file-requests';
import { parseResponse } from '../api/http-client';
import { runEach } from '../async/run-each';
import { exportBlob } from '../database/blobs';
import type { QueueItem, Upload } from '../database/queue-items';
import { AppError, hasErrorCode, isRefusal, toFailure } from '../errors/app-error';
import { withTemporaryDirectory } from '../platform/temporary-directory';
import type { AccountServices } from '../store/local-store';
import { activityChanged } from '../store/store';
import { findReadyUploads, updateQueueItem } from './queue-order';

/** `requestSnapshot` is called after each attempt, whose outcome only a snapshot settles. */
export function uploadFiles(services: AccountServices, requestSnapshot: () => void): Promise<void> {
  const { commitChanges, store } = services;

  return runEach(findReadyUploads(store.getState().data), async (upload) => {
    // The document can have been edited or deleted during an earlier upload.
    if (!findReadyUploads(store.getState().data).includes(upload)) return;
    try {
      reportProgress(services, upload, 0);
      const outcome = await sendUpload(services, upload);
      await commitChanges(({ uploads }) => ({
        uploads: updateQueueItem(uploads, upload.id, outcome),
      }));
    } finally {
      store.dispatch(activityChanged({ activeUpload: null }));
      requestSnapshot();
    }
  });
}

async function sendUpload(services: AccountServices, upload: Upload): Promise<Partial<QueueItem>> {
  const { fileSystem } = services.platform;
  try {
    await withTemporaryDirectory(fileSystem, (directory) =>
      transferFile(services, upload, directory),
    );
    return { isAcknowledged: true };
  } catch (error) {
    // The next attempt gets a new ticket, and `reconcileSnapshot` resolves the conflicts before it.
    if (hasErrorCode(error, 'invalid_upload_ticket', 'not_found', 'file_version_conflict'))
      throw error;
    const failure = toFailure(error);
    if (!isRefusal(failure)) throw error;
    return { refusal: failure };
  }
}

async function transferFile(
  services: AccountServices,
  upload: Upload,
  directory: string,
): Promise<void> {
  const { fileSystem } = services.platform;
  const { fileSha256, sizeBytes } = upload.file;
  const url = await requestUploadPath(services, upload);
  const filePath = `${directory}/upload.pdf`;
  const responsePath = `${directory}/response.json`;

  await exportBlob(services.connection, fileSystem, fileSha256, filePath);
  await sendFileRequest(services, {
    method: 'PUT',
    url,
    headers: { 'Content-Type': PDF_MIME_TYPE },
    body: { filePath },
    responsePath,
    onUploadProgress: ({ transferredBytes }) =>
      reportProgress(services, upload, transferredBytes / sizeBytes),
  });
  if (!(await fileSystem.readText(responsePath)).includes(fileSha256)) {
    throw new AppError('network', `The response does not confirm fileSha256 ${fileSha256}`);
  }
}

async function requestUploadPath({ api, store }: AccountServices, upload: Upload): Promise<string> {
  const { server, uploads } = store.getState().data;
  const document = server?.snapshot.documents.find(({ id }) => id === upload.documentId);
  // Only while the upload is queued has `reconcileSnapshot` allowed it to replace this version.
  if (!document || !uploads.includes(upload))
    throw new AppError('not_found', `Upload ${upload.id} is no longer queued`);

  const response = await api.post(`/v1/documents/${document.id}/upload-tickets`, {
    sizeBytes: upload.file.sizeBytes,
    baseFileVersion: document.fileVersion,
  });
  // Dropping the origin ensures that the access token goes only to the configured API.
  return parseResponse(uploadTicketSchema, response).uploadUrl.replace(/^https?:\/\/[^/]+/, '');
}

function reportProgress(
  { store }: AccountServices,
  { documentId }: Upload,
  progress: number,
): void {
  store.dispatch(activityChanged({ activeUpload: { documentId, progress } }));
}
