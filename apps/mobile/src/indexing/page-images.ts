import type { RecognizedPage } from '@vault/domain';
import type { FileSystem } from '../platform/file-system';
import type { Platform } from '../platform/platform';

/** A4 at 200 dpi. */
export const PAGE_DIMENSION = 2339;
const THUMBNAIL_DIMENSION = 280;

export function createJpegUri(base64: string): string {
  return `data:image/jpeg;base64,${base64}`;
}

/** Resolves to the file's base64 chunks. Deletes the file, also when reading fails. */
export async function readAndDeleteFile(fileSystem: FileSystem, path: string): Promise<string[]> {
  try {
    return await fileSystem.readBase64Chunks(path);
  } finally {
    await fileSystem.deletePath(path);
  }
}

/** Resolves to the first page as a base64 JPEG. */
export async function renderThumbnail(
  { fileSystem, pdfRenderer }: Platform,
  pdfPath: string,
): Promise<string> {
  const image = await pdfRenderer.renderPage(pdfPath, 0, THUMBNAIL_DIMENSION);
  return (await readAndDeleteFile(fileSystem, image.path)).join('');
}

export async function recognizePage(
  { fileSystem, pdfRenderer, textRecognizer }: Platform,
  pdfPath: string,
  pageIndex: number,
): Promise<RecognizedPage> {
  const image = await pdfRenderer.renderPage(pdfPath, pageIndex, PAGE_DIMENSION);
  try {
    return await textRecognizer.recognizeText(image);
  } finally {
    await fileSystem.deletePath(image.path);
  }
}
