import type { DB } from '@op-engineering/op-sqlite';
import type { SqlConnection } from '../sql';

export function createSqlConnection(
  database: Pick<DB, 'execute' | 'executeBatch' | 'closeAsync'>,
): SqlConnection {
  let previousOperation: Promise<unknown> = Promise.resolve();

  // op-sqlite defers a batch but not a query or `close`, which would otherwise overtake it.
  function enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = previousOperation.then(operation, operation);
    previousOperation = result;
    return result;
  }

  return {
    async queryRows(sql, parameters) {
      const { rows } = await enqueueOperation(() => database.execute(sql, parameters));
      return rows;
    },
    async executeTransaction(statements) {
      // A batch is one transaction. op-sqlite rejects an empty one.
      if (statements.length > 0) await enqueueOperation(() => database.executeBatch(statements));
    },
    close: () => enqueueOperation(() => database.closeAsync()),
  };
}
