import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '../theme/create-styles';

interface SheetSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  hasTab?: boolean;
  children: ReactNode;
}

/** A horizontal slice of a sheet's surface, so that a virtualised list can draw one per item. */
export function SheetSegment({ isFirst, isLast, hasTab, children }: SheetSegmentProps) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.segment,
        isFirst && styles.first,
        isLast && styles.last,
        hasTab && styles.belowTab,
      ]}
    >
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes }) => ({
  segment: {
    overflow: 'hidden',
    borderWidth: sizes.border,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  last: {
    borderBottomWidth: sizes.border,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
  },
  belowTab: { borderTopLeftRadius: 0 },
}));
