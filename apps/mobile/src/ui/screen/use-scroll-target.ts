import { useCallback, useRef, type RefObject } from 'react';
import type { ScrollViewProps, View } from 'react-native';
import { spacing } from '../theme/tokens';
import { getScrollOffsetToShow } from './scroll-offset';

const TARGET_MARGIN = spacing.lg;

/** Returns the value for `ScrollTargetContext`, and the props that its scroll view needs. */
export function useScrollTarget(
  contentRef: RefObject<View | null>,
  scrollToOffset: (offset: number) => void,
) {
  const targetRef = useRef<View>(null);
  const viewportRef = useRef({ top: 0, height: 0 });

  const setScrollTarget = useCallback(
    (target: View | null) => {
      targetRef.current = target;
      if (!target || !contentRef.current) return;
      target.measureLayout(contentRef.current, (_left, top, _width, height) => {
        const range = { top: top - TARGET_MARGIN, height: height + 2 * TARGET_MARGIN };
        scrollToOffset(getScrollOffsetToShow(range, viewportRef.current));
      });
    },
    [contentRef, scrollToOffset],
  );

  const viewportProps = {
    onLayout({ nativeEvent }) {
      const hasShrunk = nativeEvent.layout.height < viewportRef.current.height;
      viewportRef.current.height = nativeEvent.layout.height;
      // The keyboard shrinks the viewport only after the field has received the focus.
      if (hasShrunk) setScrollTarget(targetRef.current);
    },
    onScroll({ nativeEvent }) {
      viewportRef.current.top = nativeEvent.contentOffset.y;
    },
    scrollEventThrottle: 16,
  } satisfies ScrollViewProps;

  return { setScrollTarget, viewportProps };
}
