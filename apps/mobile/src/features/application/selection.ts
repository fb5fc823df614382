import {
  compareIsoStrings,
  hasOutdatedRedactions,
  isPrivateDocument,
  MAX_MERGE_DOCUMENT_COUNT,
  MAX_MERGE_PAGE_COUNT,
  type Position,
  type VaultDocument,
} from '@vault/domain';

export interface DocumentSection {
  /** A position's id, `cv` or `unlinked`. */
  key: string;
  position: Position | null;
  data: VaultDocument[];
}

const isCv = ({ category }: VaultDocument) => category === 'cv';

function sortByIssueDate(documents: VaultDocument[]): VaultDocument[] {
  return [...documents].sort((first, second) =>
    compareIsoStrings(second.issueDate ?? '', first.issueDate ?? ''),
  );
}

/**
 * The default order of an application: CVs, the documents of each of `positions`, then unlinked
 * documents. Within a section the latest issue date comes first.
 */
export function groupInDefaultOrder(
  positions: Position[],
  documentsByPositionId: ReadonlyMap<string | null, VaultDocument[]>,
): DocumentSection[] {
  const cvDocuments = [...documentsByPositionId.values()].flat().filter(isCv);
  const positionSections = [...positions, null].map((position) => {
    const documents = documentsByPositionId.get(position?.id ?? null) ?? [];
    const data = documents.filter((document) => !isCv(document));
    return { key: position?.id ?? 'unlinked', position, data };
  });
  return [{ key: 'cv', position: null, data: cvDocuments }, ...positionSections]
    .filter(({ data }) => data.length > 0)
    .map((section) => ({ ...section, data: sortByIssueDate(section.data) }));
}

/** Checked on every render, because sync can change a document after it was selected. */
export function isIncludable(document: VaultDocument, confirmedPrivateIds: string[]): boolean {
  if (isPrivateDocument(document) && !confirmedPrivateIds.includes(document.id)) return false;
  return document.fileSha256 !== null && !hasOutdatedRedactions(document);
}

export function countPages(documents: Pick<VaultDocument, 'pageCount'>[]): number {
  return documents.reduce((sum, { pageCount }) => sum + (pageCount ?? 0), 0);
}

export function exceedsMergeLimits(documents: Pick<VaultDocument, 'pageCount'>[]): boolean {
  return (
    documents.length > MAX_MERGE_DOCUMENT_COUNT || countPages(documents) > MAX_MERGE_PAGE_COUNT
  );
}
