import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../Text';
import { spacing, type ForegroundColor } from '../theme/tokens';

interface RowTextProps {
  title: string;
  subtitle?: string | null;
  value?: string | null;
  titleColor?: ForegroundColor;
  children?: ReactNode;
}

/** The text column of a row. `value` moves below `title` when both do not fit on one line. */
export function RowText({ title, subtitle, value, titleColor, children }: RowTextProps) {
  return (
    <View style={styles.column}>
      <View>
        <View style={styles.titleLine}>
          <Text variant="rowTitle" color={titleColor} style={styles.text}>
            {title}
          </Text>
          {value ? (
            <Text color="textMuted" isTabular style={styles.text}>
              {value}
            </Text>
          ) : null}
        </View>
        {subtitle ? (
          <Text variant="secondary" color="textMuted" isTabular>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, gap: 6 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  text: { maxWidth: '100%' },
});
