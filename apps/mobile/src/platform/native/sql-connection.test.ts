import { createSqlConnection } from './sql-connection';

/** Like op-sqlite, the fake starts a batch only on the next turn of the event loop. */
function createConnection(batchError: Error | null) {
  const calls: string[] = [];
  const connection = createSqlConnection({
    execute: () => {
      calls.push('query');
      return Promise.resolve({ rows: [{ count: 1 }], rowsAffected: 0 });
    },
    executeBatch: async () => {
      await new Promise((resolve) => setImmediate(resolve));
      calls.push('batch');
      if (batchError) throw batchError;
      return {};
    },
    closeAsync: () => {
      calls.push('close');
      return Promise.resolve();
    },
  });
  return { connection, calls };
}

it('runs a query and a close after an earlier transaction', async () => {
  const { connection, calls } = createConnection(null);

  await Promise.all([
    connection.executeTransaction([['DELETE FROM outbox', []]]),
    connection.queryRows('SELECT 1', []),
    connection.close(),
  ]);

  expect(calls).toEqual(['batch', 'query', 'close']);
});

it('runs the next query after a failed transaction', async () => {
  const { connection } = createConnection(new Error('database or disk is full'));

  const transaction = connection.executeTransaction([['DELETE FROM outbox', []]]);

  await expect(transaction).rejects.toThrow('database or disk is full');
  expect(await connection.queryRows('SELECT 1', [])).toEqual([{ count: 1 }]);
});

it('sends no batch for an empty transaction', async () => {
  const { connection, calls } = createConnection(null);

  await connection.executeTransaction([]);

  expect(calls).toEqual([]);
});
