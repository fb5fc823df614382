import { useRef, useState } from 'react';
import { toFailure, type Failure } from './app-error';

export interface Action<Parameters extends unknown[] = []> {
  /** Does nothing while the action is running, so a double tap runs it once. */
  start: (...parameters: Parameters) => void;
  isRunning: boolean;
  /** Of the last run. */
  failure: Failure | null;
}

/** Tracks asynchronous work that the user starts. */
export function useAction<Parameters extends unknown[]>(
  runAction: (...parameters: Parameters) => Promise<unknown>,
): Action<Parameters> {
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const [failure, setFailure] = useState<Failure | null>(null);

  async function trackAction(parameters: Parameters): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    setFailure(null);
    try {
      await runAction(...parameters);
    } catch (error) {
      setFailure(toFailure(error));
    }
    isRunningRef.current = false;
    setIsRunning(false);
  }

  return { start: (...parameters) => void trackAction(parameters), isRunning, failure };
}
