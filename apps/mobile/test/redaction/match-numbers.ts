/** A matcher for an object whose listed numbers are equal to two decimal places. */
export function matchNumbers(expected: Record<string, number>): unknown {
  const matchers = Object.entries(expected).map(([key, value]): [string, unknown] => [
    key,
    expect.closeTo(value, 2),
  ]);
  return expect.objectContaining(Object.fromEntries(matchers));
}
