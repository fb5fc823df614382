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

export interface LinkTables {
  links: LinksTable;
  /** A row is a visible LinkItem. A hidden document has none. */
  linkItems: { linkId: string; documentId: string };
  linkPositions: { linkId: string; positionId: string };
}

export type LinkRow = Selectable<LinksTable>;
