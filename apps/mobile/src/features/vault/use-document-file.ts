import { useEffect, useState } from 'react';
import { useAccount } from '../../account/AccountContext';
import { toFailure, type Failure } from '../../errors/app-error';
import type { AccountServices } from '../../store/local-store';
import { useAppSelector } from '../../store/store';
import type { DocumentFile } from './plaintext-files';

interface FileState<Value> {
  value: Value | null;
  failure: Failure | null;
}

const LOADING_STATE = { value: null, failure: null };

/**
 * Runs `loadFile` for the document's current file, and again when sync has downloaded it. `signal`
 * aborts when the value is no longer in use.
 */
export function useDocumentFile<Value>(
  { id, fileSha256 }: DocumentFile,
  loadFile: (services: AccountServices, file: DocumentFile, signal: AbortSignal) => Promise<Value>,
): FileState<Value> & { retryLoad: () => void } {
  const account = useAccount();
  const isOnPhone = useAppSelector(
    ({ data }) => fileSha256 !== null && data.fileSha256s.includes(fileSha256),
  );
  const [retryCount, setRetryCount] = useState(0);
  const [state, setState] = useState<FileState<Value>>(LOADING_STATE);

  useEffect(() => {
    const controller = new AbortController();
    function settleState(settledState: FileState<Value>): void {
      if (!controller.signal.aborted) setState(settledState);
    }
    loadFile(account, { id, fileSha256 }, controller.signal).then(
      (value) => settleState({ value, failure: null }),
      (error: unknown) => settleState({ value: null, failure: toFailure(error) }),
    );
    return () => {
      controller.abort();
      setState(LOADING_STATE);
    };
  }, [account, fileSha256, id, isOnPhone, loadFile, retryCount]);

  return { ...state, retryLoad: () => setRetryCount(retryCount + 1) };
}
