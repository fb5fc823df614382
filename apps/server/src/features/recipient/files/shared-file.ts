import type { DataKeyOwner } from '../../../crypto/keyring';
import type { StoredTemplate } from '../../../database/tables/records';
import type { PlaintextStream } from '../../../storage/encrypted-files';
import { retryOnStaleFile } from '../../../storage/stale-file';
import { getTemplateKey } from '../../files/file-keys';
import { buildMissingTemplate } from '../../files/templates.service';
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

export function buildSharedTemplate(
  dependencies: RecipientDependencies,
  link: SharedLink,
  documentId: string,
): Promise<void> {
  return runVisitorPdfWork(dependencies, link.id, () =>
    buildMissingTemplate(dependencies, getLinkOwner(link), documentId),
  );
}

/** Applies pending redactions first. Access can end meanwhile, so it is then checked again. */
export async function authorizeFileVisit(
  dependencies: RecipientDependencies,
  request: LinkRequest,
): Promise<FileVisit> {
  const visit = await authorizeDocumentVisit(dependencies, request);
  const { id, template } = visit.document;
  if (template) return { ...visit, template };

  await buildSharedTemplate(dependencies, visit.link, id);
  return authorizeFileVisit(dependencies, request);
}

export function openTemplate(
  { encryptedFiles }: RecipientDependencies,
  { link, document, template }: FileVisit,
): Promise<PlaintextStream> {
  const key = getTemplateKey({ ...document, userId: link.userId }, template.id);
  return encryptedFiles.openFile(getLinkOwner(link), key);
}

export function openSharedFile(
  dependencies: RecipientDependencies,
  request: LinkRequest,
): Promise<{ visit: FileVisit; file: PlaintextStream }> {
  return retryOnStaleFile(async () => {
    const visit = await authorizeFileVisit(dependencies, request);
    return { visit, file: await openTemplate(dependencies, visit) };
  });
}
