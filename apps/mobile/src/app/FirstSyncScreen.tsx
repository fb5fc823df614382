import { useTranslation } from 'react-i18next';
import { useAccount } from '../account/AccountContext';
import { useAction } from '../errors/use-action';
import { useFailureMessage } from '../errors/use-failure-message';
import { useAppSelector } from '../store/store';
import { Button } from '../ui/controls/Button';
import { EmptyState } from '../ui/EmptyState';
import { LoadingState } from '../ui/LoadingState';
import { Screen } from '../ui/screen/Screen';

export function FirstSyncScreen() {
  const { t } = useTranslation();
  const getFailureMessage = useFailureMessage();
  const failure = useAppSelector((state) => state.activity.recordFailure);
  const retryAction = useAction(useAccount().sync.syncRecords);

  return (
    <Screen hasTopInset>
      {failure ? (
        <EmptyState
          icon="cloud-off"
          title={t('start.firstSyncFailed')}
          message={getFailureMessage(failure)}
        >
          <Button
            label={t('common.retry')}
            isLoading={retryAction.isRunning}
            onPress={retryAction.start}
          />
        </EmptyState>
      ) : (
        <LoadingState message={t('start.firstSync')} />
      )}
    </Screen>
  );
}
