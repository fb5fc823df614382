import { DateTime, type DurationLike } from 'luxon';

export function createFakeClock(startTime: string) {
  let now = DateTime.fromISO(startTime, { zone: 'utc' });
  return {
    getNow: () => now.toJSDate(),
    setNow(time: string): void {
      now = DateTime.fromISO(time, { zone: 'utc' });
    },
    advanceBy(duration: DurationLike): void {
      now = now.plus(duration);
    },
  };
}
