import type { AccessAction, ContactInput } from '@vault/domain';
import type { Generated, Selectable } from 'kysely';
import type { Timestamp } from './columns';

interface LinksTable {
  id: string;
  userId: string;
  tokenHash: Buffer;
  encryptedToken: Buffer;
  label: string;
  recipientName: string | null;
  message: string | null;
  expiresAt: Timestamp;
  lastDay: string;
  withdrawnAt: Timestamp | null;
  pinHash: Buffer | null;
  watermark: boolean;
  hideAge: boolean;
  hideGender: boolean;
  includeNewDocuments: Generated<boolean>;
  notifyOnFirstAccess: Generated<boolean>;
  isFair: Generated<boolean>;
  fairName: string | null;
  createdAt: Timestamp;
}

/** What visitors change. It is apart from `links`, so they never wait for the owner's edits. */
interface LinkActivityTable {
  linkId: string;
  visitorCount: number;
  pinLockedUntil: Timestamp | null;
  /** The time of the first `view` or `download`. */
  firstAccessAt: Timestamp | null;
}

interface AccessEventsTable {
  linkId: string;
  id: Generated<string>;
  documentId: string | null;
  action: AccessAction;
  at: Timestamp;
  visitorNumber: number;
  /** The link's recipient name or label at that time. `null` for a visitor at a fair. */
  viewerLabel: string | null;
}

interface FairContactsTable extends ContactInput {
  id: Generated<string>;
  sequenceNumber: Generated<string>;
  linkId: string;
  at: Timestamp;
}

/** A visitor who has sent the contact form. */
interface FairVisitorsTable {
  linkId: string;
  visitorNumber: number;
  contactId: string;
  /** The name and company as this visitor sent them. */
  contactLabel: string;
}

export interface LinkTables {
  links: LinksTable;
  /** A row is a visible LinkItem. A hidden document has none. */
  linkItems: { linkId: string; documentId: string };
  linkPositions: { linkId: string; positionId: string };
  linkActivity: LinkActivityTable;
  accessEvents: AccessEventsTable;
  fairContacts: FairContactsTable;
  fairVisitors: FairVisitorsTable;
}

export type LinkRow = Selectable<LinksTable>;
