import { hasOutdatedRedactions, type VaultDocument } from '@vault/domain';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../account/AccountContext';
import { ActionButton } from '../../errors/ActionButton';
import { useAction } from '../../errors/use-action';
import { Banner } from '../../ui/Banner';
import { BottomSheet } from '../../ui/screen/BottomSheet';
import { Text } from '../../ui/Text';
import { OnlineActionButton } from '../links/OnlineActionButton';
import { downloadRedactedCopy } from '../redaction/server-copy/pdf-downloads';
import { useShareFile, type FileWriter } from './use-share-file';

interface VersionSheetProps {
  document: VaultDocument;
  writeOriginal: FileWriter;
  onClose: () => void;
}

/** Closes only after sharing, because iOS presents no share sheet while a Modal is closing. */
export function VersionSheet({ document, writeOriginal, onClose }: VersionSheetProps) {
  const { t } = useTranslation();
  const account = useAccount();
  const sharePdf = useShareFile(document.title, 'pdf');

  async function shareVersion(writePdf: FileWriter): Promise<void> {
    if (await sharePdf(writePdf)) onClose();
  }

  const originalAction = useAction(() => shareVersion(writeOriginal));
  const redactedAction = useAction(() =>
    shareVersion((path) => downloadRedactedCopy(account, document, path)),
  );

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
