import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table "links" (
      "id" uuid primary key,
      "userId" uuid not null references "users" on delete cascade,
      "tokenHash" bytea not null unique,
      "encryptedToken" bytea not null,
      "label" text not null,
      "recipientName" text,
      "message" text,
      "expiresAt" timestamptz not null,
      "lastDay" date not null,
      "withdrawnAt" timestamptz,
      "pinHash" bytea,
      "watermark" boolean not null,
      "hideAge" boolean not null,
      "hideGender" boolean not null,
      "includeNewDocuments" boolean not null default true,
      "notifyOnFirstAccess" boolean not null default false,
      "isFair" boolean not null default false,
      "fairName" text,
      "createdAt" timestamptz not null
    );
    create index on "links" ("userId");

    create table "linkItems" (
      "linkId" uuid not null references "links" on delete cascade,
      "documentId" uuid not null references "documents" on delete cascade,
      primary key ("linkId", "documentId")
    );
    create index on "linkItems" ("documentId");

    create table "linkPositions" (
      "linkId" uuid not null references "links" on delete cascade,
      "positionId" uuid not null references "positions" on delete cascade,
      primary key ("linkId", "positionId")
    );
    create index on "linkPositions" ("positionId");

    create table "linkActivity" (
      "linkId" uuid primary key references "links" on delete cascade,
      "visitorCount" integer not null,
      "pinLockedUntil" timestamptz,
      "firstAccessAt" timestamptz
    );

    -- "documentId" has no foreign key because an event outlives its document.
    create table "accessEvents" (
      "linkId" uuid not null references "linkActivity" on delete cascade,
      "id" bigint generated always as identity,
      "documentId" uuid,
      "action" text not null,
      "at" timestamptz not null,
      "visitorNumber" integer not null,
      "viewerLabel" text,
      primary key ("linkId", "id")
    );
    create index on "accessEvents" ("linkId", "at") where "action" = 'pinFail';

    create table "fairContacts" (
      "id" uuid primary key default gen_random_uuid(),
      "sequenceNumber" bigint generated always as identity,
      "linkId" uuid not null references "links" on delete cascade,
      "company" text not null,
      "name" text not null,
      "email" text not null,
      "note" text,
      "at" timestamptz not null,
      unique ("linkId", "email")
    );
    create index on "fairContacts" ("linkId", "sequenceNumber");

    create table "fairVisitors" (
      "linkId" uuid not null,
      "visitorNumber" integer not null,
      "contactId" uuid not null references "fairContacts" on delete cascade,
      "contactLabel" text not null,
      primary key ("linkId", "visitorNumber")
    );
    create index on "fairVisitors" ("contactId");
  `.execute(database);
}
