import type { Platform } from '../../../src/platform/platform';
import type { SqlConnection } from '../../../src/platform/sql';

/** The lifetime of one app process. Afterwards none of its storage calls has an effect. */
export interface ProcessLifetime {
  isTerminated: () => boolean;
  terminateProcess: () => void;
  /** Terminates the process after it has passed `checkpointCount` more checkpoints. */
  scheduleTermination: (checkpointCount: number) => void;
  /** Throws when the process is, or thereby becomes, terminated. */
  passCheckpoint: () => void;
}

export function createProcessLifetime(onTermination: () => void): ProcessLifetime {
  let remainingCheckpointCount = Infinity;
  let isTerminated = false;

  function terminateProcess(): void {
    isTerminated = true;
    onTermination();
  }

  return {
    isTerminated: () => isTerminated,
    terminateProcess,
    scheduleTermination(checkpointCount) {
      remainingCheckpointCount = checkpointCount;
    },
    passCheckpoint() {
      if (remainingCheckpointCount === 0) terminateProcess();
      remainingCheckpointCount -= 1;
      if (isTerminated) throw new Error('The process is terminated');
    },
  };
}

/** Puts a checkpoint before and after each call to the database and to the secret store. */
export function createTerminablePlatform(platform: Platform, lifetime: ProcessLifetime): Platform {
  const { secretStore, sqlDriver } = platform;

  async function runOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    lifetime.passCheckpoint();
    const result = await operation();
    lifetime.passCheckpoint();
    return result;
  }

  function wrapConnection(connection: SqlConnection): SqlConnection {
    return {
      queryRows: (sql, parameters) => runOperation(() => connection.queryRows(sql, parameters)),
      executeTransaction: (statements) =>
        runOperation(() => connection.executeTransaction(statements)),
      close: connection.close,
    };
  }

  return {
    ...platform,
    sqlDriver: {
      ...sqlDriver,
      openDatabase: async (name, key) => wrapConnection(await sqlDriver.openDatabase(name, key)),
    },
    secretStore: {
      getSecret: (name) => runOperation(() => secretStore.getSecret(name)),
      deleteSecret: (name) => runOperation(() => secretStore.deleteSecret(name)),
      // As on iOS, where a termination between the two calls loses the secret.
      async setSecret(name, value) {
        await runOperation(() => secretStore.deleteSecret(name));
        await runOperation(() => secretStore.setSecret(name, value));
      },
    },
  };
}
