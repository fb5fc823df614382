import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`alter table "users" add "minFileVersion" integer not null default 1`.execute(database);
}
