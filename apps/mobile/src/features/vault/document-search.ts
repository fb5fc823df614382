import type { Position, VaultDocument } from '@vault/domain';
import { normalizeSearchText } from '../../indexing/search-text';

/** Both texts are normalised. They stay separate, so that the long one is never copied. */
interface SearchEntry {
  document: VaultDocument;
  fieldText: string;
  recognizedText: string;
}

export function buildSearchEntries(
  documents: VaultDocument[],
  positions: Position[],
  recognizedTextsBySha256: ReadonlyMap<string | null, string>,
): SearchEntry[] {
  const positionsById = new Map<string | null, Position>(
    positions.map((position) => [position.id, position]),
  );
  return documents.map((document) => {
    const position = positionsById.get(document.positionId);
    const fields = [document.title, document.issuer, position?.title, position?.organisation];
    return {
      document,
      fieldText: normalizeSearchText(fields.join(' ')),
      recognizedText: recognizedTextsBySha256.get(document.fileSha256) ?? '',
    };
  });
}

/**
 * Returns the documents that contain every word of `query`. Those that match by their fields alone
 * come first.
 */
export function searchDocuments(entries: SearchEntry[], query: string): VaultDocument[] {
  const words = normalizeSearchText(query).split(' ');
  const fieldMatches: VaultDocument[] = [];
  const textMatches: VaultDocument[] = [];
  for (const { document, fieldText, recognizedText } of entries) {
    if (words.every((word) => fieldText.includes(word))) {
      fieldMatches.push(document);
    } else if (words.every((word) => fieldText.includes(word) || recognizedText.includes(word))) {
      textMatches.push(document);
    }
  }
  return fieldMatches.concat(textMatches);
}
