import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../../navigation/routes';
import { Chip } from '../../../ui/controls/Chip';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme/tokens';
import { WrapRow } from '../../../ui/WrapRow';
import type { DocumentGroup } from '../link-selectors';
import { getFullSelection, isSelectionEmpty, subtractSelection, type Selection } from './selection';

/** A longer list can be collapsed, to reach the fields below it. */
const MAX_SHORT_LIST_LENGTH = 12;

interface SelectionHeaderProps {
  groups: DocumentGroup[];
  selection: Selection;
  onToggle: (items: Selection, isSelected: boolean) => void;
  isCollapsed: boolean;
  onCollapse: (isCollapsed: boolean) => void;
}

export function SelectionHeader(props: SelectionHeaderProps) {
  const { groups, selection, onToggle, isCollapsed, onCollapse } = props;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const fullSelection = getFullSelection(groups);
  const unselected = subtractSelection(fullSelection, selection);
  const isComplete = isSelectionEmpty(unselected);
  const totalCount = fullSelection.documentIds.length;
  const selectedCount = totalCount - unselected.documentIds.length;

  return (
    <View style={styles.header}>
      <Text variant="heading">{t('links.documents')}</Text>
      <Text variant="secondary" color="textMuted" isTabular>
        {totalCount > 0
          ? t('links.editor.selectionSummary', { selectedCount, totalCount })
          : t('links.editor.noDocuments')}
      </Text>
      <WrapRow>
        {totalCount === 0 && (
          <Chip
            icon="plus"
            label={t('timeline.addDocument')}
            onPress={() => navigation.navigate('Scanner', {})}
          />
        )}
        {groups.length > 0 && (
          <Chip
            label={t(isComplete ? 'links.editor.deselectAll' : 'links.editor.selectAll')}
            onPress={() => onToggle(fullSelection, !isComplete)}
          />
        )}
        {(isCollapsed || totalCount > MAX_SHORT_LIST_LENGTH) && (
          <Chip
            label={t(isCollapsed ? 'links.editor.showList' : 'links.editor.hideList')}
            onPress={() => onCollapse(!isCollapsed)}
          />
        )}
      </WrapRow>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs, marginTop: spacing.md },
});
