import { exceedsMergeLimits } from './selection';

it.each([
  [100, 1, false],
  [101, 1, true],
  [10, 25, false],
  [10, 26, true],
])(
  'exceedsMergeLimits for %d documents of %d pages is %s',
  (documentCount, pageCount, expected) => {
    const documents = Array.from({ length: documentCount }, () => ({ pageCount }));

    expect(exceedsMergeLimits(documents)).toBe(expected);
  },
);
