import type { VaultDocument } from '@vault/domain';
import { useMemo } from 'react';
import { useSearchTexts } from '../../indexing/use-file-index';
import { selectDocuments, selectPositions } from '../../store/selectors';
import { useAppSelector } from '../../store/store';
import { buildSearchEntries, searchDocuments } from './document-search';

/** Returns all documents for a blank `query`. Texts load on focus, ahead of the first keystroke. */
export function useDocumentSearch(query: string, isFocused: boolean): VaultDocument[] {
  const hasQuery = query.trim() !== '';
  const isSearching = hasQuery || isFocused;
  const documents = useAppSelector(selectDocuments);
  const positions = useAppSelector(selectPositions);
  const recognizedTexts = useSearchTexts(isSearching);
  const entries = useMemo(
    () => (isSearching ? buildSearchEntries(documents, positions, recognizedTexts) : null),
    [documents, isSearching, positions, recognizedTexts],
  );
  return useMemo(
    () => (entries && hasQuery ? searchDocuments(entries, query) : documents),
    [documents, entries, hasQuery, query],
  );
}
