import type { VaultDocument } from '@vault/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/controls/Button';
import { EmptyState } from '../../ui/EmptyState';
import { useToday } from '../../ui/form/use-today';
import { SheetList } from '../../ui/sheet/SheetList';
import { ScanDraftBanner } from '../scanner/ScanDraftBanner';
import { usePullToRefresh } from '../sync-status/use-pull-to-refresh';
import { filterDocuments, type DocumentFilter } from './document-filters';
import { DocumentRow } from './DocumentRow';
import { DocumentSearchField } from './DocumentSearchField';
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
  const [resetCount, setResetCount] = useState(0);
  const [isSearchFocused, setIsSearchFocused] = useState(false);
  const [filters, setFilters] = useState<DocumentFilter[]>([]);
  const matches = useDocumentSearch(query, isSearchFocused);
  const documents = filterDocuments(matches, filters, useToday());

  function showAllDocuments(): void {
    setQuery('');
    setFilters([]);
    setResetCount(resetCount + 1);
  }

  const header = (
    <>
      <ScanDraftBanner />
      {pendingRemovals.map((removal) => (
        <PendingRemovalBanner key={removal.document.id} removal={removal} />
      ))}
      {!isVaultEmpty && (
        <DocumentSearchField
          key={resetCount}
          onQueryChange={setQuery}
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
