import { use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ConcealmentContext } from './ConcealmentContext';

/** Fills its parent. While concealed, its children stay mounted but cannot be seen or reached. */
export function ConcealableView({ children }: { children: ReactNode }) {
  const isConcealed = use(ConcealmentContext);
  return (
    <View
      aria-hidden={isConcealed}
      collapsable={false}
      style={[styles.view, isConcealed && styles.concealed]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1 },
  // `display: 'none'` would destroy the native views, and with them scroll offsets and modals.
  concealed: { opacity: 0, pointerEvents: 'none' },
});
