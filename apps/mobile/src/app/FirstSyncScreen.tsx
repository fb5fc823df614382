import { useTranslation } from 'react-i18next';
import { useAccount, useAccountManager } from '../account/AccountContext';
import { ActionButton } from '../errors/ActionButton';
import { useAction } from '../errors/use-action';
import { useFailureMessage } from '../errors/use-failure-message';
import { endCurrentSession } from '../features/settings/account-api';
import { useAppSelector } from '../store/store';
import { Button } from '../ui/controls/Button';
import { LoadingState } from '../ui/LoadingState';
import { Screen } from '../ui/screen/Screen';
import { FailureScreen } from './FailureScreen';

export function FirstSyncScreen() {
  const { t } = useTranslation();
  const getFailureMessage = useFailureMessage();
  const failure = useAppSelector((state) => state.activity.recordFailure);
  const account = useAccount();
  const manager = useAccountManager();
  const retryAction = useAction(account.sync.syncRecords);
  // Needs no confirmation, because the store is empty until the first sync succeeds.
  const signOutAction = useAction(() => endCurrentSession(account).then(manager.signOut));

  if (!failure) {
    return (
      <Screen hasTopInset>
        <LoadingState message={t('start.firstSync')} />
      </Screen>
    );
  }

  const footer = (
    <>
      <Button
        label={t('common.retry')}
        isLoading={retryAction.isRunning}
        onPress={retryAction.start}
      />
      <ActionButton variant="plain" label={t('settings.signOut.label')} action={signOutAction} />
    </>
  );
  return (
    <FailureScreen
      icon="cloud-off"
      title={t('start.firstSyncFailed')}
      message={getFailureMessage(failure)}
      footer={footer}
    />
  );
}
