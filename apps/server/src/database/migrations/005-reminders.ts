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
      "emailDueAt" timestamptz,
      "emailAttemptCount" integer not null default 0
    );
    create index on "reminders" ("userId");
    create index on "reminders" ("emailDueAt") where "emailDueAt" is not null;

    create table "reminderEmails" (
      "documentId" uuid not null references "documents" on delete cascade,
      "validUntil" date not null,
      "sentAt" timestamptz not null,
      primary key ("documentId", "validUntil")
    );
  `.execute(database);
}
