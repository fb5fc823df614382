import { PDF_MIME_TYPE, uploadTicketSchema } from '@vault/domain';
import { sendFileRequest } from '../api/file-requests';
import { parseResponse } from '../api/http-client';
import { exportBlob } from '../database/blobs';
import type { QueueItem, Upload } from '../database/queue-items';
import { AppError, hasErrorCode, isRefusal, toFailure } from '../errors/app-error';
import { withTemporaryDirectory } from '../platform/temporary-directory';
import type { AccountServices } from '../store/local-store';
import { activityChanged } from '../store/store';
import { findReadyUploads, updateQueueItem } from './queue-order';

/** Records the API's acknowledgement or refusal. Rejects when a later attempt can succeed. */
export async function uploadFile(services: AccountServices, upload: Upload): Promise<void> {
  const { commitChanges, store } = services;
  if (!isUploadReady(services, upload)) return;
  try {
    reportProgress(services, upload, 0);
    const outcome = await sendUpload(services, upload);
    await commitChanges(({ uploads }) => ({
      uploads: updateQueueItem(uploads, upload.id, outcome),
    }));
    store.dispatch(activityChanged({ uploadFailure: null }));
  } finally {
    store.dispatch(activityChanged({ activeUpload: null }));
  }
}

/** Becomes `false` when the user edits, replaces or deletes the document. */
function isUploadReady({ store }: AccountServices, upload: Upload): boolean {
  return findReadyUploads(store.getState().data).includes(upload);
}

async function sendUpload(services: AccountServices, upload: Upload): Promise<Partial<QueueItem>> {
  try {
    await transferFile(services, upload).catch((error: unknown) => {
      if (!hasErrorCode(error, 'invalid_upload_ticket')) throw error;
      return transferFile(services, upload);
    });
    return { isAcknowledged: true };
  } catch (error) {
    if (!isUploadReady(services, upload)) return {};
    // The next attempt gets a new ticket, and `reconcileUploads` resolves the conflicts before it.
    if (hasErrorCode(error, 'invalid_upload_ticket', 'not_found', 'file_version_conflict')) {
      throw error;
    }
    const failure = toFailure(error);
    if (!isRefusal(failure)) throw error;
    return { refusal: failure };
  }
}

/**
 * Always starts with a new ticket, whose request also renews an expired access token. Android can
 * report an early 401 or 403 of a large body as a network error, so the PUT cannot be relied on.
 */
async function transferFile(services: AccountServices, upload: Upload): Promise<void> {
  const { fileSystem } = services.platform;
  const { fileSha256, sizeBytes } = upload.file;
  const url = await requestUploadPath(services, upload);

  await withTemporaryDirectory(fileSystem, async (directory) => {
    const filePath = `${directory}/upload.pdf`;
    const responsePath = `${directory}/response.json`;
    await exportBlob(services.connection, fileSystem, fileSha256, filePath);
    if (!isUploadReady(services, upload)) throw new Error(`Upload ${upload.id} is not ready`);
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
  });
}

async function requestUploadPath(services: AccountServices, upload: Upload): Promise<string> {
  const { server } = services.store.getState().data;
  const document = server?.snapshot.documents.find(({ id }) => id === upload.documentId);
  // Only while the upload is queued has `reconcileUploads` allowed it to replace this version.
  if (!document || !isUploadReady(services, upload)) {
    throw new Error(`Upload ${upload.id} is not ready`);
  }

  const response = await services.api.post(`/v1/documents/${document.id}/upload-tickets`, {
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
