import type { ReactNode, Ref } from 'react';
import { SectionList, StyleSheet, View, type SectionListProps } from 'react-native';
import { listProps } from '../screen/scroll-props';
import { spacing } from '../theme/tokens';
import { IndexTab } from './IndexTab';
import { SheetSegment } from './SheetSegment';

interface SheetSectionListProps<Item> extends Omit<
  SectionListProps<Item, { title: string }>,
  'renderItem'
> {
  ref?: Ref<SectionList<Item, { title: string }>>;
  renderRow: (item: Item) => ReactNode;
}

/** A SectionList that draws each section as a sheet. The parent screen must not scroll. */
export function SheetSectionList<Item>({
  renderRow,
  ...sectionListProps
}: SheetSectionListProps<Item>) {
  return (
    <SectionList
      {...listProps}
      {...sectionListProps}
      stickySectionHeadersEnabled={false}
      renderSectionHeader={({ section }) => <IndexTab title={section.title} />}
      renderSectionFooter={() => <View style={styles.sectionFooter} />}
      renderItem={({ item, index, section }) => (
        <SheetSegment hasTab isFirst={index === 0} isLast={index === section.data.length - 1}>
          {renderRow(item)}
        </SheetSegment>
      )}
    />
  );
}

const styles = StyleSheet.create({
  sectionFooter: { height: spacing.lg },
});
