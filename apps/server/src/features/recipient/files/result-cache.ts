import { LRUCache } from 'lru-cache';

/** Also how long content of a deleted document or account can remain in memory. */
const LIFETIME_MS = 10 * 60_000;

type ComputeValue<Value> = () => Value | Promise<Value>;

export interface ResultCache<Value> {
  /** Concurrent calls with one `key` share one computation. A failure is not cached. */
  getOrCompute: (key: unknown[], computeValue: ComputeValue<Value>) => Promise<Value>;
}

export function createResultCache<Value extends object>(
  maxSizeBytes: number,
  getSizeBytes: (value: Value) => number,
): ResultCache<Value> {
  const cache = new LRUCache<string, Value, ComputeValue<Value>>({
    maxSize: maxSizeBytes,
    sizeCalculation: getSizeBytes,
    ttl: LIFETIME_MS,
    ttlAutopurge: true,
    // Otherwise, evicting a pending entry rejects the requests that wait for it.
    ignoreFetchAbort: true,
    fetchMethod: (_key, _staleValue, { context: computeValue }) => computeValue(),
  });
  return {
    getOrCompute: (key, computeValue) =>
      cache.forceFetch(JSON.stringify(key), { context: computeValue }),
  };
}
