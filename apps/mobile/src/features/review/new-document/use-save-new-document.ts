import type { DocumentInput, RecognizedPage, VaultDocument } from '@vault/domain';
import { useAccount } from '../../../account/AccountContext';
import { hasErrorCode } from '../../../errors/app-error';
import { useFileIndexer } from '../../../indexing/FileIndexerProvider';
import { useAppNavigation } from '../../../navigation/routes';
import { useDiscardConfirmation } from '../../../navigation/use-discard-confirmation';
import { createDocument } from '../../../store/document-files';
import { useAppLock } from '../../lock/AppLockContext';
import { useUpgradeRequest } from '../../plans/use-upgrade-request';
import { buildSavedPagesRemoval, readScanDraft } from '../../scanner/scan-draft';
import { createCloseReviewAction, type NextRoute, type ReviewRoute } from '../close-review';
import type { SubmittedFields } from '../form/form-values';
import type { PreparedPdf } from '../preparation/prepare-pdf';
import { useCompleteRenewal } from './use-complete-renewal';

interface SaveOptions {
  route: ReviewRoute;
  pdf: PreparedPdf;
  recognizedPages: RecognizedPage[];
  renewedDocument: VaultDocument | undefined;
  hasUserInput: boolean;
}

function getScannerRoute({ params }: ReviewRoute, title: string): NextRoute {
  const previousDocument = { title, source: params.importedFile ? 'import' : 'scan' } as const;
  return { name: 'Scanner', params: { positionId: params.target.positionId, previousDocument } };
}

/** Position Detail lists the new document. From any other screen, it is opened as confirmation. */
function getResultRoutes({ params }: ReviewRoute, documentId: string): NextRoute[] {
  return params.target.positionId ? [] : [{ name: 'DocumentDetail', params: { documentId } }];
}

/** Returns a function that saves the document and closes the review. */
export function useSaveNewDocument({
  route,
  pdf,
  recognizedPages,
  renewedDocument,
  hasUserInput,
}: SaveOptions) {
  const account = useAccount();
  const indexer = useFileIndexer();
  const navigation = useAppNavigation();
  const { offerAppLock } = useAppLock();
  const completeRenewal = useCompleteRenewal();
  const requestUpgrade = useUpgradeRequest();
  const markSaved = useDiscardConfirmation(hasUserInput);

  /** At the plan's limit it opens Plans, and resolves to `null` unless the user upgrades. */
  async function storeDocument(input: DocumentInput): Promise<string | null> {
    indexer.setRecognizedPages(pdf.fileSha256, recognizedPages);
    const draftRemoval = await buildSavedPagesRemoval(account.connection, pdf.draftPageIds);
    try {
      return await createDocument(account, input, pdf, draftRemoval);
    } catch (error) {
      if (!hasErrorCode(error, 'document_limit_reached')) throw error;
      return (await requestUpgrade('documentLimit')) ? storeDocument(input) : null;
    }
  }

  async function hasRemainingPages(): Promise<boolean> {
    if (route.params.importedFile) return false;
    return (await readScanDraft(account.connection)).pages.length > pdf.pageCount;
  }

  return async (input: DocumentInput & SubmittedFields, isNextRequested: boolean) => {
    const opensScanner = isNextRequested || (await hasRemainingPages());
    const id = await storeDocument(input);
    if (id === null) return;

    markSaved();
    if (renewedDocument) await completeRenewal(renewedDocument, { id, isPrivate: input.isPrivate });
    if (input.isPrivate) await offerAppLock();
    const nextRoutes = opensScanner
      ? [getScannerRoute(route, input.title)]
      : getResultRoutes(route, id);
    navigation.dispatch(createCloseReviewAction(route, nextRoutes));
  };
}
