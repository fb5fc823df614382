import { foldText } from './fold-text';
import type { TextRange } from './ranges';

/** Each method takes the result of `foldText`. */
export interface Keywords {
  hasMatch(foldedText: string): boolean;
  hasMatchAtStart(foldedText: string): boolean;
  hasMatchAtEnd(foldedText: string): boolean;
  findMatches(foldedText: string): TextRange[];
  countDistinctMatches(foldedText: string): number;
  removeMatches(foldedText: string): string;
}

/** What a character of a keyword can become through transliteration or an OCR error. */
const CHARACTER_PATTERNS: Record<string, string> = {
  ä: '(?:ae?|i[ai]?|[de4])',
  ö: '(?:oe?|[de6])',
  ü: '(?:u[ei]?|[fhijlt]{1,2})',
  ß: '(?:ß|ss|f?b)',
  i: '[il1]',
  l: '[il1]',
  m: '(?:m|rn)',
  o: '[o0]',
  u: '[uv]',
  ' ': '[ .,/-]{0,3}',
  "'": "['’]?",
  '.': '\\.',
  '*': '',
};

function createAlternatives(keywords: string[]): string {
  const sources = keywords.map((keyword) => {
    const source = keyword.replace(
      /./g,
      (letter) => CHARACTER_PATTERNS[letter] ?? foldText(letter),
    );
    return keyword.endsWith('*') ? source : `${source}(?![a-zß])`;
  });
  return sources.length > 0 ? sources.join('|') : '(?!)';
}

function compileTable(table: string): RegExp {
  const keywords = table
    .split(',')
    .map((keyword) => keyword.trim().replace(/\s+/g, ' '))
    .sort((left, right) => right.length - left.length);
  const wordStarts = createAlternatives(keywords.filter((keyword) => !keyword.startsWith('*')));
  const wordParts = createAlternatives(keywords.filter((keyword) => keyword.startsWith('*')));
  return new RegExp(`(?<![a-zß])(?:${wordStarts})|${wordParts}`, 'g');
}

/**
 * `table` lists lower-case keywords, separated by commas. A keyword matches whole words, except at
 * an end marked with `*`. A space in a keyword also matches punctuation or nothing.
 */
export function defineKeywords(table: string): Keywords {
  let pattern: RegExp | undefined;
  // Compiled on first use, so that the tables do not delay the start of the app.
  const getPattern = () => (pattern ??= compileTable(table));

  function findMatches(foldedText: string): TextRange[] {
    const ranges: TextRange[] = [];
    // `matchAll` would copy the compiled pattern on each call.
    for (let match; (match = getPattern().exec(foldedText));) {
      ranges.push({ startIndex: match.index, endIndex: match.index + match[0].length });
    }
    return ranges;
  }

  return {
    findMatches,
    hasMatch: (foldedText) => foldedText.search(getPattern()) !== -1,
    hasMatchAtStart: (foldedText) => foldedText.search(getPattern()) === 0,
    hasMatchAtEnd: (foldedText) => findMatches(foldedText).at(-1)?.endIndex === foldedText.length,
    countDistinctMatches: (foldedText) => new Set(foldedText.match(getPattern())).size,
    removeMatches: (foldedText) => foldedText.replace(getPattern(), ''),
  };
}
