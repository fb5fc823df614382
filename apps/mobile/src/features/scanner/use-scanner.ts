import { useEffect, useEffectEvent, useState } from 'react';
import { useAccount } from '../../account/AccountContext';
import type { Failure } from '../../errors/app-error';
import { useAction } from '../../errors/use-action';
import type { ScreenProps } from '../../navigation/routes';
import type { ImportedFile } from '../../platform/pdf-source';
import { updateDraftPages, type DraftPagesUpdate } from './scan-draft';
import { useCameraPermission } from './use-camera-permission';
import { useLeaveScannerConfirmation } from './use-leave-scanner-confirmation';
import { usePageCapture, type PageSource } from './use-page-capture';
import { useScanDraft } from './use-scan-draft';

export type Scanner = ReturnType<typeof useScanner>;

/** The state and the actions of the Scanner screen. */
export function useScanner({ navigation, route }: ScreenProps<'Scanner'>) {
  const { previousDocument, hasInterruptedScan, ...target } = route.params;
  const { connection, platform } = useAccount();
  const permission = useCameraPermission();
  const { draft, failure: readFailure, reloadDraft } = useScanDraft();
  const pages = draft?.pages ?? [];
  const [initialPageIds, setInitialPageIds] = useState<string[] | null>(null);
  if (draft && !initialPageIds) setInitialPageIds(pages.map(({ id }) => id));

  function openReview(importedFile?: ImportedFile): void {
    navigation.navigate('DocumentReview', { target, importedFile, scannerKey: route.key });
  }

  const capture = usePageCapture({
    target,
    draftPageCount: pages.length,
    onPageStored: reloadDraft,
  });
  const [actionFailure, setActionFailure] = useState<Failure | null>(null);
  const captureAction = useAction(async (source: PageSource) => {
    const isComplete = await capture.addPages(source);
    // The platform's scanner has shown the pages, so the next document of a series skips this list.
    const isNextInSeries = previousDocument?.source === 'scan' && pages.length === 0;
    if (isNextInSeries && isComplete && navigation.isFocused()) openReview();
  }, setActionFailure);
  const discardAction = useAction(capture.discardFailedPages);
  const importAction = useAction(async () => {
    const importedFile = await platform.pdfSource.pickPdf();
    if (importedFile) openReview(importedFile);
  }, setActionFailure);
  const editAction = useAction(async (updatePages: DraftPagesUpdate) => {
    await updateDraftPages(connection, updatePages);
    await reloadDraft();
  }, setActionFailure);
  const leaveFailure = useLeaveScannerConfirmation(pages.length, capture);

  const isReady = initialPageIds !== null && permission !== 'pending';
  const openInitialSource = useEffectEvent(() => {
    if (hasInterruptedScan) captureAction.start('interruptedScan');
    if (previousDocument?.source === 'import') importAction.start();
    if (previousDocument?.source === 'scan' && permission === 'granted' && pages.length === 0) {
      captureAction.start('camera');
    }
  });
  useEffect(() => {
    if (isReady) openInitialSource();
  }, [isReady]);

  return {
    ...capture,
    permission,
    pages,
    isLoaded: draft !== null,
    hasEarlierPages: pages.some(({ id }) => initialPageIds?.includes(id)),
    failure: readFailure ?? actionFailure ?? leaveFailure,
    captureAction,
    discardAction,
    importAction,
    editPages: editAction.start,
    openReview,
  };
}
