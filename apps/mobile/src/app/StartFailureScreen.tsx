import { useTranslation } from 'react-i18next';
import { useAccountManager } from '../account/AccountContext';
import type { Failure } from '../errors/app-error';
import { useFailureMessage } from '../errors/use-failure-message';
import { Button } from '../ui/controls/Button';
import { useConfirmation } from '../ui/use-confirmation';
import { FailureScreen } from './FailureScreen';

export function StartFailureScreen({ failure }: { failure: Failure }) {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const manager = useAccountManager();
  const getFailureMessage = useFailureMessage();

  async function confirmReset(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('start.resetTitle'),
      message: t('start.resetMessage'),
      confirmLabel: t('start.reset'),
      isDestructive: true,
    });
    if (isConfirmed) await manager.resetDatabase();
  }

  const retryProps = { label: t('common.retry'), onPress: () => void manager.startApp() };
  const resetProps = { label: t('start.reset'), onPress: () => void confirmReset() };
  // A full disk and a Keychain error are transient, so neither justifies deleting the database.
  const footer =
    failure.code === 'database_key_lost' ? (
      <>
        <Button {...resetProps} />
        <Button variant="plain" {...retryProps} />
      </>
    ) : (
      <>
        <Button {...retryProps} />
        {failure.code === 'unknown' && <Button variant="plain" {...resetProps} />}
      </>
    );
  return (
    <FailureScreen
      icon="triangle-alert"
      title={t('start.openFailed')}
      message={getFailureMessage(failure)}
      footer={footer}
    />
  );
}
