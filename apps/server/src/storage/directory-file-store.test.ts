import { mkdir, mkdtemp, readdir, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, expect, it } from 'vitest';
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
