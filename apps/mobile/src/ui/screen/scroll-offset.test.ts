import { getScrollOffsetToShow } from './scroll-offset';

it.each([
  ['keeps the offset for a visible target', { top: 300, height: 100 }, 200],
  ['aligns a target above the viewport with the top', { top: 50, height: 100 }, 50],
  ['aligns a target below the viewport with the bottom', { top: 900, height: 100 }, 600],
  ['shows the top of a target that is taller than the viewport', { top: 900, height: 500 }, 900],
  ['never returns a negative offset', { top: -8, height: 100 }, 0],
])('%s', (_title, target, expected) => {
  expect(getScrollOffsetToShow(target, { top: 200, height: 400 })).toBe(expected);
});
