import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '../../../ui/controls/Chip';
import { spacing } from '../../../ui/theme/tokens';
import { quoteRegions } from '../detection/quote-regions';
import { groupByKind } from '../detection/sensitive-data';
import type { Editor } from './use-editor';

/** With more quotes, the first chip fills a narrow screen and hides the second. */
const MAX_QUOTE_COUNT = 1;

export function SuggestionChips({ editor }: { editor: Editor }) {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {groupByKind(editor.suggestions).map(({ kind, regions }) => (
        <Chip
          key={kind}
          icon="highlighter"
          label={t('redaction.cover', { quotes: quoteRegions(regions, t, MAX_QUOTE_COUNT) })}
          onPress={() => editor.acceptSuggestions(kind)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
