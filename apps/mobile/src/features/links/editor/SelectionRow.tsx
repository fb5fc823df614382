import type { Position, VaultDocument } from '@vault/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CheckboxRow } from '../../../ui/rows/CheckboxRow';
import { spacing } from '../../../ui/theme/tokens';
import { AvailabilityBadge } from '../AvailabilityBadge';
import { useDocumentSubtitle } from '../use-document-subtitle';
import { getFullSelection, type Selection } from './selection';

interface PositionItem {
  id: string;
  position: Position;
  documents: VaultDocument[];
}

export type SelectionItem = PositionItem | VaultDocument;

interface RowProps<Item> {
  item: Item;
  selectedIds: Set<string>;
  onToggle: (items: Selection, isSelected: boolean) => void;
}

function PositionCheckbox({ item, selectedIds, onToggle }: RowProps<PositionItem>) {
  const { t } = useTranslation();
  const { position, documents } = item;
  return (
    <CheckboxRow
      title={position.title}
      subtitle={position.organisation ?? t(`timeline.types.${position.type}`)}
      // A link also shows the position of each selected document.
      isChecked={[position, ...documents].some(({ id }) => selectedIds.has(id))}
      onChange={(isChecked) => onToggle(getFullSelection([item]), isChecked)}
    />
  );
}

function DocumentCheckbox({ item, selectedIds, onToggle }: RowProps<VaultDocument>) {
  const subtitle = useDocumentSubtitle(item);
  return (
    <View style={item.positionId !== null && styles.indented}>
      <CheckboxRow
        title={item.title}
        subtitle={subtitle}
        isChecked={selectedIds.has(item.id)}
        onChange={(isChecked) => onToggle({ documentIds: [item.id], positionIds: [] }, isChecked)}
      >
        <AvailabilityBadge document={item} />
      </CheckboxRow>
    </View>
  );
}

export function SelectionRow({ item, ...rowProps }: RowProps<SelectionItem>) {
  if ('position' in item) return <PositionCheckbox item={item} {...rowProps} />;
  return <DocumentCheckbox item={item} {...rowProps} />;
}

const styles = StyleSheet.create({
  indented: { paddingLeft: spacing.lg },
});
