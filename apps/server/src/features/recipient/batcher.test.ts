import { describe, expect, it } from 'vitest';
import { createBatcher } from './batcher';

/** Each output names its input and the inputs of its batch. A batch with the input "!" fails. */
function createEchoBatcher() {
  return createBatcher((_key: string, inputs: string[]) => {
    if (inputs.includes('!')) return Promise.reject(new Error('Simulated failure'));
    return Promise.resolve(inputs.map((input) => `${input} in ${inputs.join('')}`));
  });
}

describe('createBatcher', () => {
  it('puts calls that arrive during a batch into the next one', async () => {
    const runInBatch = createEchoBatcher();

    const outputs = await Promise.all(['a', 'b', 'c'].map((input) => runInBatch('key', input)));

    expect(outputs).toEqual(['a in a', 'b in bc', 'c in bc']);
  });

  it('never mixes keys', async () => {
    const runInBatch = createEchoBatcher();

    const outputs = await Promise.all(['a', 'b', 'c'].map((input) => runInBatch(input, input)));

    expect(outputs).toEqual(['a in a', 'b in b', 'c in c']);
  });

  it('continues after a failed batch', async () => {
    const runInBatch = createEchoBatcher();

    const results = await Promise.allSettled([runInBatch('key', '!'), runInBatch('key', 'a')]);

    expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
  });
});
