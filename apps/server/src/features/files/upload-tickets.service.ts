import type { UploadTicketRequest } from '@vault/domain';
import { generateToken, hashToken } from '../../crypto/tokens';
import type { Database } from '../../database/database';
import type { DocumentRow, UploadTicketRow } from '../../database/tables/records';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/api-error';
import { assertFileSize } from '../../http/pdf-body';
import type { RateLimit } from '../../http/rate-limiter';
import { getDocument } from '../documents/documents.repository';
import { deleteUnexpiredTicket, insertUploadTicket, sumOtherFileSizes } from './files.repository';

const TICKET_LIFETIME_MS = 10 * 60_000;
const MAX_ACCOUNT_SIZE_BYTES = 20 * 1024 ** 3;
const UPLOADS_PER_USER: RateLimit = { name: 'uploadsPerUser', maxCount: 300, windowSeconds: 600 };

export async function createUploadUrl(
  { database, clock, config, rateLimiter }: Dependencies,
  userId: string,
  documentId: string,
  request: UploadTicketRequest,
): Promise<string> {
  const document = await getDocument(database, userId, documentId);
  assertFileSize(request.sizeBytes);
  await rateLimiter.consumeLimit(UPLOADS_PER_USER, userId);
  await assertAccountSize(database, document, request.sizeBytes);

  const ticket = generateToken();
  await insertUploadTicket(database, {
    ...request,
    ticketHash: hashToken(ticket),
    userId,
    documentId,
    expiresAt: new Date(clock.getNow().getTime() + TICKET_LIFETIME_MS),
  });
  return `${config.PUBLIC_URL}/v1/uploads/${ticket}`;
}

export async function redeemUploadTicket(
  { database, clock }: Dependencies,
  userId: string,
  ticket: string,
): Promise<UploadTicketRow> {
  const row = await deleteUnexpiredTicket(database, userId, hashToken(ticket), clock.getNow());
  if (!row) {
    throw new ApiError('invalid_upload_ticket', 'The upload ticket is unknown, used or expired');
  }
  return row;
}

async function assertAccountSize(
  database: Database,
  document: DocumentRow,
  fileSizeBytes: number,
): Promise<void> {
  const sizeBytes = fileSizeBytes + (await sumOtherFileSizes(database, document));
  if (sizeBytes <= MAX_ACCOUNT_SIZE_BYTES) return;
  throw new ApiError(
    'account_limit_reached',
    `sizeBytes ${sizeBytes} of all files exceeds MAX_ACCOUNT_SIZE_BYTES ${MAX_ACCOUNT_SIZE_BYTES}`,
  );
}
