import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FailureBanner } from '../../../errors/FailureBanner';
import { useAppNavigation } from '../../../navigation/routes';
import { Chip } from '../../../ui/controls/Chip';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme/tokens';
import { groupByKind } from './sensitive-data';
import {
  useSensitiveDataCheck,
  type SensitiveDataCheck,
  type SensitiveDataProps,
} from './use-sensitive-data-check';

/** With less room beside the chip, as with large text, the chip moves below the message. */
const MIN_MESSAGE_WIDTH = 160;

interface SummaryLineProps {
  message: string;
  color: 'danger' | 'textMuted';
  /** A chip. */
  children?: ReactNode;
}

function SummaryLine({ message, color, children }: SummaryLineProps) {
  return (
    <View style={styles.row}>
      <Text variant="label" color={color} maxFontSizeMultiplier={1.3} style={styles.message}>
        {message}
      </Text>
      {children}
    </View>
  );
}

function ExposedSummary({
  check: { exposedResults, redactAction },
}: {
  check: SensitiveDataCheck;
}) {
  const { t } = useTranslation();
  const [group, secondGroup] = groupByKind(
    exposedResults.flatMap((result) => result.exposedRegions),
  );
  const subject = t(`redaction.summary.subjects.${group && !secondGroup ? group.kind : 'both'}`);
  const message = t('redaction.summary.exposed', { count: exposedResults.length, subject });
  return (
    <>
      <FailureBanner failure={redactAction.failure} />
      <SummaryLine color="danger" message={message}>
        <Chip label={t('redaction.row.title')} onPress={redactAction.start} />
      </SummaryLine>
    </>
  );
}

/** Belongs in a screen's footer, because `SensitiveDataNotice` can be scrolled out of view. */
export function SensitiveDataSummary(props: SensitiveDataProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const check = useSensitiveDataCheck(props);
  const { pendingCount, exposedResults, uncheckedResults } = check;
  const [firstResult] = uncheckedResults;

  if (exposedResults.length > 0) return <ExposedSummary check={check} />;
  // One document takes a few milliseconds, for which the footer must not change its height.
  if (pendingCount > 1) {
    return <SummaryLine color="textMuted" message={t('redaction.notice.checking')} />;
  }
  if (!firstResult) return null;

  const { document, uncheckedPageIndexes } = firstResult;
  const editorParams = { documentId: document.id, pageIndex: uncheckedPageIndexes[0] };
  return (
    <SummaryLine
      color="textMuted"
      message={t('redaction.summary.unchecked', { count: uncheckedResults.length })}
    >
      <Chip
        label={t('redaction.summary.check')}
        onPress={() => navigation.navigate('Redaction', editorParams)}
      />
    </SummaryLine>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  message: { flexGrow: 1, flexBasis: MIN_MESSAGE_WIDTH },
});
