import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../ui/controls/IconButton';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme/tokens';
import { useAnnouncement } from '../../../ui/use-announcement';
import type { Editor } from './use-editor';

/** `children` are further icon buttons. */
export function EditorToolbar({ editor, children }: { editor: Editor; children?: ReactNode }) {
  const { t } = useTranslation();
  const { draft, pageIndex, pageCount, setPageIndex } = editor;
  const pageNumber = pageIndex + 1;
  const pageLabel = t('redaction.editor.pageNumber', { pageNumber, pageCount });
  useAnnouncement(pageLabel);

  return (
    <View style={styles.toolbar}>
      <View style={styles.group}>
        <IconButton
          icon="chevron-left"
          label={t('redaction.editor.previousPage')}
          isDisabled={pageIndex === 0}
          onPress={() => setPageIndex(pageIndex - 1)}
        />
        <Text variant="label" isTabular aria-label={pageLabel} aria-live="polite">
          {`${pageNumber}/${pageCount}`}
        </Text>
        <IconButton
          icon="chevron-right"
          label={t('redaction.editor.nextPage')}
          isDisabled={pageNumber === pageCount}
          onPress={() => setPageIndex(pageIndex + 1)}
        />
      </View>
      <View style={styles.group}>
        {children}
        <IconButton
          icon="undo-2"
          label={t('redaction.editor.undo')}
          isDisabled={!draft.hasEdits}
          onPress={draft.undoEdit}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.xs,
  },
  group: { flexDirection: 'row', alignItems: 'center' },
});
