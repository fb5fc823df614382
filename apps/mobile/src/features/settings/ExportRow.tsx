import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../account/AccountContext';
import { ActionRow } from '../../errors/ActionRow';
import { useAction } from '../../errors/use-action';
import { ProgressBar } from '../../ui/ProgressBar';
import { RowFooter } from '../../ui/rows/RowFooter';
import { useConfirmation } from '../../ui/use-confirmation';
import { downloadExport } from './download-export';
import { describeUnsentChanges } from './unsent-changes';
import { useWaitUntilVisible } from './use-wait-until-visible';

export function ExportRow() {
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

  return (
    <>
      <ActionRow
        icon="download"
        title={t('settings.export.label')}
        subtitle={t(
          exportAction.isRunning ? 'settings.export.runningHint' : 'settings.export.hint',
        )}
        action={exportAction}
      />
      {exportAction.isRunning && (
        <RowFooter>
          <ProgressBar progress={progress} label={t('settings.export.progress')} />
        </RowFooter>
      )}
    </>
  );
}
