import { expect, it } from 'vitest';
import { countUnmatchedOperators } from './graphics-state';

it.each([
  ['', 0, 0],
  ['q q Q Q', 0, 0],
  ['q\nq\rQ', 1, 0],
  ['Q q', 1, 1],
  ['q/Image Do Q q[1]0 d', 1, 0],
  ['(a q (nested q) \\) q ) Tj', 0, 0],
  ['/q gs /Q Do', 0, 0],
  ['% q (\nq', 1, 0],
  ['q BI /W 9 ID \x80 Q ( EI \x80\x81\nEI Q', 0, 0],
])('finds in %j %i unmatched q and %i unmatched Q', (content, saveCount, restoreCount) => {
  expect(countUnmatchedOperators(content)).toEqual({ saveCount, restoreCount });
});
