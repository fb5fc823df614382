import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table "accountDeletions" (
      "userId" uuid primary key,
      "deletedAt" timestamptz not null
    );
  `.execute(database);
}
