import { hasOutdatedRedactions, type SensitiveRegion, type VaultDocument } from '@vault/domain';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../account/AccountContext';
import { ActionButton } from '../../errors/ActionButton';
import { useAction } from '../../errors/use-action';
import { Banner } from '../../ui/Banner';
import { Sheet } from '../../ui/Sheet';
import { SheetContent } from '../../ui/SheetContent';
import { AffectedDocuments } from './AffectedDocuments';
import { saveRedactions } from './redactions';
import { checkFile, coverRegions, listKinds, type HidingOptions } from './sensitive-data';
import { useDetections } from './use-detections';

interface SensitiveDataNoticeProps extends HidingOptions {
  documents: VaultDocument[];
}

interface Exposure {
  document: VaultDocument;
  uncoveredRegions: SensitiveRegion[];
}

function ExposureSheet({ exposures }: { exposures: Exposure[] }) {
  const { t } = useTranslation();
  const account = useAccount();
  const coverAction = useAction(async () => {
    for (const { document, uncoveredRegions } of exposures) {
      await saveRedactions(account, document, coverRegions(document.redactions, uncoveredRegions));
    }
  });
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

function CheckResults({ documents, ...hidingOptions }: SensitiveDataNoticeProps) {
  const { t } = useTranslation();
  const detections = useDetections(documents);
  const checks = documents.flatMap((document) => {
    const detection = detections.get(document.fileSha256);
    return detection ? [{ document, ...checkFile(document, detection, hidingOptions) }] : [];
  });
  const exposures = checks.filter(({ uncoveredRegions }) => uncoveredRegions.length > 0);
  const uncheckedDocuments = checks
    .filter(({ isUnchecked }) => isUnchecked)
    .map(({ document }) => document);
  const isComplete = checks.length === documents.length;

  if (isComplete && exposures.length === 0 && uncheckedDocuments.length === 0) {
    return <Banner icon="shield-check" message={t('redaction.notice.nothingFound')} />;
  }
  return (
    <>
      {exposures.length > 0 && <ExposureSheet exposures={exposures} />}
      {uncheckedDocuments.length > 0 && <UncheckedSheet documents={uncheckedDocuments} />}
      {!isComplete && <Banner icon="search" message={t('redaction.notice.checking')} />}
    </>
  );
}

/** Names the documents that print what a link hides, and those that have not been checked. */
export function SensitiveDataNotice(props: SensitiveDataNoticeProps) {
  const { documents, hideAge, hideGender } = props;
  return documents.length > 0 && (hideAge || hideGender) ? <CheckResults {...props} /> : null;
}
