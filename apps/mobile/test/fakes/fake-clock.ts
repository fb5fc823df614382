import type { Clock } from '@vault/domain';

/** Keeps running after it is set. It affects neither timers nor the API's clock. */
export interface FakeClock extends Clock {
  setNow: (isoTimestamp: string) => void;
  advanceTime: (durationMs: number) => void;
}

export function createFakeClock(): FakeClock {
  let offsetMs = 0;
  return {
    getNow: () => new Date(Date.now() + offsetMs),
    setNow(isoTimestamp) {
      offsetMs = Date.parse(isoTimestamp) - Date.now();
    },
    advanceTime(durationMs) {
      offsetMs += durationMs;
    },
  };
}
