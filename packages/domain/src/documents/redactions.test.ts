import { expect, it } from 'vitest';
import { resolveRedactions } from './redactions';

const TOP = { pageIndex: 0, left: 0, top: 0, width: 1, height: 0.25 };
const BOTTOM = { ...TOP, top: 0.75 };
const PREVIOUS = { redactions: [TOP], redactedFileSha256: 'a', fileSha256: 'a' };

it.each([
  { patch: { redactions: [BOTTOM] }, expected: [BOTTOM] },
  { patch: { redactions: [], removedRedactions: [] }, expected: [TOP] },
  { patch: { redactions: [BOTTOM, TOP], removedRedactions: [] }, expected: [TOP, BOTTOM] },
  { patch: { redactions: [], removedRedactions: [TOP] }, expected: [] },
  { patch: { redactions: [], removedRedactions: [BOTTOM] }, expected: [TOP] },
  {
    patch: { redactions: [BOTTOM], redactedFileSha256: 'b', removedRedactions: [] },
    expected: [BOTTOM],
  },
])('resolves the boxes of $patch', ({ patch, expected }) => {
  expect(resolveRedactions(PREVIOUS, patch)?.redactions).toEqual(expected);
});

it('covers the whole page when added boxes exceed the limit of 300', () => {
  const redactions = Array.from({ length: 300 }, (_, index) => ({ ...BOTTOM, left: index / 300 }));

  const resolved = resolveRedactions(PREVIOUS, { redactions, removedRedactions: [] });

  expect(resolved?.redactions).toEqual([{ pageIndex: 0, left: 0, top: 0, width: 1, height: 1 }]);
});
