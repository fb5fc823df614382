import type { VaultDocument } from '@vault/domain';
import { createBatchRunner } from '../async/batch-runner';
import { createRetryLoop, type RetryLoop } from '../async/retry-loop';
import type { Upload } from '../database/queue-items';
import { toFailure } from '../errors/app-error';
import type { AccountServices } from '../store/local-store';
import { activityChanged, type RootState } from '../store/store';
import { selectEditFailure } from '../store/sync-selectors';
import { downloadMissingFile, findDocumentsWithoutFile } from './download-files';
import { findReadyUploads } from './queue-order';
import { uploadFile } from './upload-files';

/** While this is `false`, only the record loop contacts the API. */
export function selectCanTransferFiles({ activity }: RootState): boolean {
  return activity.hasCheckedEpoch && activity.recordFailure === null;
}

/** A failed edit does not fail the run, because the other records are synced. */
export function createRecordLoop(services: AccountServices, task: () => Promise<void>): RetryLoop {
  const hasFailedEdit = () => selectEditFailure(services.store.getState()) !== null;
  return createRetryLoop(() => trackFailure(services, 'recordFailure', task), hasFailedEdit);
}

/** `requestSnapshot` follows each batch, because only a snapshot settles an upload's outcome. */
export function createUploadLoop(
  services: AccountServices,
  requestSnapshot: () => void,
): RetryLoop {
  const uploadFiles = createBatchRunner((upload: Upload) => uploadFile(services, upload));
  return createRetryLoop(() =>
    trackFailure(services, 'uploadFailure', async () => {
      const state = services.store.getState();
      const uploads = findReadyUploads(state.data);
      if (uploads.length === 0 || !selectCanTransferFiles(state)) return;
      await uploadFiles(uploads).finally(requestSnapshot);
    }),
  );
}

/** `requestSnapshot` follows a failure, because another phone can have replaced the file. */
export function createDownloadLoop(
  services: AccountServices,
  requestSnapshot: () => void,
): RetryLoop {
  const downloadFiles = createBatchRunner((document: VaultDocument) =>
    downloadMissingFile(services, document),
  );
  return createRetryLoop(async () => {
    const state = services.store.getState();
    if (!selectCanTransferFiles(state)) return;
    await downloadFiles(findDocumentsWithoutFile(state)).catch((error: unknown) => {
      requestSnapshot();
      throw error;
    });
  });
}

async function trackFailure(
  { store }: AccountServices,
  field: 'recordFailure' | 'uploadFailure',
  task: () => Promise<void>,
): Promise<void> {
  try {
    await task();
    store.dispatch(activityChanged({ [field]: null }));
  } catch (error) {
    store.dispatch(activityChanged({ [field]: toFailure(error) }));
    throw error;
  }
}
