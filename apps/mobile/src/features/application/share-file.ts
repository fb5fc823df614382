import { createFileName, PDF_MIME_TYPE } from '@vault/domain';
import type { Platform } from '../../platform/platform';

const MIME_TYPES = { csv: 'text/csv', pdf: PDF_MIME_TYPE };

/** A shared file stays until the next start of the app, because the target app can read it late. */
export async function shareFile(
  { fileSystem, sharing }: Platform,
  title: string,
  extension: keyof typeof MIME_TYPES,
  writeFile: (path: string) => Promise<void>,
): Promise<void> {
  const directory = await fileSystem.createTemporaryDirectory();
  const path = `${directory}/${createFileName(title, extension)}`;
  try {
    await writeFile(path);
    await sharing.shareFile(path, MIME_TYPES[extension]);
  } catch (error) {
    await fileSystem.deletePath(directory);
    throw error;
  }
}
