import { useTranslation } from 'react-i18next';
import { ActionRow } from '../../errors/ActionRow';
import { ProgressBar } from '../../ui/ProgressBar';
import { RowFooter } from '../../ui/rows/RowFooter';
import type { ExportAction } from './use-export-action';

export function ExportRow({ action }: { action: ExportAction }) {
  const { t } = useTranslation();
  return (
    <>
      <ActionRow
        icon="download"
        title={t('settings.export.label')}
        subtitle={t(action.isRunning ? 'settings.export.runningHint' : 'settings.export.hint')}
        action={action}
      />
      {action.isRunning && (
        <RowFooter>
          <ProgressBar progress={action.progress} label={t('settings.export.progress')} />
        </RowFooter>
      )}
    </>
  );
}
