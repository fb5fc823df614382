import { isDocumentServable, isPrivateDocument, type VaultDocument } from '@vault/domain';
import { useMemo, useState } from 'react';
import { selectDocumentsByPositionId, selectPositions } from '../../store/selectors';
import { useAppSelector } from '../../store/store';
import { groupInDefaultOrder, isIncludable } from './selection';
import { usePrivateConfirmation } from './use-private-confirmation';

export function useDocumentSelection() {
  const positions = useAppSelector(selectPositions);
  const documentsByPositionId = useAppSelector(selectDocumentsByPositionId);
  const confirmPrivateDocument = usePrivateConfirmation('include');
  const [checkedIds, setCheckedIds] = useState<ReadonlySet<string>>(new Set());
  const [confirmedPrivateIds, setConfirmedPrivateIds] = useState<string[]>([]);

  const sections = useMemo(
    () => groupInDefaultOrder(positions, documentsByPositionId),
    [documentsByPositionId, positions],
  );
  const documents = sections.flatMap(({ data }) => data);
  const selectedDocuments = documents.filter(
    (document) => checkedIds.has(document.id) && isIncludable(document, confirmedPrivateIds),
  );

  async function addDocument(document: VaultDocument): Promise<void> {
    if (isPrivateDocument(document)) {
      if (!(await confirmPrivateDocument(document))) return;
      setConfirmedPrivateIds((ids) => [...ids, document.id]);
    }
    setCheckedIds((ids) => new Set(ids).add(document.id));
  }

  return {
    sections,
    selectedDocuments,
    confirmedPrivateIds,
    addDocument,
    removeDocument: (document: VaultDocument) =>
      setCheckedIds((ids) => new Set([...ids].filter((id) => id !== document.id))),
    selectNonPrivateDocuments: () =>
      setCheckedIds(new Set(documents.filter(isDocumentServable).map(({ id }) => id))),
    clearSelection: () => setCheckedIds(new Set()),
  };
}
