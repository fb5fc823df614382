import type { Platform } from './platform';

/** Deletes the plaintext pages of an interrupted scan, which `deleteTemporaryFiles` keeps. */
export async function deleteScannedPages({ camera, fileSystem }: Platform): Promise<void> {
  for (const path of await camera.listScannedPages()) await fileSystem.deletePath(path);
}
