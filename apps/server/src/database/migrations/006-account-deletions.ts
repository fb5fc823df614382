import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table "accountDeletions" (
      "userId" uuid primary key,
      "deletedAt" timestamptz not null,
      "isComplete" boolean not null
    );
    create index on "accountDeletions" ("userId") where not "isComplete";
  `.execute(database);
}
