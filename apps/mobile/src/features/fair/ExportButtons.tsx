import { formatContactsCsv, type Contact, type CsvDelimiter } from '@vault/domain';
import { useTranslation } from 'react-i18next';
import { FailureBanner } from '../../errors/FailureBanner';
import { useAction } from '../../errors/use-action';
import { usePlatform } from '../../platform/PlatformContext';
import { Button } from '../../ui/controls/Button';
import { useShareFile } from '../application/use-share-file';

export function ExportButtons({ fairName, contacts }: { fairName: string; contacts: Contact[] }) {
  const { t } = useTranslation();
  const { fileSystem } = usePlatform();
  const shareCsv = useShareFile(t('fair.fileTitle', { fairName }), 'csv');
  const { failure, start } = useAction((delimiter: CsvDelimiter) =>
    shareCsv((path) => fileSystem.appendText(path, formatContactsCsv(contacts, delimiter))),
  );
  return (
    <>
      <FailureBanner failure={failure} />
      <Button icon="share" label={t('fair.exportCsv')} onPress={() => start(',')} />
      <Button variant="plain" label={t('fair.exportForExcel')} onPress={() => start(';')} />
    </>
  );
}
