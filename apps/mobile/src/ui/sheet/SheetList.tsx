import type { ReactNode } from 'react';
import { FlatList, type FlatListProps } from 'react-native';
import { listProps } from '../screen/scroll-props';
import { SheetSegment } from './SheetSegment';

interface SheetListProps<Item> extends Omit<FlatListProps<Item>, 'data' | 'renderItem'> {
  data: readonly Item[];
  renderRow: (item: Item, index: number) => ReactNode;
}

/** A FlatList whose rows form one sheet. The parent screen must not scroll. */
export function SheetList<Item>({ data, renderRow, ...flatListProps }: SheetListProps<Item>) {
  return (
    <FlatList
      {...listProps}
      {...flatListProps}
      data={data}
      renderItem={({ item, index }) => (
        <SheetSegment isFirst={index === 0} isLast={index === data.length - 1}>
          {renderRow(item, index)}
        </SheetSegment>
      )}
    />
  );
}
