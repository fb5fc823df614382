import { useCallback, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../theme/tokens';
import { scrollProps } from './scroll-props';
import { ScrollTargetContext } from './ScrollTargetContext';
import { useScrollTarget } from './use-scroll-target';

/** A scrolling column that keeps the focused or invalid form field in view. */
export function ScrollArea({ children }: { children: ReactNode }) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const scrollToOffset = useCallback((y: number) => scrollViewRef.current?.scrollTo({ y }), []);
  const { setScrollTarget, viewportProps } = useScrollTarget(contentRef, scrollToOffset);

  return (
    <ScrollView
      {...scrollProps}
      {...viewportProps}
      ref={scrollViewRef}
      contentContainerStyle={styles.container}
    >
      <View
        ref={contentRef}
        collapsable={false}
        style={[scrollProps.contentContainerStyle, styles.content]}
      >
        <ScrollTargetContext value={setScrollTarget}>{children}</ScrollTargetContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: { gap: spacing.lg },
});
