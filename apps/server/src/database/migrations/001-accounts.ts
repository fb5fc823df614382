import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table "serverState" ("databaseEpoch" uuid not null);
    insert into "serverState" values (gen_random_uuid());

    create table "users" (
      "id" uuid primary key,
      "authId" uuid not null unique default gen_random_uuid(),
      "email" text not null unique,
      "passwordHash" text,
      "wrappedDataKey" bytea not null,
      "displayName" text,
      "birthDate" date,
      "gender" text,
      "headline" text,
      "contactEmail" text,
      "contactPhone" text,
      "hideAgeByDefault" boolean not null default true,
      "hideGenderByDefault" boolean not null default true,
      "sendReminderEmails" boolean not null default true,
      "locale" text not null,
      "timeZone" text not null default 'Europe/Berlin',
      "plan" text,
      "planExpiresAt" timestamptz,
      "snapshotRevision" integer not null default 0,
      "createdAt" timestamptz not null
    );

    create table "oneTimeCodes" (
      "email" text not null,
      "purpose" text not null,
      "codeHash" bytea not null,
      "attemptCount" integer not null,
      "expiresAt" timestamptz not null,
      primary key ("email", "purpose")
    );

    create table "sessions" (
      "id" uuid primary key default gen_random_uuid(),
      "userId" uuid not null references "users" on delete cascade,
      "signedInAt" timestamptz not null,
      "expiresAt" timestamptz not null
    );
    create index on "sessions" ("userId");

    create table "refreshTokens" (
      "tokenHash" bytea primary key,
      "sessionId" uuid not null references "sessions" on delete cascade,
      "successorHash" bytea,
      "createdAt" timestamptz not null
    );
    create index on "refreshTokens" ("sessionId");

    -- rate-limiter-flexible defines these columns and their order.
    create table "rateLimits" (
      "key" varchar(255) primary key,
      "points" integer not null default 0,
      "expire" bigint
    );
  `.execute(database);
}
