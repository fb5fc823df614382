import { MAX_PAGE_COUNT } from '@vault/domain';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/Banner';

interface ScannerNoticesProps {
  /** Of the document that "Save and scan next" has just saved. */
  savedTitle: string | undefined;
  pageCount: number;
  hasEarlierPages: boolean;
  isScannerUnavailable: boolean;
}

export function ScannerNotices({
  savedTitle,
  pageCount,
  hasEarlierPages,
  isScannerUnavailable,
}: ScannerNoticesProps) {
  const { t } = useTranslation();
  const hasNewPages = pageCount > 0 && !hasEarlierPages;
  return (
    <>
      {savedTitle !== undefined && !hasNewPages && (
        <Banner icon="circle-check" message={t('scanner.saved', { title: savedTitle })} />
      )}
      {hasEarlierPages && <Banner icon="history" message={t('scanner.earlierPages')} />}
      {isScannerUnavailable && <Banner icon="camera" message={t('scanner.croppingOff')} />}
      {pageCount > MAX_PAGE_COUNT && (
        <Banner
          icon="triangle-alert"
          message={t('scanner.tooManyPages', { pageCount, maxPageCount: MAX_PAGE_COUNT })}
        />
      )}
    </>
  );
}
