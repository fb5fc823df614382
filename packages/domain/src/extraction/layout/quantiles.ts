/** Returns 0 for an empty array. */
export function getQuantile(values: readonly number[], fraction: number): number {
  return [...values].sort((left, right) => left - right)[Math.floor(values.length * fraction)] ?? 0;
}

export function getMedian(values: readonly number[]): number {
  return getQuantile(values, 0.5);
}
