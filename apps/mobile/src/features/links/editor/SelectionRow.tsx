import type { Position, VaultDocument } from '@vault/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CheckboxRow } from '../../../ui/rows/CheckboxRow';
import { spacing } from '../../../ui/theme/tokens';
import { AvailabilityBadge } from '../AvailabilityBadge';
import { getFullSelection, type Selection } from './selection';

export type SelectionItem =
  { id: string; position: Position; documents: VaultDocument[] } | VaultDocument;

interface SelectionRowProps {
  item: SelectionItem;
  selectedIds: Set<string>;
  onToggle: (items: Selection, isSelected: boolean) => void;
}

export function SelectionRow({ item, selectedIds, onToggle }: SelectionRowProps) {
  const { t } = useTranslation();

  if ('position' in item) {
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
  return (
    <View style={item.positionId !== null && styles.indented}>
      <CheckboxRow
        title={item.title}
        subtitle={item.issuer}
        isChecked={selectedIds.has(item.id)}
        onChange={(isChecked) => onToggle({ documentIds: [item.id], positionIds: [] }, isChecked)}
      >
        <AvailabilityBadge document={item} />
      </CheckboxRow>
    </View>
  );
}

const styles = StyleSheet.create({
  indented: { paddingLeft: spacing.xl },
});
