import { snapshotSchema } from '@vault/domain';
import { z } from 'zod';
import type { SqlConnection, SqlStatement } from '../platform/sql';
import { buildBlobDeletion } from './blobs';
import {
  outboxEntrySchema,
  uploadSchema,
  type OutboxEntry,
  type QueueItem,
  type Upload,
} from './queue-items';
import { buildSettingWrite, readSetting } from './settings';

const SERVER_SETTING = {
  name: 'server',
  schema: z.object({ snapshot: snapshotSchema, etag: z.string() }),
};
const UNREACHABLE_SINCE_SETTING = { name: 'unreachableSince', schema: z.string() };

type QueueTable = 'outbox' | 'uploads';
export type Queues = Pick<LocalData, QueueTable>;
export type ServerState = z.infer<typeof SERVER_SETTING.schema>;

/** The part of the database that the app also holds in memory. Treat it as immutable. */
export interface LocalData {
  /** The last snapshot from the API; `null` before the first sync on this phone. */
  server: ServerState | null;
  outbox: OutboxEntry[];
  uploads: Upload[];
  /** The PDFs on this phone. Each is the blob whose key is its SHA-256. */
  fileSha256s: string[];
  /** The time of the first failed sync since the last successful one. */
  unreachableSince: string | null;
}

export async function readLocalData(connection: SqlConnection): Promise<LocalData> {
  const fileRows = await connection.queryRows('select sha256 from files', []);
  return {
    server: await readSetting(connection, SERVER_SETTING),
    outbox: await readQueue(connection, 'outbox', outboxEntrySchema),
    uploads: await readQueue(connection, 'uploads', uploadSchema),
    fileSha256s: fileRows.map(({ sha256 }) => String(sha256)),
    unreachableSince: await readSetting(connection, UNREACHABLE_SINCE_SETTING),
  };
}

/** Returns the statements that turn `previous` into `next`. They write only what has changed. */
export function buildLocalDataWrite(previous: LocalData, next: LocalData): SqlStatement[] {
  const statements = [
    ...buildQueueWrite('outbox', previous.outbox, next.outbox),
    ...buildQueueWrite('uploads', previous.uploads, next.uploads),
    ...buildFileListWrite(previous.fileSha256s, next.fileSha256s),
  ];
  if (next.server !== previous.server) {
    statements.push(buildSettingWrite(SERVER_SETTING, next.server));
  }
  if (next.unreachableSince !== previous.unreachableSince) {
    statements.push(buildSettingWrite(UNREACHABLE_SINCE_SETTING, next.unreachableSince));
  }
  return statements;
}

async function readQueue<Item>(
  connection: SqlConnection,
  table: QueueTable,
  schema: z.ZodType<Item>,
): Promise<Item[]> {
  const rows = await connection.queryRows(`select json from ${table} order by sequence`, []);
  return rows.map(({ json }) => schema.parse(JSON.parse(String(json))));
}

/** New items must be at the end of `next`, because a changed item keeps its `sequence`. */
function buildQueueWrite(
  table: QueueTable,
  previous: QueueItem[],
  next: QueueItem[],
): SqlStatement[] {
  const deletedIds = subtractItems(
    previous.map(({ id }) => id),
    next.map(({ id }) => id),
  );
  return [
    ...deletedIds.map((id): SqlStatement => [`delete from ${table} where id = ?`, [id]]),
    ...subtractItems(next, previous).map((item): SqlStatement => [
      `insert into ${table} (id, json) values (?, ?) on conflict (id) do update set json = excluded.json`,
      [item.id, JSON.stringify(item)],
    ]),
  ];
}

function buildFileListWrite(previous: string[], next: string[]): SqlStatement[] {
  return [
    ...subtractItems(previous, next).flatMap((sha256): SqlStatement[] => [
      ['delete from files where sha256 = ?', [sha256]],
      ['delete from fileIndexes where sha256 = ?', [sha256]],
      buildBlobDeletion(sha256),
    ]),
    ...subtractItems(next, previous).map((sha256): SqlStatement => [
      'insert into files (sha256) values (?)',
      [sha256],
    ]),
  ];
}

function subtractItems<Item>(items: Item[], excludedItems: Item[]): Item[] {
  if (items === excludedItems) return [];
  const excluded = new Set(excludedItems);
  return items.filter((item) => !excluded.has(item));
}
