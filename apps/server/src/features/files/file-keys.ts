import type { DocumentRow } from '../../database/tables/records';

type FileVersion = Pick<DocumentRow, 'userId' | 'id' | 'fileVersion'>;

export function getDocumentPrefix(userId: string, documentId: string): `${string}/` {
  return `${userId}/${documentId}/`;
}

export function getOriginalKey({ userId, id, fileVersion }: FileVersion): string {
  return `${getDocumentPrefix(userId, id)}${fileVersion}.pdf`;
}

export function getTemplateKey(
  { userId, id, fileVersion }: FileVersion,
  templateId: string,
): string {
  return `${getDocumentPrefix(userId, id)}${fileVersion}.${templateId}.template`;
}
