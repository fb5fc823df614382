import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../ui/theme/tokens';
import { WrapRow } from '../../../ui/WrapRow';

/** Chips that belong to the preceding field, and so stand closer to it than to the next one. */
export function FieldChips({ children }: { children: ReactNode }) {
  return (
    <View style={styles.chips}>
      <WrapRow>{children}</WrapRow>
    </View>
  );
}

const styles = StyleSheet.create({ chips: { marginTop: -spacing.md } });
