import { useTranslation } from 'react-i18next';
import type { Failure } from '../../errors/app-error';
import { FailureBanner } from '../../errors/FailureBanner';
import { Banner } from '../../ui/Banner';

/** Says why a document's pages cannot be shown. */
export function FileFailureBanner({ failure, onRetry }: { failure: Failure; onRetry: () => void }) {
  const { t } = useTranslation();
  if (failure.code === 'file_not_stored') {
    return <Banner icon="smartphone" message={t('vault.fileOnOtherPhone')} />;
  }
  const title = failure.code === 'network' ? t('vault.notDownloaded') : t('vault.previewFailed');
  return <FailureBanner failure={failure} title={title} onRetry={onRetry} />;
}
