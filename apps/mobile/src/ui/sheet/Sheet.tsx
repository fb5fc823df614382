import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IndexTab } from './IndexTab';
import { SheetSegment } from './SheetSegment';

interface SheetProps {
  /** The text of the index tab. */
  title?: string;
  /** Rows, or `SheetContent` for anything else. */
  children: ReactNode;
}

export function Sheet({ title, children }: SheetProps) {
  return (
    <View>
      {title ? <IndexTab title={title} /> : null}
      <SheetSegment isFirst isLast hasTab={Boolean(title)}>
        {children}
      </SheetSegment>
    </View>
  );
}
