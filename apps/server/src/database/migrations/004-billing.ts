import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table "purchases" (
      "id" uuid primary key default gen_random_uuid(),
      "billingProvider" text not null,
      "purchaseId" text not null,
      "userId" uuid not null references "users" on delete cascade,
      "plan" text not null,
      "expiresAt" timestamptz,
      "isActive" boolean not null,
      "replacedPurchaseId" text,
      "verifiedAt" timestamptz not null,
      unique ("billingProvider", "purchaseId")
    );
    create index on "purchases" ("userId");
    create index on "purchases" ("replacedPurchaseId") where "replacedPurchaseId" is not null;
  `.execute(database);
}
