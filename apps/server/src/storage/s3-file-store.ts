import { createHash } from 'node:crypto';
import { text } from 'node:stream/consumers';
import { XMLParser } from 'fast-xml-parser';
import { z } from 'zod';
import {
  StorageError,
  type FileContent,
  type FileStore,
  type OpenedFile,
  type StoredFile,
} from './file-store';
import { createS3Client, type S3Options, type S3Response } from './s3-client';

const xmlParser = new XMLParser({
  parseTagValue: false,
  isArray: (name) => name === 'Contents',
  // Keys hold no entities, and the quotes of 1,000 ETags would exceed the parser's limit on them.
  processEntities: false,
});

const listingSchema = z.object({
  ListBucketResult: z.object({
    Contents: z.array(z.object({ Key: z.string(), LastModified: z.coerce.date() })).default([]),
    NextContinuationToken: z.string().optional(),
  }),
});

export function createS3FileStore(options: S3Options): FileStore {
  const { sendRequest } = createS3Client(options);

  async function writeFile(key: string, chunks: FileContent): Promise<void> {
    const body: Uint8Array[] = [];
    const hash = createHash('sha256');
    for await (const chunk of chunks) {
      body.push(chunk);
      hash.update(chunk);
    }
    const headers = {
      'content-length': String(body.reduce((sum, chunk) => sum + chunk.length, 0)),
      'x-amz-content-sha256': hash.digest('hex'),
    };
    await readSuccessBody(await sendRequest({ method: 'PUT', path: key, headers, body }));
  }

  async function openFile(key: string): Promise<OpenedFile | null> {
    const response = await sendRequest({ method: 'GET', path: key });
    if (response.status === 404) {
      response.body.destroy();
      return null;
    }
    await assertSuccess(response);
    return {
      chunks: response.body,
      sizeBytes: Number(response.headers.get('content-length')),
      close: () => response.body.destroy(),
    };
  }

  async function deleteFile(key: string): Promise<void> {
    await readSuccessBody(await sendRequest({ method: 'DELETE', path: key }));
  }

  async function deletePrefix(prefix: string): Promise<void> {
    for await (const { key } of listFiles(prefix)) await deleteFile(key);
  }

  async function* listFiles(prefix: string): AsyncGenerator<StoredFile> {
    const query = new URLSearchParams({ 'list-type': '2', prefix });
    for (;;) {
      const response = await sendRequest({ method: 'GET', path: `?${query.toString()}` });
      const xml = await readSuccessBody(response);
      const page = listingSchema.parse(xmlParser.parse(xml)).ListBucketResult;
      yield* page.Contents.map(({ Key, LastModified }) => ({ key: Key, modifiedAt: LastModified }));
      if (!page.NextContinuationToken) return;
      query.set('continuation-token', page.NextContinuationToken);
    }
  }

  return { writeFile, openFile, deleteFile, deletePrefix, listFiles };
}

async function assertSuccess({ status, body }: S3Response): Promise<void> {
  if (status < 300) return;
  const errorCode = /<Code>(\w+)<\/Code>/.exec(await text(body))?.[1] ?? 'none';
  throw new StorageError(`S3 returned status ${status} with error code ${errorCode}`);
}

async function readSuccessBody(response: S3Response): Promise<string> {
  await assertSuccess(response);
  return text(response.body);
}
