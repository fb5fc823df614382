import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import type { Database } from '../../database/database';
import { iterateUserAccessEvents } from '../access-log/access-log.repository';
import type { ZipEntry } from './zip-stream';

const MIN_CHUNK_LENGTH = 64 * 1024;

/**
 * Holds a copy of the log, because the ZIP announces its size and the log can change during the
 * download. The log has no size limit, so the copy is compressed, to about 16 bytes per event.
 */
export async function createAccessLogEntry(
  database: Database,
  userId: string,
  exportedAt: Date,
): Promise<ZipEntry> {
  const gzip = createGzip();
  const compressedJson = await pipeline(readJsonChunks(database, userId), gzip, buffer);
  return {
    path: 'access-log.json',
    sizeBytes: gzip.bytesWritten,
    modifiedAt: exportedAt,
    readChunks: () => createGunzip().end(compressedJson),
  };
}

async function* readJsonChunks(database: Database, userId: string): AsyncGenerator<string> {
  let json = '[';
  let separator = '\n  ';
  for await (const event of iterateUserAccessEvents(database, userId)) {
    json += separator + JSON.stringify(event);
    separator = ',\n  ';
    if (json.length < MIN_CHUNK_LENGTH) continue;
    yield json;
    json = '';
  }
  yield `${json}\n]`;
}
