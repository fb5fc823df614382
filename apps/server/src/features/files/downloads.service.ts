import type { DataKeyOwner } from '../../crypto/keyring';
import type { Dependencies } from '../../dependencies';
import { createNotFoundError } from '../../http/api-error';
import type { PlaintextStream } from '../../storage/encrypted-files';
import { retryOnStaleFile } from '../../storage/stale-file';
import { getDocument } from '../documents/documents.repository';
import { getOriginalKey } from './file-keys';
import { ensureTemplate } from './templates.service';

interface Download {
  title: string;
  pdf: PlaintextStream;
}

export function openOriginal(
  { database, encryptedFiles }: Dependencies,
  owner: DataKeyOwner,
  documentId: string,
): Promise<Download> {
  return retryOnStaleFile(async () => {
    const document = await getDocument(database, owner.id, documentId);
    if (document.fileSha256 === null) throw createNotFoundError('stored file', documentId);
    const pdf = await encryptedFiles.openFile(owner, getOriginalKey(document));
    return { title: document.title, pdf };
  });
}

export function openRedactedCopy(
  dependencies: Dependencies,
  owner: DataKeyOwner,
  documentId: string,
): Promise<Download> {
  const { database, encryptedFiles } = dependencies;
  return retryOnStaleFile(async () => {
    const document = await getDocument(database, owner.id, documentId);
    const templateKey = await ensureTemplate(dependencies, owner, document);
    return { title: document.title, pdf: await encryptedFiles.openFile(owner, templateKey) };
  });
}
