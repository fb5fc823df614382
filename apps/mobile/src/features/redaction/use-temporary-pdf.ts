import { useEffect, useState } from 'react';
import { toFailure, type Failure } from '../../errors/app-error';
import { usePlatform } from '../../platform/PlatformContext';
import { withTemporaryDirectory } from '../../platform/temporary-directory';

export interface TemporaryPdf {
  path: string;
  sizeBytes: number;
}

/** Holds the file that `writePdf` creates, and deletes it on unmount, when `signal` aborts too. */
export function useTemporaryPdf(writePdf: (path: string, signal: AbortSignal) => Promise<void>) {
  const { fileSystem } = usePlatform();
  const [pdf, setPdf] = useState<TemporaryPdf | null>(null);
  const [failure, setFailure] = useState<Failure | null>(null);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const abortEvent = new Promise((resolve) => signal.addEventListener('abort', resolve));

    withTemporaryDirectory(fileSystem, async (directory) => {
      const path = `${directory}/document.pdf`;
      await writePdf(path, signal);
      const sizeBytes = await fileSystem.getSizeBytes(path);
      if (!signal.aborted) setPdf({ path, sizeBytes });
      await abortEvent;
    }).catch((error: unknown) => {
      if (!signal.aborted) setFailure(toFailure(error));
    });

    return () => {
      controller.abort();
      setPdf(null);
      setFailure(null);
    };
  }, [fileSystem, retryCount, writePdf]);

  return { pdf, failure, retryWrite: () => setRetryCount(retryCount + 1) };
}
