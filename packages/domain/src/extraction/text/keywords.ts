import { foldText } from './fold-text';
import { getMatchRange, type TextRange } from './ranges';

/** Each method takes the result of `foldText`. */
export interface Keywords {
  hasMatch(foldedText: string): boolean;
  hasMatchAtStart(foldedText: string): boolean;
  hasMatchAtEnd(foldedText: string): boolean;
  /** Whether the text has a keyword, and no letter outside its keywords. */
  hasOnlyMatches(foldedText: string): boolean;
  findMatches(foldedText: string): TextRange[];
  countDistinctMatches(foldedText: string): number;
  removeMatches(foldedText: string): string;
}

/** What a character of a keyword can become through transliteration or an OCR error. */
const CHARACTER_PATTERNS: Record<string, string> = {
  ä: '(?:ae|ia|ii|[aide4])',
  ö: '(?:oe|[ode6])',
  ü: '(?:ue|ui|u|[fhijlt]{1,2})',
  ß: '(?:ß|ss|fb|b)',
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

const WORD_START = '(?<![a-zß])';
const WORD_END = '(?![a-zß])';
const NO_MATCH = '(?!)';

function compileKeyword(keyword: string): string {
  const source = keyword.replace(/./g, (letter) => CHARACTER_PATTERNS[letter] ?? foldText(letter));
  return keyword.endsWith('*') ? source : source + WORD_END;
}

function compileAlternatives(keywords: string[]): string {
  return keywords.map(compileKeyword).join('|') || NO_MATCH;
}

function compileTable(table: string): RegExp {
  const keywords = table
    .split(',')
    .map((keyword) => keyword.trim().replace(/\s+/g, ' '))
    .sort((left, right) => right.length - left.length);
  const wordStarts = compileAlternatives(keywords.filter((keyword) => !keyword.startsWith('*')));
  const wordParts = compileAlternatives(keywords.filter((keyword) => keyword.startsWith('*')));
  return new RegExp(`${WORD_START}(?:${wordStarts})|${wordParts}`, 'g');
}

/**
 * `table` lists lower-case keywords, separated by commas. A keyword matches whole words, except at
 * an end marked with `*`. A space in a keyword also matches punctuation or nothing.
 */
export function defineKeywords(table: string): Keywords {
  let pattern: RegExp | undefined;
  // Compiled on first use, so that the tables do not delay the start of the app.
  const getPattern = () => (pattern ??= compileTable(table));
  const hasMatch = (foldedText: string) => foldedText.search(getPattern()) !== -1;
  const removeMatches = (foldedText: string) => foldedText.replace(getPattern(), '');

  function findMatches(foldedText: string): TextRange[] {
    const ranges: TextRange[] = [];
    // `matchAll` would copy the compiled pattern on each call.
    let match = getPattern().exec(foldedText);
    while (match) {
      ranges.push(getMatchRange(match));
      match = getPattern().exec(foldedText);
    }
    return ranges;
  }

  return {
    hasMatch,
    hasMatchAtStart: (foldedText) => foldedText.search(getPattern()) === 0,
    hasMatchAtEnd: (foldedText) => findMatches(foldedText).at(-1)?.endIndex === foldedText.length,
    hasOnlyMatches: (foldedText) =>
      hasMatch(foldedText) && !/[a-zß]/.test(removeMatches(foldedText)),
    findMatches,
    countDistinctMatches: (foldedText) => new Set(foldedText.match(getPattern())).size,
    removeMatches,
  };
}
