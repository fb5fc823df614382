import type { DataKeyOwner } from '../../../crypto/keyring';
import type { StoredTemplate } from '../../../database/tables/records';
import type { PlaintextStream } from '../../../storage/encrypted-files';
import { getDocument } from '../../documents/documents.repository';
import { getTemplateKey } from '../../files/file-keys';
import { ensureTemplate } from '../../files/templates.service';
import {
  authorizeDocumentVisit,
  type DocumentVisit,
  type LinkRequest,
} from '../access/authorize-visit';
import type { SharedLink } from '../access/shared-link.repository';
import type { RecipientDependencies } from '../recipient-dependencies';
import { runVisitorPdfWork } from './pdf-work';

export interface FileVisit extends DocumentVisit {
  template: StoredTemplate;
}

export function getLinkOwner({ userId, wrappedDataKey }: SharedLink): DataKeyOwner {
  return { id: userId, wrappedDataKey };
}

export function buildMissingTemplate(
  dependencies: RecipientDependencies,
  link: SharedLink,
  documentId: string,
): Promise<void> {
  return runVisitorPdfWork(dependencies, link.id, async () => {
    const document = await getDocument(dependencies.database, link.userId, documentId);
    await ensureTemplate(dependencies, getLinkOwner(link), document);
  });
}

/** Applies pending redactions first. Access can end meanwhile, so it is then checked again. */
export async function authorizeFileVisit(
  dependencies: RecipientDependencies,
  request: LinkRequest,
): Promise<FileVisit> {
  const visit = await authorizeDocumentVisit(dependencies, request);
  const { id, template } = visit.document;
  if (template) return { ...visit, template };

  await buildMissingTemplate(dependencies, visit.link, id);
  return authorizeFileVisit(dependencies, request);
}

export function openTemplate(
  { encryptedFiles }: RecipientDependencies,
  { link, document, template }: FileVisit,
): Promise<PlaintextStream> {
  const key = getTemplateKey({ ...document, userId: link.userId }, template.id);
  return encryptedFiles.openFile(getLinkOwner(link), key);
}
