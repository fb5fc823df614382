import { hasOutdatedRedactions } from '@vault/domain';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../errors/ActionButton';
import { Banner } from '../../../ui/Banner';
import { Sheet } from '../../../ui/sheet/Sheet';
import { SheetContent } from '../../../ui/sheet/SheetContent';
import { AffectedDocuments } from './AffectedDocuments';
import { quoteRegions } from './quote-regions';
import {
  useSensitiveDataCheck,
  type DocumentResult,
  type SensitiveDataCheck,
  type SensitiveDataProps,
} from './use-sensitive-data-check';

function ExposedSheet({ check: { exposedResults, redactAction } }: { check: SensitiveDataCheck }) {
  const { t } = useTranslation();
  const entries = exposedResults.map(({ document, exposedRegions }) => ({
    document,
    reason: t('redaction.notice.shows', { quotes: quoteRegions(exposedRegions, t) }),
    pageIndex: exposedRegions[0]?.redaction.pageIndex,
  }));

  return (
    <Sheet title={t('redaction.notice.exposedTitle')}>
      <AffectedDocuments entries={entries} />
      <SheetContent>
        <Banner tone="danger" message={t('redaction.notice.exposedMessage')} />
        <ActionButton
          variant="secondary"
          icon="highlighter"
          label={t('redaction.notice.coverAll')}
          action={redactAction}
        />
      </SheetContent>
    </Sheet>
  );
}

function UncheckedSheet({ results }: { results: DocumentResult[] }) {
  const { t } = useTranslation();

  function getReason({ document, uncheckedPageIndexes }: DocumentResult): string {
    if (hasOutdatedRedactions(document)) return t('redaction.notice.replaced');
    const count = uncheckedPageIndexes.length;
    if (count >= (document.pageCount ?? 0)) return t('redaction.notice.unread');
    const pageNumbers = uncheckedPageIndexes.map((pageIndex) => pageIndex + 1).join(', ');
    return t('redaction.notice.unreadPages', { count, pageNumbers });
  }

  const entries = results.map((result) => ({
    document: result.document,
    reason: getReason(result),
    pageIndex: result.uncheckedPageIndexes[0],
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
  const { isSkipped, pendingCount, exposedResults, uncheckedResults } = check;

  if (isSkipped) return null;
  if (pendingCount === 0 && exposedResults.length === 0 && uncheckedResults.length === 0) {
    return <Banner icon="shield-check" message={t('redaction.notice.nothingFound')} />;
  }
  return (
    <>
      {exposedResults.length > 0 && <ExposedSheet check={check} />}
      {uncheckedResults.length > 0 && <UncheckedSheet results={uncheckedResults} />}
      {pendingCount > 0 && <Banner icon="search" message={t('redaction.notice.checking')} />}
    </>
  );
}
