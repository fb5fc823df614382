import type { VaultDocument } from '@vault/domain';
import { AppError } from '../../errors/app-error';
import { createJpegUri, readAndDeleteFile } from '../../indexing/page-images';
import { withTemporaryDirectory } from '../../platform/temporary-directory';
import type { AccountServices } from '../../store/local-store';
import { exportDocumentFile } from '../../sync/download-files';

const PREVIEW_DIMENSION = 1400;

export type DocumentFile = Pick<VaultDocument, 'id' | 'fileSha256'>;

async function exportReadablePdf(
  services: AccountServices,
  file: DocumentFile,
  directory: string,
): Promise<string> {
  const path = `${directory}/document.pdf`;
  await exportDocumentFile(services, file, path);
  const { status } = await services.platform.pdfRenderer.inspectPdf(path);
  if (status !== 'readable') {
    throw new AppError('invalid_pdf', `The file of document ${file.id} has status ${status}`);
  }
  return path;
}

/** The image exists only in memory: no file remains when the promise settles. */
export function renderFirstPage(
  services: AccountServices,
  file: DocumentFile,
): Promise<{ uri: string; aspectRatio: number }> {
  const { fileSystem, pdfRenderer } = services.platform;
  return withTemporaryDirectory(fileSystem, async (directory) => {
    const pdfPath = await exportReadablePdf(services, file, directory);
    const { path, width, height } = await pdfRenderer.renderPage(pdfPath, 0, PREVIEW_DIMENSION);
    const base64Chunks = await readAndDeleteFile(fileSystem, path);
    return { uri: createJpegUri(base64Chunks.join('')), aspectRatio: width / height };
  });
}

/** Resolves to the path of a plaintext copy, which is deleted when `signal` aborts. */
export async function exportUntilAborted(
  services: AccountServices,
  file: DocumentFile,
  signal: AbortSignal,
): Promise<string> {
  const { fileSystem } = services.platform;
  const directory = await fileSystem.createTemporaryDirectory();
  const deleteDirectory = () => void fileSystem.deletePath(directory);
  try {
    return await exportReadablePdf(services, file, directory);
  } finally {
    // Deleting during the export could let a later write recreate the file.
    if (signal.aborted) deleteDirectory();
    else signal.addEventListener('abort', deleteDirectory);
  }
}
