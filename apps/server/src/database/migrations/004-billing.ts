import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table "purchases" (
      "billingProvider" text not null,
      "purchaseId" text not null,
      "userId" uuid not null references "users" on delete cascade,
      "plan" text not null,
      "expiresAt" timestamptz,
      "isRevoked" boolean not null,
      "verifiedAt" timestamptz not null,
      primary key ("billingProvider", "purchaseId")
    );
    create index on "purchases" ("userId");
  `.execute(database);
}
