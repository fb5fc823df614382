import { useCallback } from 'react';
import { useLoader, type Loader } from '../../../errors/use-loader';
import { usePlatform } from '../../../platform/PlatformContext';
import { writeTemporaryPdf } from '../../vault/plaintext-files';

export interface TemporaryPdf {
  path: string;
  sizeBytes: number;
}

/** `writePdf` must be memoised. On unmount, `signal` aborts and the file is deleted. */
export function useTemporaryPdf(
  writePdf: (path: string, signal: AbortSignal) => Promise<void>,
): Loader<TemporaryPdf> {
  const { fileSystem } = usePlatform();
  const loadPdf = useCallback(
    (signal: AbortSignal) =>
      writeTemporaryPdf(fileSystem, signal, async (path) => {
        await writePdf(path, signal);
        return { path, sizeBytes: await fileSystem.getSizeBytes(path) };
      }),
    [fileSystem, writePdf],
  );
  return useLoader(loadPdf);
}
