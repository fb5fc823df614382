import { createBatchRunner } from './batch-runner';

const ITEMS = [{ id: 'failing' }, { id: 'second' }, { id: 'third' }];

function createFixture() {
  const attemptedIds: string[] = [];
  const runBatch = createBatchRunner(({ id }) => {
    attemptedIds.push(id);
    return id === 'failing' ? Promise.reject(new Error('failure')) : Promise.resolve();
  });
  return { attemptedIds, runBatch };
}

it('stops at the first failure', async () => {
  const { attemptedIds, runBatch } = createFixture();

  await expect(runBatch(ITEMS)).rejects.toThrow('failure');

  expect(attemptedIds).toEqual(['failing']);
});

it('runs an item that has failed after the others', async () => {
  const { attemptedIds, runBatch } = createFixture();
  await expect(runBatch(ITEMS)).rejects.toThrow('failure');

  await expect(runBatch(ITEMS)).rejects.toThrow('failure');

  expect(attemptedIds).toEqual(['failing', 'second', 'third', 'failing']);
});

it('alternates between two failing items, however often one has failed before', async () => {
  const [first, second] = [{ id: 'first' }, { id: 'second' }];
  const runBatch = createBatchRunner(({ id }) => Promise.reject(new Error(id)));
  for (let index = 0; index < 3; index += 1) await expect(runBatch([first])).rejects.toThrow();

  await expect(runBatch([first, second])).rejects.toThrow('second');
  await expect(runBatch([first, second])).rejects.toThrow('first');
});
