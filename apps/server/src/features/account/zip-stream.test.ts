import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import { unzipSync } from 'fflate';
import { expect, it } from 'vitest';
import { createZipStream, type ZipEntry } from './zip-stream';

function createEntry(fields: Partial<ZipEntry>): ZipEntry {
  return {
    path: 'entry.txt',
    sizeBytes: 4,
    modifiedAt: new Date('2027-01-07T11:00:00Z'),
    readChunks: () => [Buffer.from('text')],
    ...fields,
  };
}

it.each([0, 1, 149, 150, 2000])('announces the exact size of %i entries', async (entryCount) => {
  const entries = Array.from({ length: entryCount }, (_, index) =>
    createEntry({ path: String(index).padEnd(350, 'x') }),
  );
  const { stream, sizeBytes } = await createZipStream(entries);

  const zip = await buffer(stream);

  expect(zip.length).toBe(sizeBytes);
  expect(Object.keys(unzipSync(zip))).toHaveLength(entryCount);
});

it.each([3, 5])('fails when an entry of 4 bytes announces %i', async (sizeBytes) => {
  const { stream } = await createZipStream([createEntry({ sizeBytes })]);

  await expect(buffer(stream)).rejects.toThrow('unexpected number of bytes');
});

it('releases the open entry when the consumer stops reading', async () => {
  let isReleased = false;
  function* readChunks(): Generator<Buffer> {
    try {
      for (;;) yield Buffer.alloc(65_536);
    } finally {
      isReleased = true;
    }
  }
  const { stream } = await createZipStream([createEntry({ sizeBytes: 2 ** 30, readChunks })]);
  await once(stream, 'readable');

  stream.destroy();

  await expect.poll(() => isReleased).toBe(true);
});
