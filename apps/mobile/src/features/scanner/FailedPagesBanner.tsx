import { useTranslation } from 'react-i18next';
import type { Failure } from '../../errors/app-error';
import { useFailureMessage } from '../../errors/use-failure-message';
import { Banner } from '../../ui/Banner';

interface FailedPagesBannerProps {
  pageCount: number;
  failure: Failure;
  onRetry: () => void;
  onDiscard: () => void;
}

export function FailedPagesBanner({
  pageCount,
  failure,
  onRetry,
  onDiscard,
}: FailedPagesBannerProps) {
  const { t } = useTranslation();
  const getFailureMessage = useFailureMessage();
  return (
    <Banner
      tone="danger"
      title={t('scanner.failedPages', { count: pageCount })}
      message={getFailureMessage(failure)}
      actions={[
        { label: t('common.retry'), onPress: onRetry },
        { label: t('common.discard'), onPress: onDiscard },
      ]}
    />
  );
}
