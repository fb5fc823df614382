import { useCallback, useRef, type ComponentProps, type RefObject } from 'react';
import type { SectionList, View } from 'react-native';
import { ScrollTargetContext } from '../screen/ScrollTargetContext';
import { useScrollTarget } from '../screen/use-scroll-target';
import { SheetSectionList } from './SheetSectionList';

/** A `SheetSectionList` that keeps the focused or invalid field of its header or footer in view. */
export function FormSectionList<Item>(props: ComponentProps<typeof SheetSectionList<Item>>) {
  const listRef = useRef<SectionList<Item, { title: string }>>(null);
  const contentRef = useRef<View>(null);
  const scrollToOffset = useCallback(
    (y: number) => listRef.current?.getScrollResponder()?.scrollTo({ y }),
    [],
  );
  const { setScrollTarget, viewportProps } = useScrollTarget(contentRef, scrollToOffset);

  return (
    <ScrollTargetContext value={setScrollTarget}>
      <SheetSectionList
        {...props}
        {...viewportProps}
        ref={listRef}
        // React Native's type predates React 19, in which a ref's type includes `null`.
        innerViewRef={contentRef as RefObject<View>}
        // On Android, a clipped text input cannot take the focus.
        removeClippedSubviews={false}
      />
    </ScrollTargetContext>
  );
}
