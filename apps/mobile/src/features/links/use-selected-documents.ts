import type { VaultDocument } from '@vault/domain';
import { useMemo } from 'react';
import { useAppSelector } from '../../store/store';
import { selectShareableGroups } from './link-selectors';

/** Returns the shareable documents among `documentIds`, ordered by position. */
export function useSelectedDocuments(documentIds: string[]): VaultDocument[] {
  const groups = useAppSelector(selectShareableGroups);
  return useMemo(() => {
    const selectedIds = new Set(documentIds);
    return groups.flatMap(({ documents }) => documents.filter(({ id }) => selectedIds.has(id)));
  }, [documentIds, groups]);
}
