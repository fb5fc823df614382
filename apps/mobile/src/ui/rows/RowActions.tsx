import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/tokens';

/** The `TextButton`s of the preceding row. VoiceOver could not reach them inside the row. */
export function RowActions({ children }: { children: ReactNode }) {
  return <View style={styles.actions}>{children}</View>;
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    // The buttons' touch targets take the place of the row's bottom padding.
    marginTop: -spacing.md,
    paddingHorizontal: spacing.sm,
  },
});
