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
  `.execute(database);
}
