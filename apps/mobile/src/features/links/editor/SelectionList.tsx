import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../../store/store';
import { FormSectionList } from '../../../ui/sheet/FormSectionList';
import { spacing } from '../../../ui/theme/tokens';
import { usePeriodFormatter } from '../../timeline/use-period-formatter';
import { selectShareableGroups, type DocumentGroup } from '../link-selectors';
import type { LinkForm } from './link-form';
import { addSelection, subtractSelection, type Selection } from './selection';
import { SelectionHeader } from './SelectionHeader';
import { SelectionRow, type SelectionItem } from './SelectionRow';

const FOOTER_STYLE = { gap: spacing.lg };

interface SelectionListProps {
  form: LinkForm;
  /** The other fields scroll inside this list, because a virtualised list cannot be nested. */
  header: ReactElement;
  footer: ReactElement;
}

function listGroupItems({ position, documents }: DocumentGroup): SelectionItem[] {
  return position ? [{ id: position.id, position, documents }, ...documents] : documents;
}

export function SelectionList({ form: { control, setValue }, header, footer }: SelectionListProps) {
  const { t } = useTranslation();
  const formatPeriod = usePeriodFormatter();
  const groups = useAppSelector(selectShareableGroups);
  const [isCollapsed, setIsCollapsed] = useState(false);
  const [documentIds, positionIds] = useWatch({ control, name: ['documentIds', 'positionIds'] });
  const selection = { documentIds, positionIds };
  const selectedIds = new Set([...documentIds, ...positionIds]);
  const sections = groups.map((group) => ({
    key: group.position?.id ?? 'unlinked',
    title: group.position ? formatPeriod(group.position) : t('links.editor.unlinked'),
    data: listGroupItems(group),
  }));

  function toggleItems(items: Selection, isSelected: boolean): void {
    const next = isSelected ? addSelection(selection, items) : subtractSelection(selection, items);
    setValue('documentIds', next.documentIds, { shouldDirty: true });
    setValue('positionIds', next.positionIds, { shouldDirty: true });
  }

  return (
    <FormSectionList
      sections={isCollapsed ? [] : sections}
      renderRow={(item) => (
        <SelectionRow item={item} selectedIds={selectedIds} onToggle={toggleItems} />
      )}
      ListHeaderComponent={
        <>
          {header}
          <SelectionHeader
            groups={groups}
            selection={selection}
            onToggle={toggleItems}
            isCollapsed={isCollapsed}
            onCollapse={setIsCollapsed}
          />
        </>
      }
      ListFooterComponent={footer}
      ListFooterComponentStyle={FOOTER_STYLE}
    />
  );
}
