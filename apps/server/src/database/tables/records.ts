import type { CertType, DocumentFields, PositionInput, Redaction } from '@vault/domain';
import type { Generated, Selectable } from 'kysely';
import type { PageSize, Placeholder } from '../../pdf/pdf-processor';
import type { Json, Timestamp } from './columns';

interface PositionsTable extends PositionInput {
  id: string;
  userId: string;
  updatedAt: Timestamp;
}

/** Describes the stored copy that recipients get. Each build has a new `id`. */
export interface StoredTemplate {
  id: string;
  placeholder: Placeholder;
  pageSizes: PageSize[];
}

interface DocumentsTable extends Omit<DocumentFields, 'redactions'> {
  id: string;
  userId: string;
  redactions: Json<Redaction[]>;
  fileVersion: Generated<number>;
  /** Gives concurrent uploads distinct storage keys. */
  lastAllocatedFileVersion: Generated<number>;
  fileSha256: string | null;
  mimeType: string | null;
  pageCount: number | null;
  sizeBytes: number | null;
  isSigned: Generated<boolean>;
  /** Either built from the current file and the current `redactions`, or `null`. */
  template: Json<StoredTemplate> | null;
  createdAt: Timestamp;
  updatedAt: Timestamp;
}

interface UploadTicketsTable {
  ticketHash: Buffer;
  userId: string;
  documentId: string;
  sizeBytes: number;
  baseFileVersion: number | null;
  expiresAt: Timestamp;
}

export interface RecordTables {
  idempotencyKeys: { userId: string; key: string; createdAt: Timestamp };
  positions: PositionsTable;
  /** The user's own types and changed periods. The defaults are not stored. */
  certTypes: CertType & { userId: string };
  documents: DocumentsTable;
  uploadTickets: UploadTicketsTable;
}

export type DocumentRow = Selectable<DocumentsTable>;
export type UploadTicketRow = Selectable<UploadTicketsTable>;
