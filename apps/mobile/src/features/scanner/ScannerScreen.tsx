import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/routes';
import { EmptyState } from '../../ui/EmptyState';
import { LoadingState } from '../../ui/LoadingState';
import { Screen } from '../../ui/screen/Screen';
import { SheetList } from '../../ui/sheet/SheetList';
import { DraftPageRow } from './DraftPageRow';
import { ScannerButtons } from './ScannerButtons';
import { ScannerFooter } from './ScannerFooter';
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

  return (
    <Screen isScrollable={false} footer={<ScannerFooter scanner={scanner} />}>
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
            <LoadingState message={progress === null ? undefined : t('scanner.storingPages')} />
          )
        }
        ListFooterComponent={pages.length > 0 ? <ScannerButtons scanner={scanner} /> : null}
      />
    </Screen>
  );
}
