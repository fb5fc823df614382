import { randomUUID } from 'node:crypto';
import { positionInputSchema, type DocumentPatch, type PositionPatch } from '@vault/domain';
import { withTemporaryDirectory } from '../../src/platform/temporary-directory';
import { createDocument, replaceDocumentFile, type PdfFile } from '../../src/store/document-files';
import { saveMutation } from '../../src/store/record-edits';
import { createUniquePdf } from './file-contents';
import type { HeadlessApp } from './headless-app';

function withPdfFile<Result>(
  { phone }: HeadlessApp,
  pdf: Uint8Array,
  task: (file: PdfFile) => Promise<Result>,
): Promise<Result> {
  return withTemporaryDirectory(phone.fileSystem, (directory) => {
    const path = `${directory}/scan.pdf`;
    phone.disk.appendFile(path, pdf);
    return task({ path, pageCount: 1 });
  });
}

/** Resolves to the id of the new document. */
export function saveDocument(
  app: HeadlessApp,
  { pdf = createUniquePdf(), ...fields }: DocumentPatch & { pdf?: Uint8Array } = {},
): Promise<string> {
  const body = { title: 'Certificate', category: 'certificate' as const, ...fields };
  return withPdfFile(app, pdf, (file) => createDocument(app.account, body, file));
}

export function replaceFile(app: HeadlessApp, documentId: string, pdf: Uint8Array): Promise<void> {
  return withPdfFile(app, pdf, (file) => replaceDocumentFile(app.account, documentId, file));
}

export function updateDocument(
  { account }: HeadlessApp,
  recordId: string,
  body: DocumentPatch,
): Promise<void> {
  return saveMutation(account, { type: 'updateDocument', recordId, body });
}

export function deleteDocument({ account }: HeadlessApp, recordId: string): Promise<void> {
  return saveMutation(account, { type: 'deleteDocument', recordId });
}

/** Resolves to the id of the new position. */
export async function savePosition(
  { account }: HeadlessApp,
  fields: PositionPatch = {},
): Promise<string> {
  const recordId = randomUUID();
  const body = positionInputSchema.parse({
    type: 'job',
    title: 'Electrician',
    startMonth: '2019-03',
    ...fields,
  });
  await saveMutation(account, { type: 'createPosition', recordId, body });
  return recordId;
}

export function updatePosition(
  { account }: HeadlessApp,
  recordId: string,
  body: PositionPatch,
): Promise<void> {
  return saveMutation(account, { type: 'updatePosition', recordId, body });
}
