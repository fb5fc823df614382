export const DEFAULT_TIME_ZONE = 'Europe/Berlin';

export function setSystemTimeZone(timeZone: string): void {
  // The global `process` is Jest's copy, and `Date` ignores changes to its environment.
  process.getBuiltinModule('node:process').env.TZ = timeZone;
}
