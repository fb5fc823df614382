import { Pressable, View } from 'react-native';
import { useRowStyles } from '../rows/use-row-styles';
import { Text } from '../Text';
import { createStyles } from '../theme/create-styles';

interface NumberGridProps {
  values: number[];
  columnCount: number;
  selectedNumber: number | null;
  formatLabel: (value: number) => string;
  onSelect: (value: number) => void;
}

/** A block of years or months in a sheet. */
export function NumberGrid({
  values,
  columnCount,
  selectedNumber,
  formatLabel,
  onSelect,
}: NumberGridProps) {
  const styles = useStyles();
  const rowStyles = useRowStyles();
  // 1% short, so that rounding cannot wrap the last column. Large text widens and wraps the cells.
  const minWidthPercent = 100 / columnCount - 1;
  return (
    <View style={[rowStyles.separator, styles.grid]}>
      {values.map((value) => {
        const isSelected = value === selectedNumber;
        return (
          <Pressable
            key={value}
            role="button"
            aria-selected={isSelected}
            onPress={() => onSelect(value)}
            style={({ pressed }) => [
              styles.cell,
              { minWidth: `${minWidthPercent}%` },
              pressed && rowStyles.pressed,
              isSelected && styles.selected,
            ]}
          >
            <Text
              variant={isSelected ? 'rowTitle' : 'body'}
              color={isSelected ? 'onAccent' : 'text'}
              isCentered
              isTabular
            >
              {formatLabel(value)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', padding: spacing.xs },
  cell: {
    flexGrow: 1,
    paddingHorizontal: spacing.sm,
    minHeight: sizes.control,
    justifyContent: 'center',
    borderRadius: radii.sheet,
  },
  selected: { backgroundColor: colors.accent },
}));
