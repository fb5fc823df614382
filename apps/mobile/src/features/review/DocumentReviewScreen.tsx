import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../account/AccountContext';
import { useFailureMessage } from '../../errors/use-failure-message';
import { useLoader } from '../../errors/use-loader';
import type { ScreenProps } from '../../navigation/routes';
import { selectDocument } from '../../store/selectors';
import { useAppSelector } from '../../store/store';
import { LoadingState } from '../../ui/LoadingState';
import { Screen } from '../../ui/screen/Screen';
import { NewDocumentForm } from './new-document/NewDocumentForm';
import { PreparationFailure } from './preparation/PreparationFailure';
import type { PreparedPdf } from './preparation/prepare-pdf';
import { createReviewFiles } from './preparation/review-files';
import { UnlockPdfForm } from './preparation/UnlockPdfForm';
import { ReplacementPreview } from './ReplacementPreview';

/** Checks the imported file or joins the scanned pages, then shows the step that fits the result. */
export function DocumentReviewScreen({ route }: ScreenProps<'DocumentReview'>) {
  const { t } = useTranslation();
  const { importedFile, target } = route.params;
  const account = useAccount();
  const getFailureMessage = useFailureMessage();
  const [files] = useState(() => createReviewFiles(account, importedFile?.path));
  const { value: preparedPdf, failure } = useLoader(files.preparePdf);
  const [unlockedPdf, setUnlockedPdf] = useState<PreparedPdf | null>(null);
  const pdf = preparedPdf ?? unlockedPdf;
  // When another phone has deleted the document, the file is offered as a new one.
  const replacedDocument = useAppSelector((state) =>
    target.replacedDocumentId ? selectDocument(state, target.replacedDocumentId) : undefined,
  );

  useEffect(() => {
    // The next start deletes any file that cannot be deleted now.
    return () => void files.deleteFiles().catch(() => undefined);
  }, [files]);

  if (pdf && replacedDocument) {
    return <ReplacementPreview route={route} pdf={pdf} document={replacedDocument} />;
  }
  if (pdf) return <NewDocumentForm route={route} pdf={pdf} />;
  if (importedFile && failure?.code === 'pdf_password_required') {
    return (
      <UnlockPdfForm
        onSubmit={(password) => files.unlockPdf(importedFile.path, password).then(setUnlockedPdf)}
      />
    );
  }
  if (failure) return <PreparationFailure message={getFailureMessage(failure)} />;
  return (
    <Screen>
      <LoadingState message={t('review.preparing')} />
    </Screen>
  );
}
