import { EMPTY_FILE_FIELDS } from '@vault/domain';
import type { DataDependencies } from '../../dependencies';
import { StartupError } from '../../startup-error';
import { listKeys } from '../../storage/file-store';
import { getOriginalKey, listReferencedKeys } from '../files/file-keys';
import { listStoredVersions } from '../files/files.repository';
import { runForAllUsers } from './all-users';

const COLUMNS_WITHOUT_FILE = { ...EMPTY_FILE_FIELDS, template: null };

/**
 * Removes references to files that the store lacks, and returns the count of missing originals.
 * Otherwise an upload of the phone's copy would be skipped as a duplicate of the lost file.
 */
export async function detachMissingFiles(
  dependencies: DataDependencies,
  confirmedCount: number,
): Promise<number> {
  const { idsWithoutOriginal, idsWithoutTemplate } = await findIncompleteDocuments(dependencies);
  const missingFileCount = idsWithoutOriginal.length;
  if (missingFileCount > confirmedCount) {
    throw new StartupError(
      `missingFileCount is ${missingFileCount}: the file store lacks originals that the database ` +
        `lists. Restore them and repeat, or accept their loss with --confirm ${missingFileCount}.`,
    );
  }

  const documents = dependencies.database.updateTable('documents');
  for (const id of idsWithoutOriginal) {
    await documents.set(COLUMNS_WITHOUT_FILE).where('id', '=', id).execute();
  }
  // The next request builds the template again.
  for (const id of idsWithoutTemplate) {
    await documents.set({ template: null }).where('id', '=', id).execute();
  }
  return missingFileCount;
}

async function findIncompleteDocuments({ database, fileStore, keyring }: DataDependencies) {
  const idsWithoutOriginal: string[] = [];
  const idsWithoutTemplate: string[] = [];

  await runForAllUsers(database, async (user) => {
    // Throws if the backup needs a master key that has been rotated out.
    keyring.unwrapDataKey(user);
    const storedKeys = new Set(await listKeys(fileStore, `${user.id}/`));
    for (const version of await listStoredVersions(database, user.id)) {
      const missingKeys = listReferencedKeys(version).filter((key) => !storedKeys.has(key));
      if (missingKeys.includes(getOriginalKey(version))) idsWithoutOriginal.push(version.id);
      else if (missingKeys.length > 0) idsWithoutTemplate.push(version.id);
    }
  });
  return { idsWithoutOriginal, idsWithoutTemplate };
}
