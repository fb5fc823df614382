import { useCallback, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { getScrollOffsetToShow } from './scroll-offset';
import { scrollProps } from './scroll-props';
import { ScrollTargetContext } from './ScrollTargetContext';
import { spacing } from './theme/tokens';

const TARGET_MARGIN = spacing.lg;

/** A scrolling column that keeps the focused or invalid form field in view. */
export function ScrollArea({ children }: { children: ReactNode }) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const targetRef = useRef<View>(null);
  const viewportRef = useRef({ top: 0, height: 0 });

  const setScrollTarget = useCallback((target: View | null) => {
    targetRef.current = target;
    if (!target || !contentRef.current) return;
    target.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const range = { top: top - TARGET_MARGIN, height: height + 2 * TARGET_MARGIN };
      scrollViewRef.current?.scrollTo({ y: getScrollOffsetToShow(range, viewportRef.current) });
    });
  }, []);

  function handleLayout({ nativeEvent }: LayoutChangeEvent) {
    const hasShrunk = nativeEvent.layout.height < viewportRef.current.height;
    viewportRef.current.height = nativeEvent.layout.height;
    // The keyboard shrinks the viewport only after the field has received the focus.
    if (hasShrunk) setScrollTarget(targetRef.current);
  }

  return (
    <ScrollView
      {...scrollProps}
      ref={scrollViewRef}
      contentContainerStyle={styles.container}
      onLayout={handleLayout}
      onScroll={({ nativeEvent }) => {
        viewportRef.current.top = nativeEvent.contentOffset.y;
      }}
      scrollEventThrottle={16}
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
