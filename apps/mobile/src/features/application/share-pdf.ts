import { createFileName, PDF_MIME_TYPE } from '@vault/domain';
import type { Platform } from '../../platform/platform';

/** A shared file stays until the next start of the app, because the target app can read it late. */
export async function sharePdf(
  { fileSystem, sharing }: Platform,
  title: string,
  writePdf: (path: string) => Promise<void>,
): Promise<void> {
  const directory = await fileSystem.createTemporaryDirectory();
  const path = `${directory}/${createFileName(title, 'pdf')}`;
  try {
    await writePdf(path);
    await sharing.shareFile(path, PDF_MIME_TYPE);
  } catch (error) {
    await fileSystem.deletePath(directory);
    throw error;
  }
}
