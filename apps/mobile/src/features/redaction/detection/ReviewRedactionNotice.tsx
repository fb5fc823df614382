import { useTranslation } from 'react-i18next';
import { Banner } from '../../../ui/Banner';
import { SwitchRow } from '../../../ui/rows/SwitchRow';
import { Sheet } from '../../../ui/sheet/Sheet';
import { Text } from '../../../ui/Text';
import type { ReviewRedactions } from './use-review-redactions';

export function ReviewRedactionNotice({ review }: { review: ReviewRedactions }) {
  const { t } = useTranslation();
  const { offeredKinds, isAcceptedByKind, setKindAccepted, isUnchecked } = review;
  return (
    <>
      {offeredKinds.length > 0 && (
        <Sheet>
          {offeredKinds.map((kind) => (
            <SwitchRow
              key={kind}
              icon="highlighter"
              title={t(`redaction.cover.${kind}`)}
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

/** Belongs above Save, because the switches of the notice can be scrolled out of view. */
export function ReviewRedactionSummary({ review }: { review: ReviewRedactions }) {
  const { t } = useTranslation();
  const kindNames = review.offeredKinds
    .filter((kind) => review.isAcceptedByKind[kind])
    .map((kind) => t(`redaction.review.kinds.${kind}`));
  if (kindNames.length === 0) return null;

  return (
    <Text variant="secondary" color="textMuted" isCentered numberOfLines={2}>
      {t('redaction.review.summary', { kinds: kindNames.join(', ') })}
    </Text>
  );
}
