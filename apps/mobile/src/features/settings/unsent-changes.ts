import type { TFunction } from 'i18next';
import type { Account } from '../../account/account';
import { selectDocuments, selectPositions } from '../../store/selectors';
import type { RootState } from '../../store/store';
import { DEVICE_SETTINGS_RECORD_ID } from '../../sync/device-settings';
import { readScanDraft } from '../scanner/scan-draft';

const MAX_TITLE_COUNT = 8;

function selectUnsentRecordIds({ data: { outbox, uploads } }: RootState): Set<string> {
  const recordIds = [
    ...outbox.filter((entry) => !entry.isAcknowledged).map(({ mutation }) => mutation.recordId),
    ...uploads.filter((upload) => !upload.isAcknowledged).map(({ documentId }) => documentId),
  ];
  return new Set(recordIds.filter((recordId) => recordId !== DEVICE_SETTINGS_RECORD_ID));
}

function describeUnsentRecords(state: RootState, t: TFunction): string | null {
  const recordIds = selectUnsentRecordIds(state);
  if (recordIds.size === 0) return null;

  const items = [...selectDocuments(state), ...selectPositions(state)]
    .filter(({ id }) => recordIds.has(id))
    .slice(0, MAX_TITLE_COUNT)
    .map(({ title }) => title);
  const otherCount = recordIds.size - items.length;
  if (otherCount > 0) items.push(t('settings.unsent.otherChanges', { count: otherCount }));
  return [t('settings.unsent.heading'), ...items.map((item) => `• ${item}`)].join('\n');
}

/** Resolves to paragraphs that name everything which exists only on this phone. */
export async function describeUnsentChanges(
  { connection, store }: Account,
  t: TFunction,
): Promise<string[]> {
  const { pages } = await readScanDraft(connection);
  return [
    describeUnsentRecords(store.getState(), t),
    pages.length > 0 ? t('scanner.unsavedPages', { count: pages.length }) : null,
  ].filter((paragraph) => paragraph !== null);
}
