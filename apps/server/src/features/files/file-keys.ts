import type { DocumentRow } from '../../database/tables/records';

type FileVersion = Pick<DocumentRow, 'userId' | 'id' | 'fileVersion'>;
export type StoredVersion = FileVersion & Pick<DocumentRow, 'template'>;

export function getOriginalKey({ userId, id, fileVersion }: FileVersion): string {
  return `${userId}/${id}/${fileVersion}.pdf`;
}

export function getTemplateKey(
  { userId, id, fileVersion }: FileVersion,
  templateId: string,
): string {
  return `${userId}/${id}/${fileVersion}.${templateId}.template`;
}

/** Every stored file of a document. Any other key under its prefix is an orphan. */
export function listReferencedKeys(version: StoredVersion): string[] {
  const templateKeys = version.template ? [getTemplateKey(version, version.template.id)] : [];
  return [getOriginalKey(version), ...templateKeys];
}
