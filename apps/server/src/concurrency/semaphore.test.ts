import { afterEach, expect, it, vi } from 'vitest';
import { createSemaphore } from './semaphore';

const OPTIONS = { permitCount: 1, maxQueueLength: 2, timeoutMs: 1000 };
const UNAVAILABLE_ERROR = { code: 'service_unavailable', details: { retryAfterSeconds: 5 } };

const waitForever = () => new Promise<never>(() => undefined);

afterEach(() => vi.useRealTimers());

it('runs operations one after another, in order of arrival', async () => {
  const { runWithPermit } = createSemaphore(OPTIONS);
  const events: string[] = [];

  await Promise.all(
    ['a', 'b', 'c'].map((name) =>
      runWithPermit(async () => {
        events.push(`start ${name}`);
        await Promise.resolve();
        events.push(`end ${name}`);
      }),
    ),
  );

  expect(events).toEqual(['start a', 'end a', 'start b', 'end b', 'start c', 'end c']);
});

it('releases the permit of an operation that rejects', async () => {
  const { runWithPermit } = createSemaphore(OPTIONS);
  await Promise.allSettled([runWithPermit(() => Promise.reject(new Error('failed')))]);

  expect(await runWithPermit(() => Promise.resolve('done'))).toBe('done');
});

it('rejects as retryable when the queue is full', async () => {
  const { runWithPermit } = createSemaphore({ ...OPTIONS, maxQueueLength: 0 });
  void runWithPermit(waitForever);

  await expect(runWithPermit(waitForever)).rejects.toMatchObject(UNAVAILABLE_ERROR);
});

it('rejects as retryable when the wait exceeds timeoutMs', async () => {
  vi.useFakeTimers();
  const { runWithPermit } = createSemaphore(OPTIONS);
  void runWithPermit(waitForever);
  const queued = runWithPermit(waitForever);

  vi.advanceTimersByTime(1000);

  await expect(queued).rejects.toMatchObject(UNAVAILABLE_ERROR);
});

it('gives no permit to an operation whose wait timed out', async () => {
  vi.useFakeTimers();
  const { runWithPermit, isIdle } = createSemaphore(OPTIONS);

  await Promise.allSettled([
    runWithPermit(() => vi.advanceTimersByTimeAsync(1000)),
    runWithPermit(waitForever),
  ]);

  expect(isIdle()).toBe(true);
});
