import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';
import { describe, expect, it, onTestFinished } from 'vitest';
import { describeFileStoreContract, readOpenedFile } from '../../test/file-store-suite';
import { assertFileStoreReachable, createConfiguredFileStore } from './configured-file-store';
import { listKeys, StorageError, type FileStore } from './file-store';
import { createS3FileStore } from './s3-file-store';

const TIMEOUT_MS = 1000;

async function readBytes(fileStore: FileStore, key: string): Promise<Buffer | null> {
  const file = await fileStore.openFile(key);
  return file && readOpenedFile(file);
}

function collectGarbage(): void {
  setFlagsFromString('--expose-gc');
  runInNewContext('gc()');
}

if (process.env.S3_ENDPOINT) {
  describe('on the cluster at S3_ENDPOINT', () => {
    const fileStore = createConfiguredFileStore(process.env);

    describeFileStoreContract(fileStore);

    it('returns a file of 25 MB byte for byte', async () => {
      const [key, bytes] = [`${randomUUID()}/a/1.pdf`, randomBytes(26_214_432)];
      await fileStore.writeFile(key, [bytes]);

      expect((await readBytes(fileStore, key))?.equals(bytes)).toBe(true);
    });

    /** Writes 1,050 files and returns their prefix. */
    async function writeManyFiles(): Promise<`${string}/`> {
      const prefix = `${randomUUID()}/` as const;
      for (let directory = 0; directory < 21; directory += 1) {
        const keys = Array.from({ length: 50 }, (_, index) => `${prefix}${directory}/${index}.pdf`);
        await Promise.all(keys.map((key) => fileStore.writeFile(key, [Buffer.from('content')])));
      }
      return prefix;
    }

    it('lists more than one page of 1,000 keys', async () => {
      const prefix = await writeManyFiles();

      expect(new Set(await listKeys(fileStore, prefix)).size).toBe(1050);
    });

    it('deletes a prefix of more than one page', async () => {
      const prefix = await writeManyFiles();

      await fileStore.deletePrefix(prefix);

      expect(await listKeys(fileStore, prefix)).toEqual([]);
    });

    it.each([
      ['S3_SECRET_ACCESS_KEY', 'SignatureDoesNotMatch'],
      ['S3_BUCKET', 'NoSuchBucket'],
    ])('fails at start-up with a wrong %s', async (name, errorCode) => {
      const misconfiguredStore = createConfiguredFileStore({ ...process.env, [name]: 'wrong' });

      await expect(assertFileStoreReachable(misconfiguredStore)).rejects.toThrow(errorCode);
    });
  });
}

describe('on a faulty server', () => {
  async function createStore(handleRequest: RequestListener): Promise<FileStore> {
    const server = createServer(handleRequest).listen(0, '127.0.0.1');
    onTestFinished(() => server.close().closeAllConnections());
    await once(server, 'listening');
    return createS3FileStore({
      endpoint: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
      bucket: 'vault',
      region: 'us-east-1',
      accessKeyId: 'id',
      secretAccessKey: 'secret',
      timeoutMs: TIMEOUT_MS,
    });
  }

  it.each([403, 404, 500, 507])('rejects a write that gets status %i', async (status) => {
    const fileStore = await createStore((_request, response) => response.writeHead(status).end());

    await expect(fileStore.writeFile('a/1.pdf', [])).rejects.toThrow(`status ${status}`);
  });

  it('repeats a write after two 5xx responses', async () => {
    const statuses = [500, 503];
    const fileStore = await createStore((_request, response) => {
      response.writeHead(statuses.shift() ?? 200).end();
    });

    await expect(fileStore.writeFile('a/1.pdf', [])).resolves.toBeUndefined();
  });

  it.each<[string, RequestListener]>([
    ['sends no response', (request) => request.resume()],
    ['stalls during the body', (_request, response) => response.write('part')],
  ])('times out when the server %s', async (_name, handleRequest) => {
    const fileStore = await createStore(handleRequest);

    await expect(readBytes(fileStore, 'a/1.pdf')).rejects.toThrow('exceeded timeoutMs 1000');
  });

  it('times out in a stalled body after a garbage collection', async () => {
    const fileStore = await createStore((_request, response) => response.write('part'));
    const file = await fileStore.openFile('a/1.pdf');
    if (!file) throw new Error('openFile resolved to null');

    await sleep(0);
    collectGarbage();

    await expect(readOpenedFile(file)).rejects.toThrow('exceeded timeoutMs 1000');
  });

  it('fails a read whose connection ends early', async () => {
    const fileStore = await createStore((_request, response) => {
      response.writeHead(200, { 'content-length': 10 }).write('part', () => response.destroy());
    });

    await expect(readBytes(fileStore, 'a/1.pdf')).rejects.toThrow(StorageError);
  });

  it('does not time out while the consumer pauses', async () => {
    const fileStore = await createStore((_request, response) => response.end(Buffer.alloc(5e6)));
    const file = await fileStore.openFile('a/1.pdf');
    if (!file) throw new Error('openFile resolved to null');

    let sizeBytes = 0;
    for await (const chunk of file.chunks) {
      if (sizeBytes === 0) await sleep(1.5 * TIMEOUT_MS);
      sizeBytes += chunk.length;
    }

    expect(sizeBytes).toBe(5e6);
  });
});

it.each([
  [{}, 'STORAGE_DIRECTORY (required)'],
  [{ S3_ENDPOINT: 'http://127.0.0.1:8333' }, 'S3_BUCKET (required)'],
])('names the setting that %j lacks', (environment, message) => {
  expect(() => createConfiguredFileStore(environment)).toThrow(message);
});
