import { useIsFocused } from '@react-navigation/native';
import { use, useLayoutEffect, useRef } from 'react';
import { ConcealmentContext } from '../ui/ConcealmentContext';

/**
 * Returns a function that tells whether the component is still mounted on the focused screen of the
 * unlocked app. Call it before opening a share sheet, which would also appear above the lock screen.
 */
export function useScreenVisibility(): () => boolean {
  const isConcealed = use(ConcealmentContext);
  const isVisible = useIsFocused() && !isConcealed;
  const isVisibleRef = useRef(false);

  useLayoutEffect(() => {
    isVisibleRef.current = isVisible;
    return () => {
      isVisibleRef.current = false;
    };
  }, [isVisible]);

  return () => isVisibleRef.current;
}
