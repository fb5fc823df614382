import type { VaultDocument } from '@vault/domain';
import { AppError } from '../../errors/app-error';
import { createJpegUri, readAndDeleteFile } from '../../indexing/page-images';
import type { FileSystem } from '../../platform/file-system';
import { withTemporaryDirectory } from '../../platform/temporary-directory';
import type { AccountServices } from '../../store/local-store';
import { exportDocumentFile } from '../../sync/download-files';

const PREVIEW_DIMENSION = 1400;

export type DocumentFile = Pick<VaultDocument, 'id' | 'fileSha256'>;

async function exportReadablePdf(
  services: AccountServices,
  file: DocumentFile,
  path: string,
): Promise<string> {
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
    const pdfPath = await exportReadablePdf(services, file, `${directory}/document.pdf`);
    const { path, width, height } = await pdfRenderer.renderPage(pdfPath, 0, PREVIEW_DIMENSION);
    const base64Chunks = await readAndDeleteFile(fileSystem, path);
    return { uri: createJpegUri(base64Chunks.join('')), aspectRatio: width / height };
  });
}

/** Calls `writePdf` with a temporary path, whose file is deleted when `signal` aborts. */
export async function writeTemporaryPdf<Result>(
  fileSystem: FileSystem,
  signal: AbortSignal,
  writePdf: (path: string) => Promise<Result>,
): Promise<Result> {
  const directory = await fileSystem.createTemporaryDirectory();
  // The next start deletes any file that cannot be deleted now.
  const deleteDirectory = () => void fileSystem.deletePath(directory).catch(() => undefined);
  try {
    const result = await writePdf(`${directory}/document.pdf`);
    // Deleting during `writePdf` could let a later write recreate the file.
    if (signal.aborted) deleteDirectory();
    else signal.addEventListener('abort', deleteDirectory);
    return result;
  } catch (error) {
    deleteDirectory();
    throw error;
  }
}

/** Resolves to the path of a plaintext copy, which is deleted when `signal` aborts. */
export function exportUntilAborted(
  services: AccountServices,
  file: DocumentFile,
  signal: AbortSignal,
): Promise<string> {
  return writeTemporaryPdf(services.platform.fileSystem, signal, (path) =>
    exportReadablePdf(services, file, path),
  );
}
