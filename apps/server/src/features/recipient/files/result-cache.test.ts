import { describe, expect, it } from 'vitest';
import { createResultCache } from './result-cache';

function createTextCache(maxSizeBytes: number) {
  const cache = createResultCache<Buffer>(maxSizeBytes, (value) => value.length);
  async function getText(key: string, computedText: string): Promise<string> {
    return String(
      await cache.getOrCompute([key], () => Promise.resolve(Buffer.from(computedText))),
    );
  }
  return { cache, getText };
}

describe('createResultCache', () => {
  it('shares one computation between concurrent calls', async () => {
    const { getText } = createTextCache(10);

    expect(await Promise.all([getText('a', 'first'), getText('a', 'second')])).toEqual([
      'first',
      'first',
    ]);
  });

  it('evicts the oldest value beyond maxSizeBytes', async () => {
    const { getText } = createTextCache(10);
    await getText('a', 'first');
    await getText('b', 'second');

    expect(await getText('a', 'third')).toBe('third');
  });

  it('returns a value that exceeds maxSizeBytes', async () => {
    expect(await createTextCache(2).getText('a', 'first')).toBe('first');
  });

  it('does not cache a failure', async () => {
    const { cache, getText } = createTextCache(10);
    await expect(
      cache.getOrCompute(['a'], () => Promise.reject(new Error('Simulated'))),
    ).rejects.toThrow('Simulated');

    expect(await getText('a', 'second')).toBe('second');
  });
});
