import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table "serverState"
      add "restoredAt" timestamptz,
      add "minFileVersion" integer not null default 1;

    -- For the job that deletes expired rows.
    create index on "sessions" ("expiresAt");
    create index on "refreshTokens" ("createdAt");
    create index on "idempotencyKeys" ("createdAt");
  `.execute(database);
}
