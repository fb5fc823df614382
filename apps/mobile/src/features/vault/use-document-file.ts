import { useCallback, useEffect, useEffectEvent } from 'react';
import { useAccount } from '../../account/AccountContext';
import { useLoader, type Loader } from '../../errors/use-loader';
import type { AccountServices } from '../../store/local-store';
import { useAppSelector } from '../../store/store';
import type { DocumentFile } from './plaintext-files';

/** Loads the document's current file. A failed load is retried when sync has downloaded the file. */
export function useDocumentFile<Value>(
  { id, fileSha256 }: DocumentFile,
  loadFile: (services: AccountServices, file: DocumentFile, signal: AbortSignal) => Promise<Value>,
): Loader<Value> {
  const account = useAccount();
  const isDownloaded = useAppSelector(
    ({ data }) => fileSha256 !== null && data.fileSha256s.includes(fileSha256),
  );
  const loader = useLoader(
    useCallback(
      (signal) => loadFile(account, { id, fileSha256 }, signal),
      [account, fileSha256, id, loadFile],
    ),
  );

  const retryFailedLoad = useEffectEvent(() => {
    if (loader.failure) loader.retryLoad();
  });
  useEffect(() => {
    if (isDownloaded) retryFailedLoad();
  }, [isDownloaded]);

  return loader;
}
