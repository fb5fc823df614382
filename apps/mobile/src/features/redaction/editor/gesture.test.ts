import type { Point } from '../geometry';
import { advanceGesture, type Gesture } from './gesture';
import { INITIAL_VIEWPORT } from './viewport';

const START = { x: 100, y: 100 };
const NEAR = { x: 103, y: 103 };
const FAR = { x: 200, y: 100 };

function replayTouches(touchLists: Point[][], isPanMode = false): Gesture | null {
  return touchLists.reduce<Gesture | null>(
    (gesture, touches) =>
      advanceGesture(gesture, touches, { viewport: INITIAL_VIEWPORT, isPanMode }),
    null,
  );
}

it.each([
  ['a touch that barely moves', 'tap', [[START], [NEAR], []]],
  ['a touch that moves and returns', 'drag', [[START], [FAR], [NEAR], []]],
  ['a second touch during a drag', 'transform', [[START], [FAR], [FAR, START]]],
  ['the touch that remains after a pinch', 'transform', [[START, FAR], [START], [FAR], []]],
])('treats %s as a %s', (_description, expected, touchLists) => {
  expect(replayTouches(touchLists)?.type).toBe(expected);
});

it('treats a single touch as a transform in pan mode', () => {
  expect(replayTouches([[START], [FAR]], true)).toMatchObject({
    type: 'transform',
    startTouches: [START],
  });
});

it('restarts a transform when the touch count changes', () => {
  expect(replayTouches([[START, FAR], [NEAR]])).toMatchObject({ startTouches: [NEAR] });
});
