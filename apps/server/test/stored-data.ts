import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { sql } from 'kysely';
import type { Owner } from './factories';
import type { TestServer } from './test-server';

/** Returns the sorted names of the owner's files, with templates as `{fileVersion}.template`. */
export async function listStoredFileNames({ server, userId }: Owner): Promise<string[]> {
  const names: string[] = [];
  for await (const { key } of server.dependencies.fileStore.listFiles(`${userId}/`)) {
    names.push(path.basename(key).replace(/\.[\w-]+\.template$/, '.template'));
  }
  return names.sort();
}

/** The path of a document's first file version. */
export function getOriginalPath({ server, userId }: Owner, documentId: string): string {
  return path.join(server.storageDirectory, userId, documentId, '1.pdf');
}

export function flipBit(bytes: Buffer, offset: number): Buffer {
  const modifiedBytes = Buffer.from(bytes);
  modifiedBytes.writeUInt8(bytes.readUInt8(offset) ^ 1, offset);
  return modifiedBytes;
}

export async function flipBitInFile(filePath: string, offset: number): Promise<void> {
  await writeFile(filePath, flipBit(await readFile(filePath), offset));
}

/** Returns all rows as text, in which the printable bytes of `bytea` columns are readable. */
export function dumpDatabase({ dependencies }: TestServer): Promise<string> {
  return dependencies.database.transaction().execute(async (transaction) => {
    await sql`set local bytea_output = 'escape'`.execute(transaction);
    const lines: string[] = [];
    for (const { schema = 'public', name } of await transaction.introspection.getTables()) {
      const query = sql<{ line: string }>`select r::text as line from ${sql.id(schema, name)} r`;
      lines.push(...(await query.execute(transaction)).rows.map(({ line }) => line));
    }
    return lines.join('\n');
  });
}

/** Sets the counters of a rate limit that was consumed before, in place of thousands of requests. */
export async function setRateLimitCount(
  { dependencies }: TestServer,
  limitName: string,
  requestCount: number,
): Promise<void> {
  await dependencies.database
    .updateTable('rateLimits')
    .set({ points: requestCount })
    .where('key', 'like', `${limitName}:%`)
    .execute();
}
