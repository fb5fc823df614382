import { hasOutdatedRedactions, MAX_REDACTION_COUNT, type VaultDocument } from '@vault/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FailureBanner } from '../../../errors/FailureBanner';
import { useAction } from '../../../errors/use-action';
import { useAppNavigation } from '../../../navigation/routes';
import { Banner } from '../../../ui/Banner';
import { IconButton } from '../../../ui/controls/IconButton';
import { SegmentedControl } from '../../../ui/controls/SegmentedControl';
import { spacing } from '../../../ui/theme/tokens';
import { useConfirmation } from '../../../ui/use-confirmation';
import { EDITOR_MODES, type Editor } from './use-editor';
import { useSaveBoxes } from './use-save-boxes';

function useViewCopyAction(document: VaultDocument, editor: Editor) {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const navigation = useAppNavigation();
  const saveBoxes = useSaveBoxes(document, editor);

  return useAction(async () => {
    if (!editor.draft.hasEdits && !hasOutdatedRedactions(document)) {
      navigation.navigate('RedactedCopy', { document });
      return;
    }
    const isConfirmed = await requestConfirmation({
      title: t('redaction.copy.saveTitle'),
      message: t('redaction.copy.saveMessage'),
      confirmLabel: t('common.save'),
    });
    const redactions = isConfirmed ? await saveBoxes() : null;
    if (redactions) navigation.navigate('RedactedCopy', { document: { ...document, redactions } });
  });
}

export function EditorHeader({ document, editor }: { document: VaultDocument; editor: Editor }) {
  const { t } = useTranslation();
  const viewCopyAction = useViewCopyAction(document, editor);
  const modeOptions = EDITOR_MODES.map((value) => ({
    value,
    label: t(`redaction.editor.modes.${value}`),
  }));

  return (
    <View style={styles.header}>
      <View style={styles.row}>
        <View style={styles.modes}>
          <SegmentedControl
            label={t('redaction.editor.mode')}
            options={modeOptions}
            value={editor.mode}
            onChange={editor.setMode}
          />
        </View>
        <IconButton icon="eye" label={t('redaction.copy.view')} onPress={viewCopyAction.start} />
      </View>
      <FailureBanner failure={viewCopyAction.failure} />
      {editor.draft.redactions.length >= MAX_REDACTION_COUNT && (
        <Banner
          tone="danger"
          message={t('redaction.editor.boxLimit', { maxCount: MAX_REDACTION_COUNT })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
  modes: { flex: 1 },
});
