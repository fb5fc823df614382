import { useTranslation } from 'react-i18next';
import { Banner } from '../ui/Banner';
import type { Failure } from './app-error';
import { useFailureMessage } from './use-failure-message';

interface FailureBannerProps {
  failure: Failure | null;
  title?: string;
  onRetry?: () => void;
}

export function FailureBanner({ failure, title, onRetry }: FailureBannerProps) {
  const { t } = useTranslation();
  const getFailureMessage = useFailureMessage();
  if (!failure) return null;

  const actions = onRetry ? [{ label: t('common.retry'), onPress: onRetry }] : [];
  return (
    <Banner tone="danger" title={title} message={getFailureMessage(failure)} actions={actions} />
  );
}
