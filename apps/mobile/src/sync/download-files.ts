import type { VaultDocument } from '@vault/domain';
import { sendFileRequest } from '../api/file-requests';
import { runEach } from '../async/run-each';
import { buildBlobWrite, exportBlob } from '../database/blobs';
import { AppError } from '../errors/app-error';
import { withTemporaryDirectory } from '../platform/temporary-directory';
import { addFileSha256 } from '../store/document-files';
import type { AccountServices } from '../store/local-store';

function isFileOnPhone({ store }: AccountServices, fileSha256: string): boolean {
  return store.getState().data.fileSha256s.includes(fileSha256);
}

/** Fetches the files that other phones uploaded, so that the whole vault works offline. */
export function downloadMissingFiles(services: AccountServices): Promise<void> {
  const { server, fileSha256s } = services.store.getState().data;
  const storedSha256s = new Set<string | null>(fileSha256s);
  const documents = server?.snapshot.documents.filter(
    ({ fileSha256 }) => !storedSha256s.has(fileSha256),
  );

  return runEach(documents ?? [], async ({ id, fileSha256 }) => {
    if (fileSha256 === null || isFileOnPhone(services, fileSha256)) return;
    // While the API is unreachable, trying every file would only drain the battery.
    const { isConnected, recordFailure } = services.store.getState().activity;
    if (!isConnected || recordFailure) return;
    await withTemporaryDirectory(services.platform.fileSystem, (directory) =>
      downloadFile(services, id, fileSha256, `${directory}/download.pdf`),
    );
  });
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
    (data) => ({ fileSha256s: addFileSha256(data, fileSha256) }),
    buildBlobWrite(fileSha256, await fileSystem.readBase64Chunks(path)),
  );
}
