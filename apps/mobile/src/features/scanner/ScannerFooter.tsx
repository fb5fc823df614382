import { useTranslation } from 'react-i18next';
import { FailureBanner } from '../../errors/FailureBanner';
import { Button } from '../../ui/controls/Button';
import { ProgressBar } from '../../ui/ProgressBar';
import { FailedPagesBanner } from './FailedPagesBanner';
import { ScannerButtons } from './ScannerButtons';
import type { Scanner } from './use-scanner';

export function ScannerFooter({ scanner }: { scanner: Scanner }) {
  const { t } = useTranslation();
  const { captureAction, failedPages, progress } = scanner;

  // Replaces "Continue", so that an incomplete document is not saved unnoticed.
  if (failedPages) {
    return (
      <FailedPagesBanner
        pageCount={failedPages.imagePaths.length}
        failure={failedPages.failure}
        onRetry={() => captureAction.start('failedPages')}
        onDiscard={scanner.discardAction.start}
      />
    );
  }
  return (
    <>
      <FailureBanner failure={scanner.failure} />
      {progress !== null && <ProgressBar progress={progress} label={t('scanner.storingPages')} />}
      {scanner.pages.length > 0 ? (
        <Button
          label={t('common.continue')}
          isDisabled={captureAction.isRunning}
          onPress={scanner.openReview}
        />
      ) : (
        <ScannerButtons scanner={scanner} />
      )}
    </>
  );
}
