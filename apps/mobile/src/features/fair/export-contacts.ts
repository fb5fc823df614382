import { createFileName, formatContactsCsv, type Contact, type CsvDelimiter } from '@vault/domain';
import type { Platform } from '../../platform/platform';

/** The file stays until the next start of the app, because the target app can read it late. */
export async function exportContacts(
  { fileSystem, sharing }: Platform,
  title: string,
  contacts: Contact[],
  delimiter: CsvDelimiter,
): Promise<void> {
  const path = `${await fileSystem.createTemporaryDirectory()}/${createFileName(title, 'csv')}`;
  await fileSystem.appendText(path, formatContactsCsv(contacts, delimiter));
  await sharing.shareFile(path, 'text/csv');
}
