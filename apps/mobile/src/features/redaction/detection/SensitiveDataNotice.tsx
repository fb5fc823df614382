import { hasOutdatedRedactions, type VaultDocument } from '@vault/domain';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../errors/ActionButton';
import { Banner } from '../../../ui/Banner';
import { Sheet } from '../../../ui/sheet/Sheet';
import { SheetContent } from '../../../ui/sheet/SheetContent';
import { AffectedDocuments } from './AffectedDocuments';
import { listKinds } from './sensitive-data';
import {
  useSensitiveDataCheck,
  type SensitiveDataCheck,
  type SensitiveDataProps,
} from './use-sensitive-data-check';

function ExposureSheet({ check: { exposures, coverAction } }: { check: SensitiveDataCheck }) {
  const { t } = useTranslation();
  const entries = exposures.map(({ document, uncoveredRegions }) => {
    const reasons = listKinds(uncoveredRegions).map((kind) => t(`redaction.notice.prints.${kind}`));
    return { document, reason: reasons.join('\n') };
  });

  return (
    <Sheet title={t('redaction.notice.exposedTitle')}>
      <AffectedDocuments entries={entries} />
      <SheetContent>
        <Banner tone="danger" message={t('redaction.notice.exposedMessage')} />
        <ActionButton
          variant="secondary"
          icon="highlighter"
          label={t('redaction.notice.coverAll')}
          action={coverAction}
        />
      </SheetContent>
    </Sheet>
  );
}

function UncheckedSheet({ documents }: { documents: VaultDocument[] }) {
  const { t } = useTranslation();
  const entries = documents.map((document) => ({
    document,
    reason: t(`redaction.notice.${hasOutdatedRedactions(document) ? 'replaced' : 'unread'}`),
  }));
  return (
    <Sheet title={t('redaction.notice.uncheckedTitle')}>
      <AffectedDocuments entries={entries} />
    </Sheet>
  );
}

/** Names the documents that print what the owner hides, and those that have not been checked. */
export function SensitiveDataNotice(props: SensitiveDataProps) {
  const { t } = useTranslation();
  const check = useSensitiveDataCheck(props);
  const { status, exposures, uncheckedDocuments } = check;

  if (status === 'complete' && exposures.length === 0 && uncheckedDocuments.length === 0) {
    return <Banner icon="shield-check" message={t('redaction.notice.nothingFound')} />;
  }
  return (
    <>
      {exposures.length > 0 && <ExposureSheet check={check} />}
      {uncheckedDocuments.length > 0 && <UncheckedSheet documents={uncheckedDocuments} />}
      {status === 'running' && <Banner icon="search" message={t('redaction.notice.checking')} />}
    </>
  );
}
