import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../account/AccountContext';
import { useAction, type Action } from '../../errors/use-action';
import { useConfirmation } from '../../ui/use-confirmation';
import { downloadExport } from './download-export';
import { describeUnsentChanges } from './unsent-changes';
import { useWaitUntilVisible } from './use-wait-until-visible';

export interface ExportAction extends Action {
  /** Of the download, from 0 to 1. */
  progress: number;
}

/** Downloads the account's ZIP and opens the share sheet for it. */
export function useExportAction(): ExportAction {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const account = useAccount();
  const { sharing } = account.platform;
  const waitUntilVisible = useWaitUntilVisible();
  const [progress, setProgress] = useState(0);

  async function confirmOmissions(): Promise<boolean> {
    const unsentChanges = await describeUnsentChanges(account, t);
    if (unsentChanges.length === 0) return true;
    return requestConfirmation({
      title: t('settings.export.incompleteTitle'),
      message: [...unsentChanges, t('settings.export.incompleteMessage')].join('\n\n'),
      confirmLabel: t('settings.export.confirm'),
    });
  }

  const exportAction = useAction(async () => {
    setProgress(0);
    await account.sync.syncRecords();
    if (!(await confirmOmissions())) return;
    const path = await downloadExport(account, setProgress);
    // After a long download, the share sheet must not open above the lock screen or Fair Mode.
    await waitUntilVisible();
    await sharing.shareFile(path, 'application/zip');
  });

  return { ...exportAction, progress };
}
