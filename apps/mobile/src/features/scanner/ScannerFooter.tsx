import { useTranslation } from 'react-i18next';
import { FailureBanner } from '../../errors/FailureBanner';
import { Button } from '../../ui/controls/Button';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { FailedPagesBanner } from './FailedPagesBanner';
import { ScannerButtons } from './ScannerButtons';
import type { Scanner } from './use-scanner';

export function ScannerFooter({ scanner }: { scanner: Scanner }) {
  const { t } = useTranslation();
  const { captureAction, failedPages, progress } = scanner;
  const hasPages = scanner.pages.length > 0;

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
      {progress !== null && hasPages && (
        <Text variant="secondary" color="textMuted" isCentered>
          {t('scanner.storingPages')}
        </Text>
      )}
      {progress !== null && <ProgressBar progress={progress} label={t('scanner.storingPages')} />}
      {hasPages ? (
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
