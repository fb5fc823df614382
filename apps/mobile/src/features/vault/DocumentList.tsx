import type { VaultDocument } from '@vault/domain';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/controls/Button';
import { SearchField } from '../../ui/controls/SearchField';
import { EmptyState } from '../../ui/EmptyState';
import { useToday } from '../../ui/form/use-today';
import { SheetList } from '../../ui/sheet/SheetList';
import { usePullToRefresh } from '../sync-status/use-pull-to-refresh';
import { filterDocuments, type DocumentFilter } from './document-filters';
import { DocumentRow } from './DocumentRow';
import { FilterChips } from './FilterChips';
import { PendingRemovalBanner } from './PendingRemovalBanner';
import { useDocumentSearch } from './use-document-search';
import { usePendingRemovals } from './use-shared-links';

const renderRow = (document: VaultDocument) => <DocumentRow document={document} />;

export function DocumentList({ isVaultEmpty }: { isVaultEmpty: boolean }) {
  const { t } = useTranslation();
  const refreshProps = usePullToRefresh();
  const pendingRemovals = usePendingRemovals();
  const [query, setQuery] = useState('');
  const [isSearchFocused, setIsSearchFocused] = useState(false);
  const [filters, setFilters] = useState<DocumentFilter[]>([]);
  // Mounting rows takes far longer than matching, so the next keystroke may interrupt it.
  const matches = useDocumentSearch(useDeferredValue(query), isSearchFocused);
  const documents = filterDocuments(matches, filters, useToday());

  function showAllDocuments(): void {
    setQuery('');
    setFilters([]);
  }

  const header = (
    <>
      {pendingRemovals.map((removal) => (
        <PendingRemovalBanner key={removal.document.id} removal={removal} />
      ))}
      {!isVaultEmpty && (
        <SearchField
          label={t('vault.search')}
          value={query}
          onChange={setQuery}
          onFocusChange={setIsSearchFocused}
        />
      )}
      {!isVaultEmpty && <FilterChips filters={filters} onChange={setFilters} />}
    </>
  );
  const emptyState = isVaultEmpty ? (
    <EmptyState
      icon="folder-lock"
      title={t('vault.emptyTitle')}
      message={t('vault.emptyMessage')}
    />
  ) : (
    <EmptyState icon="search" title={t('vault.noMatches')}>
      <Button variant="secondary" label={t('vault.showAll')} onPress={showAllDocuments} />
    </EmptyState>
  );
  return (
    <SheetList
      {...refreshProps}
      testID="document-list"
      data={documents}
      renderRow={renderRow}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
    />
  );
}
