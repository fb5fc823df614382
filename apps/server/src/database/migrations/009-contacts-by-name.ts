import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table "fairContacts"
      drop constraint "fairContacts_linkId_email_key",
      add unique ("linkId", "email", "name")
  `.execute(database);
}
