import { setTimeout as sleep } from 'node:timers/promises';

const TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 10;

export async function waitUntil(predicate: () => boolean | Promise<boolean>): Promise<void> {
  const deadline = Date.now() + TIMEOUT_MS;
  while (!(await predicate())) {
    if (Date.now() > deadline) {
      throw new Error(`predicate was false for ${TIMEOUT_MS} ms: ${predicate.toString()}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
}
