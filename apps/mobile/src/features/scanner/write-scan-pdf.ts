import { exportBlob } from '../../database/blobs';
import type { FileSystem } from '../../platform/file-system';
import type { SqlConnection } from '../../platform/sql';
import { withTemporaryDirectory } from '../../platform/temporary-directory';
import { buildPdfSegments, type JpegPage } from './pdf-segments';
import { getPageBlobKey, type DraftPage } from './scan-draft';

async function joinJpegs(fileSystem: FileSystem, pages: JpegPage[], path: string): Promise<void> {
  let bufferedText = '';
  for (const segment of buildPdfSegments(pages)) {
    if (typeof segment === 'string') {
      bufferedText += segment;
    } else {
      await fileSystem.appendText(path, bufferedText);
      await fileSystem.appendFile(path, segment.path);
      bufferedText = '';
    }
  }
  await fileSystem.appendText(path, bufferedText);
}

/** Writes `pages` as a plaintext PDF to `pdfPath`, which must not exist. Re-encodes nothing. */
export function writeScanPdf(
  connection: SqlConnection,
  fileSystem: FileSystem,
  pages: DraftPage[],
  pdfPath: string,
): Promise<void> {
  return withTemporaryDirectory(fileSystem, async (directory) => {
    const jpegPages: JpegPage[] = [];
    for (const { id, ...page } of pages) {
      const path = `${directory}/${id}.jpg`;
      await exportBlob(connection, fileSystem, getPageBlobKey(id), path);
      jpegPages.push({ ...page, path, sizeBytes: await fileSystem.getSizeBytes(path) });
    }
    await joinJpegs(fileSystem, jpegPages, pdfPath);
  });
}
