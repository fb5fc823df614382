import { useEffect, useState } from 'react';
import { toFailure, type Failure } from './app-error';

/** Both fields are `null` while loading. */
interface LoaderState<Value> {
  value: Value | null;
  failure: Failure | null;
}

export interface Loader<Value> extends LoaderState<Value> {
  retryLoad: () => void;
}

const LOADING_STATE = { value: null, failure: null };

/**
 * Calls `loadValue` on mount and whenever its identity changes, so it must be memoised. `signal`
 * aborts when the value is no longer in use.
 */
export function useLoader<Value>(
  loadValue: (signal: AbortSignal) => Promise<Value>,
): Loader<Value> {
  const [state, setState] = useState<LoaderState<Value>>(LOADING_STATE);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    const controller = new AbortController();
    function storeResult(result: LoaderState<Value>): void {
      if (!controller.signal.aborted) setState(result);
    }

    loadValue(controller.signal).then(
      (value) => storeResult({ value, failure: null }),
      (error: unknown) => storeResult({ value: null, failure: toFailure(error) }),
    );
    return () => {
      controller.abort();
      setState(LOADING_STATE);
    };
  }, [loadValue, retryCount]);

  return { ...state, retryLoad: () => setRetryCount(retryCount + 1) };
}
