import type { Database } from '../../database/database';
import { iterateUserAccessEvents } from '../access-log/access-log.repository';
import type { ZipEntry } from './zip-stream';

const MIN_CHUNK_LENGTH = 64 * 1024;

/**
 * The log has no size limit, so it is read twice instead of held in memory: once for its size and
 * once for its content. If an older event changes length in between, the download fails.
 */
export async function createAccessLogEntry(
  database: Database,
  userId: string,
  exportedAt: Date,
): Promise<ZipEntry> {
  async function* readChunks(): AsyncGenerator<Buffer> {
    let json = '[';
    let separator = '\n  ';
    for await (const event of iterateUserAccessEvents(database, userId)) {
      if (Date.parse(event.at) > exportedAt.getTime()) continue;
      json += separator + JSON.stringify(event);
      separator = ',\n  ';
      if (json.length < MIN_CHUNK_LENGTH) continue;
      yield Buffer.from(json);
      json = '';
    }
    yield Buffer.from(`${json}\n]`);
  }

  let sizeBytes = 0;
  for await (const chunk of readChunks()) sizeBytes += chunk.length;
  return { path: 'access-log.json', sizeBytes, modifiedAt: exportedAt, readChunks };
}
