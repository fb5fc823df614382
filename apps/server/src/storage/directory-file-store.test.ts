import { mkdir, mkdtemp, open, readdir, rm, stat, type FileHandle } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, expect, it, vi } from 'vitest';
import { describeFileStoreContract } from '../../test/file-store-suite';
import { createDirectoryFileStore } from './directory-file-store';

const rootDirectory = await mkdtemp(path.join(tmpdir(), 'career-vault-test-'));
const fileStore = createDirectoryFileStore(rootDirectory);
afterAll(() => rm(rootDirectory, { recursive: true }));

describeFileStoreContract(fileStore);

it.each([
  ['user', 0o700],
  ['user/document', 0o700],
  ['user/document/1.pdf', 0o600],
])('gives only the process owner access to %s', async (relativePath, expectedMode) => {
  await fileStore.writeFile('user/document/1.pdf', [Buffer.from('content')]);

  const { mode } = await stat(path.join(rootDirectory, relativePath));

  expect(mode & 0o777).toBe(expectedMode);
});

it.each(['', 'user', 'user/document', 'user/document/1.pdf'])(
  'flushes %j before the first write resolves',
  async (relativePath) => {
    const directory = await mkdtemp(path.join(rootDirectory, 'store-'));
    const flushedInodes: number[] = [];
    const handle = await open(directory);
    await handle.close();
    vi.spyOn(Object.getPrototypeOf(handle) as FileHandle, 'sync').mockImplementation(
      async function (this: FileHandle) {
        flushedInodes.push((await this.stat()).ino);
      },
    );

    await createDirectoryFileStore(directory).writeFile('user/document/1.pdf', []);

    expect(flushedInodes).toContain((await stat(path.join(directory, relativePath))).ino);
  },
);

it('removes its temporary file when the write fails', async () => {
  await mkdir(path.join(rootDirectory, 'blocked/1.pdf'), { recursive: true });

  await expect(fileStore.writeFile('blocked/1.pdf', [Buffer.from('content')])).rejects.toThrow(
    'EISDIR',
  );

  expect(await readdir(path.join(rootDirectory, 'blocked'))).toEqual(['1.pdf']);
});

it('removes a directory with its last file', async () => {
  await fileStore.writeFile('emptied/document/1.pdf', [Buffer.from('content')]);

  await fileStore.deleteFile('emptied/document/1.pdf');

  expect(await readdir(path.join(rootDirectory, 'emptied'))).toEqual([]);
});
