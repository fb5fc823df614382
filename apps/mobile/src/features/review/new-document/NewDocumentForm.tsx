import { calendarDateSchema } from '@vault/domain';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../errors/ActionButton';
import { useAction } from '../../../errors/use-action';
import { Button } from '../../../ui/controls/Button';
import { Screen } from '../../../ui/screen/Screen';
import { useIsKeyboardOpen } from '../../../ui/screen/use-bottom-inset';
import { Sheet } from '../../../ui/sheet/Sheet';
import {
  ReviewRedactionNotice,
  ReviewRedactionSummary,
} from '../../redaction/detection/ReviewRedactionNotice';
import { useReviewRedactions } from '../../redaction/detection/use-review-redactions';
import { useSharedLinks } from '../../vault/use-shared-links';
import { ValidityBadge } from '../../vault/ValidityBadge';
import type { ReviewRoute } from '../close-review';
import { DuplicateBanner } from '../DuplicateBanner';
import { NewFileRow } from '../FileRows';
import { DetailsSheet } from '../form/DetailsSheet';
import type { SubmittedFields } from '../form/form-values';
import { useDocumentForm } from '../form/use-document-form';
import { useLiveLinks } from '../form/use-live-links';
import { ValiditySheet } from '../form/ValiditySheet';
import { VisibilityNote } from '../form/VisibilityNote';
import { VisibilitySheets } from '../form/VisibilitySheets';
import type { PreparedPdf } from '../preparation/prepare-pdf';
import { RecognitionStatus } from '../RecognitionStatus';
import { useRecognition } from '../use-recognition';
import { useReviewDefaults } from './use-review-defaults';
import { useSaveNewDocument } from './use-save-new-document';

/** The review of a file that becomes a new document, which can be the renewal of another. */
export function NewDocumentForm({ route, pdf }: { route: ReviewRoute; pdf: PreparedPdf }) {
  const { t } = useTranslation();
  const { importedFile, scannerKey } = route.params;
  const { duplicate, renewedDocument, ...formDefaults } = useReviewDefaults(route, pdf.fileSha256);
  const recognition = useRecognition(pdf);
  const { result, pages: recognizedPages } = recognition;
  const form = useDocumentForm({ ...formDefaults, extractedFields: result?.fields ?? null });
  const liveLinks = useLiveLinks(form.values, null);
  const renewalLinks = useSharedLinks(renewedDocument?.id ?? '');
  const reviewRedactions = useReviewRedactions(
    { fileSha256: pdf.fileSha256, redactedFileSha256: null, redactions: [] },
    result && recognizedPages,
    [...liveLinks.selectedLinks, ...renewalLinks],
  );
  const saveDocument = useSaveNewDocument({
    route,
    pdf,
    recognizedPages,
    renewedDocument,
    hasUserInput: form.hasUserInput,
  });
  const isKeyboardOpen = useIsKeyboardOpen();
  const isHighlighted = !recognition.isRunning;
  // Repeated beside the preview, because its field is out of view until the user scrolls.
  const validUntil = calendarDateSchema.safeParse(form.values.validUntil).data;
  // A renewal ends the old reminder and enters its links, so it needs its dates and black boxes.
  const isAwaitingRecognition = renewedDocument !== undefined && recognition.isRunning;

  function buildInput(fields: SubmittedFields) {
    return {
      ...fields,
      ...reviewRedactions.patch,
      linkIds: liveLinks.selectedLinks.map(({ id }) => id),
      ...(renewedDocument && { reminderLeadDays: renewedDocument.reminderLeadDays }),
    };
  }

  const saveAction = useAction((isNextRequested?: boolean) =>
    form.handleSubmit((fields) => saveDocument(buildInput(fields), isNextRequested ?? false))(),
  );

  const footer = (
    <>
      <VisibilityNote values={form.values} links={liveLinks.selectedLinks} />
      <ReviewRedactionSummary review={reviewRedactions} />
      <ActionButton
        label={t('common.save')}
        action={saveAction}
        isDisabled={isAwaitingRecognition}
      />
      {scannerKey && !renewedDocument && !isKeyboardOpen ? (
        <Button
          variant="secondary"
          label={t(importedFile ? 'review.saveAndImportNext' : 'review.saveAndScanNext')}
          isDisabled={saveAction.isRunning}
          onPress={() => saveAction.start(true)}
        />
      ) : null}
    </>
  );

  return (
    <Screen footer={footer}>
      {duplicate && <DuplicateBanner document={duplicate} />}
      <Sheet>
        <NewFileRow pdf={pdf}>
          <RecognitionStatus recognition={recognition} pageCount={pdf.pageCount} />
          {validUntil && !form.values.doesNotExpire && <ValidityBadge validUntil={validUntil} />}
        </NewFileRow>
      </Sheet>
      <ReviewRedactionNotice review={reviewRedactions} />
      <DetailsSheet form={form} candidates={result?.candidates} isHighlighted={isHighlighted} />
      <ValiditySheet
        form={form}
        candidateDates={result?.candidates.dates}
        isHighlighted={isHighlighted}
      />
      <VisibilitySheets form={form} liveLinks={liveLinks} isHighlighted={isHighlighted} />
    </Screen>
  );
}
