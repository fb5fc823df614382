import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table "idempotencyKeys" (
      "userId" uuid not null references "users" on delete cascade,
      "key" text not null,
      "createdAt" timestamptz not null,
      primary key ("userId", "key")
    );

    create table "positions" (
      "id" uuid primary key,
      "userId" uuid not null references "users" on delete cascade,
      "type" text not null,
      "title" text not null,
      "organisation" text,
      "startMonth" text not null,
      "endMonth" text,
      "note" text,
      "updatedAt" timestamptz not null
    );
    create index on "positions" ("userId");

    create table "certTypes" (
      "userId" uuid not null references "users" on delete cascade,
      "code" text not null,
      "name" text not null,
      "validityMonths" integer not null,
      primary key ("userId", "code")
    );

    create table "documents" (
      "id" uuid primary key,
      "userId" uuid not null references "users" on delete cascade,
      "positionId" uuid references "positions" on delete set null,
      "title" text not null,
      "issuer" text,
      "issueDate" date,
      "certType" text,
      "validUntil" date,
      "isPrivate" boolean not null,
      "category" text not null,
      "reminderLeadDays" integer not null,
      "reminderDismissedFor" date,
      "redactions" jsonb not null,
      "redactedFileSha256" text,
      "fileVersion" integer not null default 0,
      "lastAllocatedFileVersion" integer not null default 0,
      "fileSha256" text,
      "mimeType" text,
      "pageCount" integer,
      "sizeBytes" integer,
      "isSigned" boolean not null default false,
      "template" jsonb,
      "createdAt" timestamptz not null,
      "updatedAt" timestamptz not null
    );
    create index on "documents" ("userId", "createdAt" desc, "id");
    create index on "documents" ("positionId");

    create table "uploadTickets" (
      "ticketHash" bytea primary key,
      "userId" uuid not null references "users" on delete cascade,
      "documentId" uuid not null,
      "sizeBytes" integer not null,
      "baseFileVersion" integer,
      "expiresAt" timestamptz not null
    );
    create index on "uploadTickets" ("userId");
  `.execute(database);
}
