import { createFileName, PDF_MIME_TYPE } from '@vault/domain';
import { useScreenVisibility } from '../../navigation/use-screen-visibility';
import { usePlatform } from '../../platform/PlatformContext';

const MIME_TYPES = { csv: 'text/csv', pdf: PDF_MIME_TYPE };

export type FileWriter = (path: string) => Promise<void>;

/**
 * Returns a function that writes a file and opens the share sheet. It discards the file and resolves
 * to `false` when the user has left the screen, or the app has locked, during `writeFile`.
 */
export function useShareFile(title: string, extension: keyof typeof MIME_TYPES) {
  const { fileSystem, sharing } = usePlatform();
  const isScreenVisible = useScreenVisibility();

  return async (writeFile: FileWriter): Promise<boolean> => {
    const directory = await fileSystem.createTemporaryDirectory();
    const path = `${directory}/${createFileName(title, extension)}`;
    let isShared = false;
    try {
      await writeFile(path);
      if (isScreenVisible()) {
        await sharing.shareFile(path, MIME_TYPES[extension]);
        isShared = true;
      }
    } finally {
      // A shared file stays until the next start, because the target app can read it late.
      if (!isShared) await fileSystem.deletePath(directory);
    }
    return isShared;
  };
}
