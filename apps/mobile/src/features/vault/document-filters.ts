import {
  getExpiringThreshold,
  isPrivateDocument,
  type CalendarDate,
  type VaultDocument,
} from '@vault/domain';

export const DOCUMENT_FILTERS = ['private', 'expiring', 'unlinked'] as const;

export type DocumentFilter = (typeof DOCUMENT_FILTERS)[number];

/** Returns the documents that match all `filters`. */
export function filterDocuments(
  documents: VaultDocument[],
  filters: readonly DocumentFilter[],
  today: CalendarDate,
): VaultDocument[] {
  if (filters.length === 0) return documents;

  const expiringThreshold = getExpiringThreshold(today);
  const predicates: Record<DocumentFilter, (document: VaultDocument) => boolean> = {
    private: isPrivateDocument,
    expiring: ({ validUntil }) => validUntil !== null && validUntil <= expiringThreshold,
    unlinked: ({ positionId }) => positionId === null,
  };
  return documents.filter((document) => filters.every((filter) => predicates[filter](document)));
}
