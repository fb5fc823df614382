import { useTranslation } from 'react-i18next';
import { useAccountManager } from '../account/AccountContext';
import type { Failure } from '../errors/app-error';
import { useFailureMessage } from '../errors/use-failure-message';
import { usePlatform } from '../platform/PlatformContext';
import { Button } from '../ui/controls/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/screen/Screen';

export function StartFailureScreen({ failure }: { failure: Failure }) {
  const { t } = useTranslation();
  const { dialogs } = usePlatform();
  const manager = useAccountManager();
  const getFailureMessage = useFailureMessage();
  // A full disk or a Keychain error passes, so neither is a reason to give up the local database.
  const canReset = failure.code === 'database_key_lost' || failure.code === 'unknown';

  async function confirmReset(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: t('start.resetTitle'),
      message: t('start.resetMessage'),
      confirmLabel: t('start.reset'),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) await manager.resetDatabase();
  }

  return (
    <Screen hasTopInset>
      <EmptyState
        icon="triangle-alert"
        title={t('start.openFailed')}
        message={getFailureMessage(failure)}
      >
        <Button label={t('common.retry')} onPress={() => void manager.startApp()} />
        {canReset && (
          <Button
            variant="secondary"
            label={t('start.reset')}
            onPress={() => void confirmReset()}
          />
        )}
      </EmptyState>
    </Screen>
  );
}
