import { z } from 'zod';
import type { SqlConnection, SqlStatement } from '../platform/sql';

/** The entry at index n upgrades schema version n to n + 1. Never change a released entry. */
const MIGRATIONS: string[][] = [
  [
    'create table settings (name text primary key, json text not null)',
    'create table outbox (sequence integer primary key, id text not null unique, json text not null)',
    'create table uploads (sequence integer primary key, id text not null unique, json text not null)',
    `create table blobChunks (
       blobKey text not null,
       chunkIndex integer not null,
       base64 text not null,
       primary key (blobKey, chunkIndex)
     )`,
    'create table files (sha256 text primary key)',
    `create table fileIndexes (
       sha256 text primary key,
       searchText text not null,
       thumbnailBase64 text,
       pagesJson text not null
     )`,
  ],
];

export async function migrateDatabase(connection: SqlConnection): Promise<void> {
  const [row] = await connection.queryRows('pragma user_version', []);
  const schemaVersion = z.number().parse(row?.user_version);
  if (schemaVersion === MIGRATIONS.length) return;
  if (schemaVersion > MIGRATIONS.length) {
    throw new Error(`schemaVersion ${schemaVersion} is newer than this app's ${MIGRATIONS.length}`);
  }

  const sqlTexts = [
    ...MIGRATIONS.slice(schemaVersion).flat(),
    `pragma user_version = ${MIGRATIONS.length}`,
  ];
  await connection.executeTransaction(sqlTexts.map((sql): SqlStatement => [sql, []]));
}
