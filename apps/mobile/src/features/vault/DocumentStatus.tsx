import { getExpiringThreshold, isPrivateDocument, type VaultDocument } from '@vault/domain';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { useAppSelector } from '../../store/store';
import { selectSyncStatus, type SyncStatus } from '../../store/sync-selectors';
import { Badge } from '../../ui/Badge';
import { useToday } from '../../ui/form/use-today';
import { ProgressBar } from '../../ui/ProgressBar';
import { WrapRow } from '../../ui/WrapRow';
import { ValidityBadge } from './ValidityBadge';

function SyncBadge({ status, hasFile }: { status: SyncStatus; hasFile: boolean }) {
  const { t } = useTranslation();
  switch (status.syncState) {
    case 'local':
      return <Badge tone="accent" icon="smartphone" label={t('vault.syncStates.local')} />;
    case 'uploading': {
      const label = t('vault.syncStates.uploading', { percent: Math.floor(status.progress * 100) });
      return <Badge tone="accent" icon="cloud-upload" label={label} />;
    }
    case 'failed':
      return <Badge tone="danger" icon="cloud-alert" label={t('vault.syncStates.failed')} />;
    case 'synced':
      if (!hasFile) return <Badge tone="accent" icon="clock" label={t('vault.fileMissing')} />;
      return <Badge icon="cloud-check" label={t('vault.syncStates.synced')} />;
  }
}

/** The badges for sync state, privacy and expiry, and the progress of an upload. */
export function DocumentStatus({ document }: { document: VaultDocument }) {
  const { t } = useTranslation();
  const status = useAppSelector((state) => selectSyncStatus(state, document.id), shallowEqual);
  const today = useToday();
  const { validUntil } = document;
  const isExpiring = validUntil !== null && validUntil <= getExpiringThreshold(today);
  return (
    <>
      <WrapRow>
        <SyncBadge status={status} hasFile={document.fileSha256 !== null} />
        {isPrivateDocument(document) && (
          <Badge tone="accent" icon="lock" label={t('review.private')} />
        )}
        {isExpiring && <ValidityBadge validUntil={validUntil} />}
      </WrapRow>
      {status.syncState === 'uploading' && (
        <ProgressBar progress={status.progress} label={t('vault.uploadProgress')} />
      )}
    </>
  );
}
