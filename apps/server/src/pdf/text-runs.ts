import createBidi from 'bidi-js';

/** Text of one direction, in logical order. */
export interface TextRun {
  text: string;
  direction: 'ltr' | 'rtl';
}

const bidi = createBidi();

/** Splits `text` by the Unicode bidirectional algorithm. The runs are ordered left to right. */
export function splitIntoRuns(text: string): TextRun[] {
  const embedding = bidi.getEmbeddingLevels(text);
  const ranges: { start: number; end: number; level: number }[] = [];
  for (const index of bidi.getReorderedIndices(text, embedding)) {
    const level = embedding.levels[index] ?? 0;
    const range = ranges.at(-1);
    if (range?.level === level) {
      range.start = Math.min(range.start, index);
      range.end = Math.max(range.end, index + 1);
    } else {
      ranges.push({ start: index, end: index + 1, level });
    }
  }
  return ranges.map(({ start, end, level }) =>
    level % 2 === 0
      ? { text: text.slice(start, end), direction: 'ltr' }
      : { text: mirrorBrackets(text.slice(start, end)), direction: 'rtl' },
  );
}

function mirrorBrackets(text: string): string {
  return Array.from(text, (character) => bidi.getMirroredCharacter(character) ?? character).join(
    '',
  );
}
