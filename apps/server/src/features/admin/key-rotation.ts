import type { DataDependencies } from '../../dependencies';
import { runForAllUsers } from './all-users';

/**
 * Wraps every data key with the first of `MASTER_KEYS`, and returns how many changed. The data keys
 * stay the same, so no file is rewritten. Safe to interrupt, and to run while instances serve.
 */
export async function rotateMasterKey({ database, keyring }: DataDependencies): Promise<number> {
  let rewrappedCount = 0;
  await runForAllUsers(database, async (user) => {
    if (keyring.usesCurrentMasterKey(user)) return;
    await database
      .updateTable('users')
      .set({ wrappedDataKey: keyring.rewrapDataKey(user) })
      .where('id', '=', user.id)
      .execute();
    rewrappedCount += 1;
  });
  return rewrappedCount;
}
