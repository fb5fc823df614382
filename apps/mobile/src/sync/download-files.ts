import type { VaultDocument } from '@vault/domain';
import { sendFileRequest } from '../api/file-requests';
import { buildBlobWrite, exportBlob } from '../database/blobs';
import { AppError } from '../errors/app-error';
import { withTemporaryDirectory } from '../platform/temporary-directory';
import { addFileSha256 } from '../store/document-files';
import type { AccountServices } from '../store/local-store';
import { selectDocument, selectDocuments } from '../store/selectors';
import type { RootState } from '../store/store';

function isFileOnPhone({ store }: AccountServices, fileSha256: string): boolean {
  return store.getState().data.fileSha256s.includes(fileSha256);
}

/** Returns the documents whose file is on the server, but not on this phone. */
export function findDocumentsWithoutFile(state: RootState): VaultDocument[] {
  const storedSha256s = new Set(state.data.fileSha256s);
  return selectDocuments(state).filter(
    ({ fileSha256 }) => fileSha256 !== null && !storedSha256s.has(fileSha256),
  );
}

/** Fetches a file that another phone uploaded, so that the whole vault works offline. */
export async function downloadMissingFile(
  services: AccountServices,
  { id }: VaultDocument,
): Promise<void> {
  const fileSha256 = selectDocument(services.store.getState(), id)?.fileSha256;
  if (!fileSha256 || isFileOnPhone(services, fileSha256)) return;
  await withTemporaryDirectory(services.platform.fileSystem, (directory) =>
    downloadFile(services, id, fileSha256, `${directory}/download.pdf`),
  );
}

/**
 * Writes the document's original as plaintext to `path`, downloading it if this phone lacks it.
 * `path` must be a new file in a temporary directory.
 */
export async function exportDocumentFile(
  services: AccountServices,
  { id, fileSha256 }: Pick<VaultDocument, 'id' | 'fileSha256'>,
  path: string,
): Promise<void> {
  if (fileSha256 === null) throw new AppError('file_not_stored', `Document ${id} has no file`);
  if (isFileOnPhone(services, fileSha256)) {
    await exportBlob(services.connection, services.platform.fileSystem, fileSha256, path);
  } else {
    await downloadFile(services, id, fileSha256, path);
  }
}

async function downloadFile(
  services: AccountServices,
  documentId: string,
  fileSha256: string,
  path: string,
): Promise<void> {
  const { fileSystem } = services.platform;
  await sendFileRequest(services, {
    method: 'GET',
    url: `/v1/documents/${documentId}/file`,
    headers: {},
    body: null,
    responsePath: path,
  });
  if ((await fileSystem.getSha256(path)) !== fileSha256) {
    throw new AppError(
      'network',
      `The download of document ${documentId} does not have fileSha256 ${fileSha256}`,
    );
  }
  await services.commitChanges(
    (data) => {
      if (!selectDocument(services.store.getState(), documentId)) {
        throw new AppError('not_found', `Document ${documentId} was deleted during its download`);
      }
      return { fileSha256s: addFileSha256(data, fileSha256) };
    },
    buildBlobWrite(fileSha256, await fileSystem.readBase64Chunks(path)),
  );
}
