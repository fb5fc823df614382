import { randomBytes, randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import type { FileStore, OpenedFile, StoredFile } from '../src/storage/file-store';

export async function readOpenedFile(file: OpenedFile): Promise<Buffer> {
  const copies: Buffer[] = [];
  for await (const chunk of file.chunks) copies.push(Buffer.from(chunk));
  return Buffer.concat(copies);
}

/** The contract of every `FileStore`. Each test has its own key prefix, so one store serves all. */
export function describeFileStoreContract(fileStore: FileStore): void {
  let prefix: `${string}/`;

  function writeText(relativeKey: string, text: string): Promise<void> {
    return fileStore.writeFile(prefix + relativeKey, [Buffer.from(text)]);
  }

  async function readBytes(relativeKey: string): Promise<Buffer | null> {
    const file = await fileStore.openFile(prefix + relativeKey);
    return file && readOpenedFile(file);
  }

  async function listFiles(keyPrefix: string): Promise<StoredFile[]> {
    const files: StoredFile[] = [];
    for await (const file of fileStore.listFiles(keyPrefix)) files.push(file);
    return files;
  }

  async function listRelativeKeys(keyPrefix: string): Promise<string[]> {
    return (await listFiles(keyPrefix)).map(({ key }) => key.replace(prefix, '')).sort();
  }

  beforeEach(() => {
    prefix = `${randomUUID()}/`;
  });

  describe('writeFile and openFile', () => {
    it('joins the chunks', async () => {
      const chunks = [randomBytes(700_000), Buffer.alloc(0), randomBytes(1)];
      await fileStore.writeFile(`${prefix}a/1.pdf`, chunks);

      expect((await readBytes('a/1.pdf'))?.equals(Buffer.concat(chunks))).toBe(true);
    });

    it('reports sizeBytes', async () => {
      await writeText('a/1.pdf', 'content');

      const file = await fileStore.openFile(`${prefix}a/1.pdf`);
      file?.close();

      expect(file?.sizeBytes).toBe(7);
    });

    it('resolves to null for a missing key', async () => {
      expect(await readBytes('a/1.pdf')).toBeNull();
    });

    it('replaces an existing file', async () => {
      await writeText('a/1.pdf', 'previous content');
      await writeText('a/1.pdf', 'new');

      expect(await readBytes('a/1.pdf')).toEqual(Buffer.from('new'));
    });

    it('keeps one complete file after concurrent writes', async () => {
      await Promise.all(['a', 'b', 'c'].map((letter) => writeText('a/1.pdf', letter.repeat(1e6))));

      const bytes = await readBytes('a/1.pdf');

      expect([bytes?.length, new Set(bytes).size]).toEqual([1e6, 1]);
      expect(await listRelativeKeys(prefix)).toEqual(['a/1.pdf']);
    });
  });

  describe('listing and deleting', () => {
    beforeEach(async () => {
      await Promise.all(['a/1.pdf', 'a/2.pdf', 'ab/1.pdf'].map((key) => writeText(key, 'content')));
    });

    it.each([
      ['', ['a/1.pdf', 'a/2.pdf', 'ab/1.pdf']],
      ['a/', ['a/1.pdf', 'a/2.pdf']],
      ['missing/', []],
    ])('lists the keys under %j', async (relativePrefix, expectedKeys) => {
      expect(await listRelativeKeys(prefix + relativePrefix)).toEqual(expectedKeys);
    });

    it('lists the whole store for an empty prefix', async () => {
      expect(await listRelativeKeys('')).toContain('ab/1.pdf');
    });

    it('reports the time of the write as modifiedAt', async () => {
      const [file] = await listFiles(prefix);

      expect(file?.modifiedAt.getTime()).toBeCloseTo(Date.now(), -6);
    });

    it.each([
      ['a/1.pdf', ['a/2.pdf', 'ab/1.pdf']],
      ['missing/1.pdf', ['a/1.pdf', 'a/2.pdf', 'ab/1.pdf']],
    ])('deletes only the key %s', async (relativeKey, expectedKeys) => {
      await fileStore.deleteFile(prefix + relativeKey);

      expect(await listRelativeKeys(prefix)).toEqual(expectedKeys);
    });

    it.each([
      ['a', ['ab/1.pdf']],
      ['missing', ['a/1.pdf', 'a/2.pdf', 'ab/1.pdf']],
    ])('deletes only the prefix %s/', async (directory, expectedKeys) => {
      await fileStore.deletePrefix(`${prefix}${directory}/`);

      expect(await listRelativeKeys(prefix)).toEqual(expectedKeys);
    });
  });
}
