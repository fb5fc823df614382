import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRowStyles } from '../rows/use-row-styles';
import { spacing } from '../theme/tokens';

/** A padded block in a sheet, for fields, text or buttons. */
export function SheetContent({ children }: { children: ReactNode }) {
  const rowStyles = useRowStyles();
  return <View style={[rowStyles.separator, styles.content]}>{children}</View>;
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, padding: spacing.lg },
});
