import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table "reminders" (
      "documentId" uuid primary key references "documents" on delete cascade,
      "userId" uuid not null references "users" on delete cascade,
      "validUntil" date not null,
      "leadDays" integer not null,
      "notifyAt" timestamptz not null,
      "isDismissed" boolean not null,
      "emailSentAt" timestamptz
    );
    create index on "reminders" ("userId");
  `.execute(database);
}
