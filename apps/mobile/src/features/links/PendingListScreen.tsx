import { useTranslation } from 'react-i18next';
import { isRefusal, type Failure } from '../../errors/app-error';
import { useFailureMessage } from '../../errors/use-failure-message';
import { Button } from '../../ui/controls/Button';
import { EmptyState } from '../../ui/EmptyState';
import { LoadingState } from '../../ui/LoadingState';
import { Screen } from '../../ui/screen/Screen';

interface PendingListScreenProps {
  /** `null` while the request is running. */
  failure: Failure | null;
  onRetry: () => void;
}

/** Replaces a list that comes from the API until its first response. */
export function PendingListScreen({ failure, onRetry }: PendingListScreenProps) {
  const { t } = useTranslation();
  const getFailureMessage = useFailureMessage();
  if (!failure) {
    return (
      <Screen>
        <LoadingState />
      </Screen>
    );
  }

  const isUnreachable = failure.code === 'network';
  return (
    <Screen footer={!isRefusal(failure) && <Button label={t('common.retry')} onPress={onRetry} />}>
      <EmptyState
        icon={isUnreachable ? 'wifi-off' : 'circle-alert'}
        title={t(isUnreachable ? 'common.needsConnection' : 'links.loadFailed')}
        message={getFailureMessage(failure)}
      />
    </Screen>
  );
}
