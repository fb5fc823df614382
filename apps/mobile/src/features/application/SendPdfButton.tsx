import { isPrivateDocument, type VaultDocument } from '@vault/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../account/AccountContext';
import { ActionButton } from '../../errors/ActionButton';
import { useAction } from '../../errors/use-action';
import { exportDocumentFile } from '../../sync/download-files';
import { usePrivateConfirmation } from './use-private-confirmation';
import { useShareFile } from './use-share-file';
import { VersionSheet } from './VersionSheet';

export function SendPdfButton({ document }: { document: VaultDocument }) {
  const { t } = useTranslation();
  const account = useAccount();
  const confirmPrivateDocument = usePrivateConfirmation('send');
  const [isVersionSheetOpen, setIsVersionSheetOpen] = useState(false);
  const sharePdf = useShareFile(document.title, 'pdf');
  const writeOriginal = (path: string) => exportDocumentFile(account, document, path);

  const sendAction = useAction(async () => {
    if (isPrivateDocument(document) && !(await confirmPrivateDocument(document))) return;
    if (document.redactions.length > 0) setIsVersionSheetOpen(true);
    else await sharePdf(writeOriginal);
  });

  return (
    <>
      <ActionButton
        icon="send"
        label={t('application.send.button')}
        unreachableTitle={t('common.needsConnection')}
        action={sendAction}
      />
      {isVersionSheetOpen && (
        <VersionSheet
          document={document}
          writeOriginal={writeOriginal}
          onClose={() => setIsVersionSheetOpen(false)}
        />
      )}
    </>
  );
}
