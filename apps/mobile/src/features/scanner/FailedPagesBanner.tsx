import { useTranslation } from 'react-i18next';
import type { Failure } from '../../errors/app-error';
import { useFailureMessage } from '../../errors/use-failure-message';
import { Banner } from '../../ui/Banner';
import { useConfirmation } from '../../ui/use-confirmation';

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
  const requestConfirmation = useConfirmation();

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('scanner.discardPagesTitle', { count: pageCount }),
      message: t('scanner.deletePageMessage'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (isConfirmed) onDiscard();
  }

  return (
    <Banner
      tone="danger"
      title={t('scanner.failedPages', { count: pageCount })}
      message={getFailureMessage(failure)}
      actions={[
        { label: t('common.retry'), onPress: onRetry },
        { label: t('common.discard'), onPress: () => void confirmDiscard() },
      ]}
    />
  );
}
