import { useRef, useState } from 'react';
import type { GestureResponderEvent, GestureResponderHandlers } from 'react-native';
import { advanceGesture, type Gesture } from './gesture';
import { transformViewport, type CanvasLayout, type Viewport } from './viewport';

interface CanvasGestureOptions {
  layout: CanvasLayout;
  viewport: Viewport;
  isPanMode: boolean;
  onViewportChange: (viewport: Viewport) => void;
  onComplete: (gesture: Gesture) => void;
}

/** `handlers` belong on a view whose children receive no touches. */
export function useCanvasGesture(options: CanvasGestureOptions) {
  const { layout, onViewportChange, onComplete } = options;
  const [gesture, setGesture] = useState<Gesture | null>(null);
  // Several touch events can arrive between two renders.
  const gestureRef = useRef<Gesture | null>(null);
  const originRef = useRef({ x: 0, y: 0 });

  function storeGesture(nextGesture: Gesture | null): void {
    gestureRef.current = nextGesture;
    setGesture(nextGesture);
  }

  function trackTouches({ nativeEvent }: GestureResponderEvent): void {
    const origin = originRef.current;
    const touches = nativeEvent.touches.map(({ pageX, pageY }) => ({
      x: pageX - origin.x,
      y: pageY - origin.y,
    }));
    const nextGesture = advanceGesture(gestureRef.current, touches, options);
    storeGesture(nextGesture);
    if (nextGesture?.type !== 'transform' || touches.length === 0) return;
    const { startViewport, startTouches } = nextGesture;
    onViewportChange(transformViewport(layout, startViewport, startTouches, touches));
  }

  const handlers: GestureResponderHandlers = {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    // On Android, `locationX` refers to another view once a touch leaves this one.
    onResponderGrant: ({ nativeEvent: { pageX, pageY, locationX, locationY } }) => {
      originRef.current = { x: pageX - locationX, y: pageY - locationY };
    },
    onResponderStart: trackTouches,
    onResponderMove: trackTouches,
    onResponderEnd: trackTouches,
    onResponderRelease: () => {
      if (gestureRef.current) onComplete(gestureRef.current);
      storeGesture(null);
    },
    onResponderTerminate: () => storeGesture(null),
  };

  return { gesture, handlers };
}
