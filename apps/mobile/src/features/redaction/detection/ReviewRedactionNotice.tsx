import { useTranslation } from 'react-i18next';
import { Banner } from '../../../ui/Banner';
import { SwitchRow } from '../../../ui/rows/SwitchRow';
import { Sheet } from '../../../ui/sheet/Sheet';
import { Text } from '../../../ui/Text';
import { quoteRegions } from './quote-regions';
import { groupByKind } from './sensitive-data';
import type { ReviewRedactions } from './use-review-redactions';

export function ReviewRedactionNotice({ review }: { review: ReviewRedactions }) {
  const { t } = useTranslation();
  const { exposedRegions, isAcceptedByKind, setKindAccepted, isUnchecked } = review;
  return (
    <>
      {exposedRegions.length > 0 && (
        <Sheet>
          {groupByKind(exposedRegions).map(({ kind, regions }) => (
            <SwitchRow
              key={kind}
              icon="highlighter"
              title={t('redaction.cover', { quotes: quoteRegions(regions, t) })}
              subtitle={t(`redaction.review.${kind}`)}
              value={isAcceptedByKind[kind]}
              onChange={(isAccepted) => setKindAccepted(kind, isAccepted)}
            />
          ))}
        </Sheet>
      )}
      {isUnchecked && (
        <Banner
          title={t('redaction.notice.uncheckedTitle')}
          message={t('redaction.review.unchecked')}
        />
      )}
    </>
  );
}

/** Belongs above Save, because the notice can be scrolled out of view. */
export function ReviewRedactionSummary({ review }: { review: ReviewRedactions }) {
  const { t } = useTranslation();
  const { exposedRegions, isAcceptedByKind, isUnchecked } = review;
  const acceptedRegions = exposedRegions.filter(({ kind }) => isAcceptedByKind[kind]);
  const quotes = quoteRegions(acceptedRegions, t);
  const messages = [
    acceptedRegions.length > 0 && t('redaction.review.summary', { quotes }),
    isUnchecked && t('redaction.review.uncheckedSummary'),
  ].filter(Boolean);
  if (messages.length === 0) return null;

  return (
    <Text variant="secondary" color="textMuted" isCentered maxFontSizeMultiplier={1.3}>
      {messages.join('\n')}
    </Text>
  );
}
