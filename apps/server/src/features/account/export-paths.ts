import { createFileName, type VaultDocument } from '@vault/domain';

/** Returns each document's path in the ZIP by its id. */
export function createExportPaths(
  documents: Pick<VaultDocument, 'id' | 'title'>[],
): Map<string, string> {
  const pathsById = new Map<string, string>();
  const lastNumberByPath = new Map<string, number>();

  for (const { id, title } of documents) {
    const basePath = `documents/${createFileName(title, 'pdf')}`;
    let copyNumber = lastNumberByPath.get(foldCase(basePath)) ?? 1;
    let path = basePath;
    while (lastNumberByPath.has(foldCase(path))) {
      copyNumber += 1;
      path = basePath.replace(/\.pdf$/, ` (${copyNumber}).pdf`);
    }
    lastNumberByPath.set(foldCase(path), 1).set(foldCase(basePath), copyNumber);
    pathsById.set(id, path);
  }
  return pathsById;
}

/** Windows and macOS treat names that differ only in letter case as the same file. */
function foldCase(path: string): string {
  return path.toLowerCase().toUpperCase();
}
