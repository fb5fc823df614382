import { useTranslation } from 'react-i18next';
import { FailureBanner } from '../../errors/FailureBanner';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/controls/Button';
import { EmptyState } from '../../ui/EmptyState';
import { LoadingState } from '../../ui/LoadingState';
import { ProgressBar } from '../../ui/ProgressBar';
import { Screen } from '../../ui/screen/Screen';
import { SheetList } from '../../ui/sheet/SheetList';
import { DraftPageRow } from './DraftPageRow';
import { ScannerButtons } from './ScannerButtons';
import { ScannerNotices } from './ScannerNotices';
import { ScanTargetBanner } from './ScanTargetBanner';
import { useScanner } from './use-scanner';

function ScannerIntroduction({ isDenied }: { isDenied: boolean }) {
  const { t } = useTranslation();
  return isDenied ? (
    <EmptyState
      icon="camera"
      title={t('scanner.deniedTitle')}
      message={t('scanner.deniedMessage')}
    />
  ) : (
    <EmptyState
      icon="scan-line"
      title={t('scanner.emptyTitle')}
      message={t('scanner.emptyMessage')}
    />
  );
}

export function ScannerScreen(screenProps: ScreenProps<'Scanner'>) {
  const { t } = useTranslation();
  const { params } = screenProps.route;
  const scanner = useScanner(screenProps);
  const { captureAction, pages, permission, progress } = scanner;
  const hasPages = pages.length > 0;

  const sourceButtons = (
    <ScannerButtons
      hasPages={hasPages}
      permission={permission}
      captureAction={captureAction}
      importAction={scanner.importAction}
    />
  );
  const footer = (
    <>
      <FailureBanner failure={captureAction.failure} title={t('scanner.captureFailed')} />
      <FailureBanner failure={scanner.failure} />
      {progress !== null && <ProgressBar progress={progress} label={t('scanner.storingPages')} />}
      {hasPages ? (
        <Button
          label={t('common.continue')}
          isDisabled={captureAction.isRunning}
          onPress={scanner.openReview}
        />
      ) : (
        sourceButtons
      )}
    </>
  );

  return (
    <Screen isScrollable={false} footer={footer}>
      <SheetList
        data={pages}
        renderRow={(page, pageIndex) => (
          <DraftPageRow
            page={page}
            pageIndex={pageIndex}
            isLast={pageIndex === pages.length - 1}
            isDisabled={captureAction.isRunning}
            onEdit={scanner.editPages}
          />
        )}
        ListHeaderComponent={
          <>
            <ScannerNotices
              savedTitle={params.previousDocument?.title}
              pageCount={pages.length}
              hasEarlierPages={scanner.hasEarlierPages}
              isScannerUnavailable={scanner.isScannerUnavailable}
            />
            <ScanTargetBanner target={params} />
          </>
        }
        ListEmptyComponent={
          scanner.isLoaded && progress === null ? (
            <ScannerIntroduction isDenied={permission === 'denied'} />
          ) : (
            <LoadingState />
          )
        }
        ListFooterComponent={hasPages ? sourceButtons : null}
      />
    </Screen>
  );
}
