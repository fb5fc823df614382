import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FailureBanner } from '../../../errors/FailureBanner';
import { Chip } from '../../../ui/controls/Chip';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme/tokens';
import { useSensitiveDataCheck, type SensitiveDataProps } from './use-sensitive-data-check';

/** Belongs in a screen's footer, because `SensitiveDataNotice` can be scrolled out of view. */
export function SensitiveDataSummary(props: SensitiveDataProps) {
  const { t } = useTranslation();
  const { exposures, uncheckedDocuments, coverAction } = useSensitiveDataCheck(props);

  if (exposures.length > 0) {
    return (
      <>
        <FailureBanner failure={coverAction.failure} />
        <View style={styles.row}>
          <Text variant="label" color="danger" maxFontSizeMultiplier={1.3} style={styles.message}>
            {t('redaction.summary.exposed', { count: exposures.length })}
          </Text>
          <Chip label={t('redaction.row.title')} onPress={coverAction.start} />
        </View>
      </>
    );
  }
  if (uncheckedDocuments.length === 0) return null;
  return (
    <Text variant="secondary" color="textMuted" isCentered maxFontSizeMultiplier={1.3}>
      {t('redaction.summary.unchecked', { count: uncheckedDocuments.length })}
    </Text>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  message: { flex: 1 },
});
