import { isPrivateDocument, type VaultDocument } from '@vault/domain';
import type { Account } from '../../../account/account';
import { AppError, isRefusal, type Failure } from '../../../errors/app-error';
import { selectDocument } from '../../../store/selectors';
import type { AppStore, RootState } from '../../../store/store';
import { selectIsConnected, selectSyncStatus } from '../../../store/sync-selectors';
import { hasRedaction } from '../redactions';

/**
 * Resolves when the server has every queued edit and upload of `documents`, so that a copy made
 * there overtakes none. Rejects when a document now reveals more than it does in `documents`.
 */
export async function waitForBackup(
  { store, sync }: Account,
  documents: VaultDocument[],
): Promise<void> {
  const documentIds = documents.map(({ id }) => id);
  const findUnsentIds = () =>
    documentIds.filter((id) => selectSyncStatus(store.getState(), id).syncState !== 'synced');

  await sync.flushRecords(documentIds);
  const previousFailure = store.getState().activity.uploadFailure;
  // Ends the backoff of an upload that failed earlier.
  for (const id of findUnsentIds()) await sync.retryRecord(id);

  while (findUnsentIds().length > 0) {
    for (const id of findUnsentIds()) assertBackupRunning(store.getState(), id, previousFailure);
    await waitForStateChange(store);
  }
  for (const document of documents) assertUnchanged(store.getState(), document);
}

function waitForStateChange(store: AppStore): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = store.subscribe(() => {
      unsubscribe();
      resolve();
    });
  });
}

/** `previousFailure` stays in the state until the retry ends, so it is not the retry's outcome. */
function assertBackupRunning(
  state: RootState,
  documentId: string,
  previousFailure: Failure | null,
): void {
  const message = `Document ${documentId} is not backed up`;
  if (!selectIsConnected(state)) throw new AppError('network', message);
  const status = selectSyncStatus(state, documentId);
  if (status.syncState !== 'failed' || status.failure === previousFailure) return;
  const { code, details } = status.failure;
  throw new AppError(isRefusal(status.failure) ? 'changes_not_synced' : code, message, details);
}

function assertUnchanged(state: RootState, expected: VaultDocument): void {
  const current = selectDocument(state, expected.id);
  const isUnchanged =
    current?.fileSha256 === expected.fileSha256 &&
    isPrivateDocument(current) === isPrivateDocument(expected) &&
    expected.redactions.every((box) => hasRedaction(current.redactions, box));
  if (isUnchanged) return;
  throw new AppError(
    'document_changed',
    `The file, privacy or redactions of document ${expected.id} changed`,
  );
}
