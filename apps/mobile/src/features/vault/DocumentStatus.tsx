import { getExpiringThreshold, isPrivateDocument, type VaultDocument } from '@vault/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { useAppSelector } from '../../store/store';
import { selectSyncStatus, type SyncStatus } from '../../store/sync-selectors';
import { Badge } from '../../ui/Badge';
import { useToday } from '../../ui/form/use-today';
import { Icon } from '../../ui/Icon';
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

interface DocumentStatusProps {
  document: VaultDocument;
  /** Reduces "Backed up" to an icon, so that the other states stand out in a list. */
  isCompact?: boolean;
  /** Precedes the badges on their line. */
  children?: ReactNode;
}

/** The badges for sync state, privacy and expiry, and the progress of an upload. */
export function DocumentStatus({ document, isCompact = false, children }: DocumentStatusProps) {
  const { t } = useTranslation();
  const status = useAppSelector((state) => selectSyncStatus(state, document.id), shallowEqual);
  const today = useToday();
  const { validUntil, reminderDismissedFor } = document;
  const isExpiring = validUntil !== null && validUntil <= getExpiringThreshold(today);
  const hasFile = document.fileSha256 !== null;
  return (
    <>
      <WrapRow>
        {children}
        {isCompact && hasFile && status.syncState === 'synced' ? (
          <View role="img" aria-label={t('vault.syncStates.synced')}>
            <Icon name="cloud-check" size={16} />
          </View>
        ) : (
          <SyncBadge status={status} hasFile={hasFile} />
        )}
        {isPrivateDocument(document) && (
          <Badge tone="accent" icon="lock" label={t('review.private')} />
        )}
        {isExpiring && (
          <ValidityBadge validUntil={validUntil} reminderDismissedFor={reminderDismissedFor} />
        )}
      </WrapRow>
      {status.syncState === 'uploading' && (
        <ProgressBar progress={status.progress} label={t('vault.uploadProgress')} />
      )}
    </>
  );
}
