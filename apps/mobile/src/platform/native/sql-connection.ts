import type { DB } from '@op-engineering/op-sqlite';
import { createMutex } from '../../async/mutex';
import type { SqlConnection } from '../sql';

export function createSqlConnection(
  database: Pick<DB, 'execute' | 'executeBatch' | 'closeAsync'>,
): SqlConnection {
  // op-sqlite defers a batch but not a query or `close`, which would otherwise overtake it.
  const runExclusively = createMutex();

  return {
    async queryRows(sql, parameters) {
      const { rows } = await runExclusively(() => database.execute(sql, parameters));
      return rows;
    },
    async executeTransaction(statements) {
      // A batch is one transaction. op-sqlite rejects an empty one.
      if (statements.length > 0) await runExclusively(() => database.executeBatch(statements));
    },
    close: () => runExclusively(() => database.closeAsync()),
  };
}
