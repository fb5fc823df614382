/** Returns a pattern that matches wherever one of `patterns` does. It ignores their flags. */
export function joinAlternatives(patterns: readonly RegExp[], flags?: string): RegExp {
  return new RegExp(patterns.map(({ source }) => source).join('|'), flags);
}

/** Returns a pattern that matches `patterns` one after the other. It ignores their flags. */
export function joinSequence(patterns: readonly RegExp[], flags?: string): RegExp {
  return new RegExp(patterns.map(({ source }) => `(?:${source})`).join(''), flags);
}
