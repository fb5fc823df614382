import { createHash } from 'node:crypto';
import { getRedactedFileSha256, PDF_MIME_TYPE } from '@vault/domain';
import { splitIntoChunks } from '../../crypto/chunks';
import type { UserRow } from '../../database/tables/accounts';
import type { DocumentRow, StoredTemplate, UploadTicketRow } from '../../database/tables/records';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/api-error';
import { enqueueJob } from '../../jobs/job';
import { getDocument, updateDocument } from '../documents/documents.repository';
import { runMutation, type MutationContext } from '../sync/mutation';
import { enqueueTemplateDeletion, enqueueVersionDeletion } from './file-deletion';
import { BUILD_TEMPLATE_JOB } from './file-job-types';
import { getOriginalKey, getTemplateKey } from './file-keys';
import { allocateFileVersion } from './files.repository';
import { createStoredTemplate } from './templates.service';

type Ticket = Pick<UploadTicketRow, 'documentId' | 'sizeBytes' | 'baseFileVersion'>;

interface WrittenVersion {
  fileVersion: number;
  fileSha256: string;
  sizeBytes: number;
  isSigned: boolean;
  /** Built without redactions. */
  template: StoredTemplate;
}

/** Makes the files durable before the row refers to them, so a crash leaves at most an orphan. */
export async function storeUpload(
  dependencies: Dependencies,
  user: UserRow,
  ticket: Ticket,
  pdf: Buffer,
): Promise<DocumentRow> {
  assertAnnouncedSize(ticket, pdf.length);
  const document = await getDocument(dependencies.database, user.id, ticket.documentId);
  const fileSha256 = await computeSha256(pdf);
  if (document.fileSha256 === fileSha256) return document;
  assertBaseFileVersion(ticket, document);

  const version = await writeVersion(dependencies, user, document, { pdf, fileSha256 });
  try {
    return await runMutation(dependencies, user.id, (context) =>
      commitVersion(context, ticket, version),
    );
  } catch (error) {
    // After any other error the transaction may have committed, so the files must stay.
    if (error instanceof ApiError) {
      await enqueueVersionDeletion(dependencies.database, { ...document, ...version });
    }
    throw error;
  }
}

async function writeVersion(
  dependencies: Dependencies,
  user: UserRow,
  document: DocumentRow,
  { pdf, fileSha256 }: { pdf: Buffer; fileSha256: string },
): Promise<WrittenVersion> {
  const { database, encryptedFiles, pdfProcessor } = dependencies;
  const { template: pdfTemplate, isSigned } = await pdfProcessor.preparePdf(pdf, []);
  const template = createStoredTemplate(pdfTemplate);
  const fileVersion = await allocateFileVersion(database, document);
  const version = { ...document, fileVersion, template };

  const writes = await Promise.allSettled([
    encryptedFiles.writeFile(user, getOriginalKey(version), pdf),
    encryptedFiles.writeFile(user, getTemplateKey(version, template.id), pdfTemplate.bytes),
  ]);
  const failure = writes.find((write) => write.status === 'rejected');
  if (failure) {
    await enqueueVersionDeletion(database, version);
    throw failure.reason;
  }
  return { fileVersion, fileSha256, sizeBytes: pdf.length, isSigned, template };
}

async function commitVersion(
  { transaction, user, now }: MutationContext,
  ticket: Ticket,
  version: WrittenVersion,
): Promise<DocumentRow> {
  const previous = await getDocument(transaction, user.id, ticket.documentId);
  if (previous.fileSha256 === version.fileSha256) {
    await enqueueVersionDeletion(transaction, { ...previous, ...version });
    return previous;
  }
  assertBaseFileVersion(ticket, previous);
  if (previous.fileSha256 !== null) await enqueueVersionDeletion(transaction, previous);

  const hasRedactions = previous.redactions.length > 0;
  if (hasRedactions) {
    await enqueueTemplateDeletion(transaction, { ...previous, ...version });
    await enqueueJob(transaction, BUILD_TEMPLATE_JOB, { userId: user.id, documentId: previous.id });
  }
  return updateDocument(transaction, previous, {
    ...version,
    mimeType: PDF_MIME_TYPE,
    pageCount: version.template.pageSizes.length,
    template: hasRedactions ? null : JSON.stringify(version.template),
    redactedFileSha256: getRedactedFileSha256(previous, version.fileSha256),
    updatedAt: now,
  });
}

/** `subtle.digest` would block the event loop to copy all of `pdf`. */
async function computeSha256(pdf: Buffer): Promise<string> {
  const hash = createHash('sha256');
  for await (const chunk of splitIntoChunks(pdf)) hash.update(chunk);
  return hash.digest('hex');
}

function assertAnnouncedSize(ticket: Ticket, sizeBytes: number): void {
  if (sizeBytes === ticket.sizeBytes) return;
  const code = sizeBytes > ticket.sizeBytes ? 'request_too_large' : 'invalid_request';
  throw new ApiError(
    code,
    `The body has ${sizeBytes} bytes, but the ticket's sizeBytes is ${ticket.sizeBytes}`,
  );
}

function assertBaseFileVersion({ baseFileVersion }: Ticket, { fileVersion }: DocumentRow): void {
  if (baseFileVersion === null || baseFileVersion === fileVersion) return;
  throw new ApiError(
    'file_version_conflict',
    `baseFileVersion ${baseFileVersion} is not the current fileVersion ${fileVersion}`,
  );
}
