import { useRef, useState } from 'react';
import { toFailure, type Failure } from './app-error';

export interface Action<Parameters extends unknown[] = []> {
  /** Does nothing while the action is running, so a double tap runs it once. */
  start: (...parameters: Parameters) => void;
  isRunning: boolean;
  /** Of the last run. */
  failure: Failure | null;
}

/**
 * Tracks asynchronous work that the user starts. Actions that share a banner pass the same
 * `onFailureChange`, which receives `null` at each start.
 */
export function useAction<Parameters extends unknown[]>(
  runAction: (...parameters: Parameters) => Promise<unknown>,
  onFailureChange?: (failure: Failure | null) => void,
): Action<Parameters> {
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const [failure, setFailure] = useState<Failure | null>(null);

  function updateFailure(newFailure: Failure | null): void {
    setFailure(newFailure);
    onFailureChange?.(newFailure);
  }

  async function trackAction(parameters: Parameters): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    updateFailure(null);
    try {
      await runAction(...parameters);
    } catch (error) {
      updateFailure(toFailure(error));
    }
    isRunningRef.current = false;
    setIsRunning(false);
  }

  return { start: (...parameters) => void trackAction(parameters), isRunning, failure };
}
