import type { Locale, Plan } from '@vault/domain';
import type { Generated, Selectable } from 'kysely';
import type { Timestamp } from './columns';

interface UsersTable {
  id: string;
  /** The subject of access tokens. */
  authId: Generated<string>;
  email: string;
  passwordHash: string | null;
  wrappedDataKey: Buffer;
  displayName: string | null;
  birthDate: string | null;
  gender: string | null;
  headline: string | null;
  contactEmail: string | null;
  contactPhone: string | null;
  hideAgeByDefault: Generated<boolean>;
  hideGenderByDefault: Generated<boolean>;
  sendReminderEmails: Generated<boolean>;
  locale: Locale;
  timeZone: Generated<string>;
  /** Of the purchase that lasts longest. `getEntitlement` derives the tier from it. */
  plan: Plan | null;
  planExpiresAt: Timestamp | null;
  snapshotRevision: Generated<number>;
  /** Until then, an export can still read the files of replaced and deleted documents. */
  filesRetainedUntil: Timestamp | null;
  /** Exceeds every file version of the user's deleted documents. */
  minFileVersion: Generated<number>;
  createdAt: Timestamp;
}

export type CodePurpose = 'signIn' | 'emailChange' | 'accountDeletion';

interface OneTimeCodesTable {
  email: string;
  purpose: CodePurpose;
  codeHash: Buffer;
  attemptCount: number;
  expiresAt: Timestamp;
}

interface SessionsTable {
  id: Generated<string>;
  userId: string;
  signedInAt: Timestamp;
  expiresAt: Timestamp;
}

interface RefreshTokensTable {
  tokenHash: Buffer;
  sessionId: string;
  /** `null` until the token is used. */
  successorHash: Buffer | null;
  createdAt: Timestamp;
}

/** Has one row, which changes when a restore from backup is finished. */
interface ServerStateTable {
  databaseEpoch: string;
  restoredAt: Timestamp | null;
  minFileVersion: number;
}

export interface AccountTables {
  serverState: ServerStateTable;
  users: UsersTable;
  oneTimeCodes: OneTimeCodesTable;
  sessions: SessionsTable;
  refreshTokens: RefreshTokensTable;
  /** `expire` is in milliseconds since the Unix epoch. */
  rateLimits: { key: string; points: number; expire: string | null };
}

export type UserRow = Selectable<UsersTable>;
