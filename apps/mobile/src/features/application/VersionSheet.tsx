import { hasOutdatedRedactions, type VaultDocument } from '@vault/domain';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../account/AccountContext';
import { ActionButton } from '../../errors/ActionButton';
import { useAction } from '../../errors/use-action';
import { Banner } from '../../ui/Banner';
import { BottomSheet } from '../../ui/screen/BottomSheet';
import { Text } from '../../ui/Text';
import { OnlineActionButton } from '../links/OnlineActionButton';
import { downloadRedactedCopy } from '../redaction/pdf-downloads';
import { shareFile } from './share-file';

interface VersionSheetProps {
  document: VaultDocument;
  shareOriginal: () => Promise<void>;
  onClose: () => void;
}

/** Closes only after sharing, because iOS presents no share sheet while a Modal is closing. */
export function VersionSheet({ document, shareOriginal, onClose }: VersionSheetProps) {
  const { t } = useTranslation();
  const account = useAccount();
  const isOpenRef = useRef(false);
  useEffect(() => {
    isOpenRef.current = true;
    return () => {
      isOpenRef.current = false;
    };
  }, []);

  const originalAction = useAction(() => shareOriginal().then(onClose));
  const redactedAction = useAction(async () => {
    await shareFile(account.platform, document.title, 'pdf', async (path) => {
      await downloadRedactedCopy(account, document, path);
      if (!isOpenRef.current) throw new Error(`Sharing of document ${document.id} was cancelled`);
    });
    onClose();
  });

  return (
    <BottomSheet isVisible title={t('application.send.versionTitle')} onClose={onClose}>
      <Text color="textMuted">{t('application.send.versionMessage')}</Text>
      {hasOutdatedRedactions(document) ? (
        <Banner tone="danger" message={t('errors.redactions_outdated')} />
      ) : (
        <OnlineActionButton label={t('application.send.redacted')} action={redactedAction} />
      )}
      <ActionButton
        variant="secondary"
        label={t('application.send.original')}
        isDisabled={redactedAction.isRunning}
        action={originalAction}
      />
    </BottomSheet>
  );
}
