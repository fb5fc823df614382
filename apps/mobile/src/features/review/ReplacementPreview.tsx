import {
  getRedactedFileSha256,
  hasOutdatedRedactions,
  isPrivateCategory,
  isPrivateDocument,
  type VaultDocument,
} from '@vault/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../account/AccountContext';
import { ActionButton } from '../../errors/ActionButton';
import { useAction } from '../../errors/use-action';
import { useFileIndexer } from '../../indexing/FileIndexerProvider';
import { useAppNavigation } from '../../navigation/routes';
import { replaceDocumentFile } from '../../store/document-files';
import { saveMutation } from '../../store/record-edits';
import { SwitchRow } from '../../ui/rows/SwitchRow';
import { Screen } from '../../ui/screen/Screen';
import { Sheet } from '../../ui/sheet/Sheet';
import { Text } from '../../ui/Text';
import {
  ReviewRedactionNotice,
  ReviewRedactionSummary,
} from '../redaction/detection/ReviewRedactionNotice';
import { useReviewRedactions } from '../redaction/detection/use-review-redactions';
import { buildSavedPagesRemoval } from '../scanner/scan-draft';
import { useSharedLinks } from '../vault/use-shared-links';
import { createCloseReviewAction, type NextRoute, type ReviewRoute } from './close-review';
import { DuplicateBanner } from './DuplicateBanner';
import { NewFileRow, StoredFileRow } from './FileRows';
import type { PreparedPdf } from './preparation/prepare-pdf';
import { RecognitionStatus } from './RecognitionStatus';
import { useDuplicateDocument } from './use-duplicate-document';
import { useRecognition } from './use-recognition';

interface ReplacementPreviewProps {
  route: ReviewRoute;
  pdf: PreparedPdf;
  document: VaultDocument;
}

/** The review of Replace. The document keeps its fields, so only the two files are shown. */
export function ReplacementPreview({ route, pdf, document }: ReplacementPreviewProps) {
  const { t } = useTranslation();
  const account = useAccount();
  const indexer = useFileIndexer();
  const navigation = useAppNavigation();
  const recognition = useRecognition(pdf);
  const duplicate = useDuplicateDocument(pdf.fileSha256);
  const hasPrivateDuplicate = duplicate !== undefined && isPrivateDocument(duplicate);
  const [isPrivacyAccepted, setIsPrivacyAccepted] = useState(true);
  const isPrivacyOffered =
    !isPrivateDocument(document) &&
    (hasPrivateDuplicate || isPrivateCategory(recognition.result?.fields.category ?? 'other'));
  const becomesPrivate = isPrivacyOffered && isPrivacyAccepted;
  const sharedLinks = useSharedLinks(document.id);
  const remainingLinks = becomesPrivate ? [] : sharedLinks;
  const replacedDocument = {
    ...document,
    fileSha256: pdf.fileSha256,
    redactedFileSha256: getRedactedFileSha256(document, pdf.fileSha256),
  };
  const pages = recognition.result && recognition.pages;
  const reviewRedactions = useReviewRedactions(replacedDocument, pages, remainingLinks);
  // Links must not get a file before it is known not to be a pay slip or an identity document.
  const isAwaitingRecognition = sharedLinks.length > 0 && recognition.isRunning;

  const replaceAction = useAction(async () => {
    const body = { ...reviewRedactions.patch, ...(becomesPrivate && { isPrivate: true }) };
    await saveMutation(account, { type: 'updateDocument', recordId: document.id, body });
    indexer.setRecognizedPages(pdf.fileSha256, recognition.pages);
    const draftRemoval = await buildSavedPagesRemoval(account.connection, pdf.draftPageIds);
    await replaceDocumentFile(account, document.id, pdf, draftRemoval);
    const nextRoutes: NextRoute[] = hasOutdatedRedactions(replacedDocument)
      ? [{ name: 'Redaction', params: { documentId: document.id } }]
      : [];
    navigation.dispatch(createCloseReviewAction(route, nextRoutes));
  });

  const footer = (
    <>
      <ReviewRedactionSummary review={reviewRedactions} />
      <Text variant="secondary" color="textMuted" isCentered>
        {t('review.replaceHint')}
      </Text>
      <ActionButton
        label={t('review.replaceFile')}
        action={replaceAction}
        isDisabled={isAwaitingRecognition}
      />
    </>
  );

  return (
    <Screen footer={footer}>
      <Sheet title={t('review.newFile')}>
        <NewFileRow pdf={pdf}>
          {recognition.isRunning && (
            <RecognitionStatus recognition={recognition} pageCount={pdf.pageCount} />
          )}
        </NewFileRow>
        {isPrivacyOffered && (
          <SwitchRow
            icon="lock"
            title={t('review.private')}
            subtitle={t(hasPrivateDuplicate ? 'review.privateHint' : 'review.privateReplacement')}
            value={isPrivacyAccepted}
            onChange={setIsPrivacyAccepted}
          />
        )}
      </Sheet>
      {duplicate && <DuplicateBanner document={duplicate} />}
      <ReviewRedactionNotice review={reviewRedactions} />
      <Sheet title={t('review.currentFile')}>
        <StoredFileRow document={document} />
      </Sheet>
    </Screen>
  );
}
