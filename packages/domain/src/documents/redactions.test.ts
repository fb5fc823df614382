import { expect, it } from 'vitest';
import { resolveRedactions } from './redactions';

const TOP = { pageIndex: 0, left: 0, top: 0, width: 1, height: 0.25 };
const BOTTOM = { ...TOP, top: 0.75 };
const PREVIOUS = { redactions: [TOP], redactedFileSha256: 'a', fileSha256: 'a' };

it.each([
  { patch: { redactions: [BOTTOM] }, expected: [BOTTOM] },
  { patch: { redactions: [], keepExistingRedactions: true }, expected: [TOP] },
  { patch: { redactions: [BOTTOM, TOP], keepExistingRedactions: true }, expected: [TOP, BOTTOM] },
  {
    patch: { redactions: [BOTTOM], redactedFileSha256: 'b', keepExistingRedactions: true },
    expected: [BOTTOM],
  },
])('resolves the boxes of $patch', ({ patch, expected }) => {
  expect(resolveRedactions(PREVIOUS, patch)?.redactions).toEqual(expected);
});

it('covers the whole page when added boxes exceed the limit of 300', () => {
  const redactions = Array.from({ length: 300 }, (_, index) => ({ ...BOTTOM, left: index / 300 }));

  const resolved = resolveRedactions(PREVIOUS, { redactions, keepExistingRedactions: true });

  expect(resolved?.redactions).toEqual([{ pageIndex: 0, left: 0, top: 0, width: 1, height: 1 }]);
});
