import { utimes } from 'node:fs/promises';
import path from 'node:path';
import { beforeEach, expect, it, onTestFinished, vi } from 'vitest';
import { createDocument, createUser, type Owner } from '../../../test/factories';
import { runJob } from '../../../test/jobs';
import { listStoredFileNames } from '../../../test/stored-data';
import { createTestServer } from '../../../test/test-server';
import { listKeys } from '../../storage/file-store';
import { parseCommand } from '../admin/commands';

const server = await createTestServer();
const { database, fileStore } = server.dependencies;

beforeEach(async () => {
  await database.updateTable('serverState').set({ restoredAt: null }).execute();
});

function setModifiedAtToNow(key: string): Promise<void> {
  const now = server.clock.getNow();
  return utimes(path.join(server.storageDirectory, key), now, now);
}

/** The owner has one document, and `orphanCount` files from `2.pdf` onwards. */
async function createOwnerWithOrphans(orphanCount: number): Promise<Owner> {
  const owner = await createUser(server);
  const { id } = await createDocument(owner);
  onTestFinished(() => fileStore.deletePrefix(`${owner.userId}/`));
  for (let index = 0; index < orphanCount; index += 1) {
    await fileStore.writeFile(`${owner.userId}/${id}/${index + 2}.pdf`, []);
  }
  await Promise.all((await listKeys(fileStore, `${owner.userId}/`)).map(setModifiedAtToNow));
  return owner;
}

it.each([
  [167, ['1.pdf', '1.template', '2.pdf']],
  [168, ['1.pdf', '1.template']],
])('after %i hours leaves %j', async (hours, expectedNames) => {
  const owner = await createOwnerWithOrphans(1);
  server.clock.advanceBy({ hours });

  await runJob(server, 'deleteOrphanedFiles');

  expect(await listStoredFileNames(owner)).toEqual(expectedNames);
});

it('deletes nothing when the database has no accounts', async () => {
  const owner = await createOwnerWithOrphans(1);
  await database.deleteFrom('users').execute();
  server.clock.advanceBy({ days: 30 });

  await runJob(server, 'deleteOrphanedFiles');

  expect(await listStoredFileNames(owner)).toHaveLength(3);
});

it('keeps a file whose key names no account', async () => {
  await fileStore.writeFile('notes/readme.txt', []);
  await setModifiedAtToNow('notes/readme.txt');
  server.clock.advanceBy({ days: 30 });

  await runJob(server, 'deleteOrphanedFiles');

  expect(await listKeys(fileStore, 'notes/')).toEqual(['notes/readme.txt']);
});

it('fails and deletes nothing when 11 of 13 files are orphans', async () => {
  const owner = await createOwnerWithOrphans(11);
  server.clock.advanceBy({ days: 30 });

  await expect(runJob(server, 'deleteOrphanedFiles')).rejects.toThrow('--confirm 11');

  expect(await listStoredFileNames(owner)).toHaveLength(13);
});

it('deletes as many orphans as the operator confirms', async () => {
  const owner = await createOwnerWithOrphans(11);
  server.clock.advanceBy({ days: 30 });

  await parseCommand(['delete-orphans', '--confirm', '11'])(server.dependencies);

  expect(await listStoredFileNames(owner)).toEqual(['1.pdf', '1.template']);
});

it('keeps an old file that a restore orphaned 6 days ago', async () => {
  const owner = await createOwnerWithOrphans(1);
  server.clock.advanceBy({ days: 14 });
  await database.updateTable('serverState').set({ restoredAt: server.clock.getNow() }).execute();
  server.clock.advanceBy({ days: 6 });

  await runJob(server, 'deleteOrphanedFiles');

  expect(await listStoredFileNames(owner)).toHaveLength(3);
});

it('keeps a file that is written again during the scan', async () => {
  const owner = await createOwnerWithOrphans(1);
  server.clock.advanceBy({ days: 30 });
  const { listFiles } = fileStore;
  vi.spyOn(fileStore, 'listFiles').mockImplementationOnce(async function* (prefix) {
    for await (const file of listFiles(prefix)) {
      yield file;
      await setModifiedAtToNow(file.key);
    }
  });

  await runJob(server, 'deleteOrphanedFiles');

  expect(await listStoredFileNames(owner)).toHaveLength(3);
});
