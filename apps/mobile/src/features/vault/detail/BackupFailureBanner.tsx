import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { useAccount } from '../../../account/AccountContext';
import { useAction } from '../../../errors/use-action';
import { useFailureMessage } from '../../../errors/use-failure-message';
import { useAppNavigation } from '../../../navigation/routes';
import { useAppSelector } from '../../../store/store';
import { selectSyncStatus } from '../../../store/sync-selectors';
import { Banner } from '../../../ui/Banner';

export function BackupFailureBanner({ documentId }: { documentId: string }) {
  const { t } = useTranslation();
  const { sync } = useAccount();
  const navigation = useAppNavigation();
  const getFailureMessage = useFailureMessage();
  const status = useAppSelector((state) => selectSyncStatus(state, documentId), shallowEqual);
  const retryAction = useAction(() => sync.retryRecord(documentId));
  if (status.syncState !== 'failed') return null;

  const retry = { label: t('common.retry'), onPress: retryAction.start };
  const showPlans = {
    label: t('plans.seePlans'),
    onPress: () => navigation.navigate('Plans', { reason: 'documentLimit' }),
  };
  const reason = getFailureMessage(retryAction.failure ?? status.failure);
  return (
    <Banner
      tone="danger"
      icon="cloud-alert"
      title={t('vault.syncStates.failed')}
      message={t('vault.backupFailed', { reason })}
      actions={status.failure.code === 'document_limit_reached' ? [showPlans, retry] : [retry]}
    />
  );
}
