import { expect, it } from 'vitest';
import { createConcurrencyLimiter } from './concurrency-limiter';

const LIMIT = { name: 'limit', maxCount: 2 };

it('rejects the operations beyond maxCount and a queue of 250', async () => {
  const { runWithLimit } = createConcurrencyLimiter();

  const results = await Promise.allSettled(
    Array.from({ length: 300 }, () => runWithLimit(LIMIT, 'a', () => Promise.resolve())),
  );

  expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(252);
});

it('does not queue an operation behind those of another subject', async () => {
  const { runWithLimit } = createConcurrencyLimiter();
  const waitForever = () => new Promise<never>(() => undefined);
  void runWithLimit(LIMIT, 'a', waitForever);
  void runWithLimit(LIMIT, 'a', waitForever);

  expect(await runWithLimit(LIMIT, 'b', () => Promise.resolve('done'))).toBe('done');
});
