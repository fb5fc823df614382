import { getEnclosingFrame } from '../layout/frames';
import { normaliseText, type LineRange } from '../layout/text-lines';
import type { Frame } from '../recognized-page';
import { hasOverlap } from '../text/ranges';

/** Recognisers do not always split words at the spaces of the line's text. */
function removeSpaces(text: string): string {
  return normaliseText(text).replaceAll(' ', '');
}

/** Returns the frame around the words of a phrase, unless the line's words do not spell it. */
export function findWordsFrame({ line, startIndex, endIndex }: LineRange): Frame | undefined {
  const phraseRange = {
    startIndex: removeSpaces(line.text.slice(0, startIndex)).length,
    endIndex: removeSpaces(line.text.slice(0, endIndex)).length,
  };
  const frames: Frame[] = [];
  let spelling = '';
  for (const { text, frame } of line.source.words ?? []) {
    const wordStartIndex = spelling.length;
    spelling += removeSpaces(text);
    if (hasOverlap({ startIndex: wordStartIndex, endIndex: spelling.length }, [phraseRange])) {
      frames.push(frame);
    }
  }
  const hasFrames = frames.length > 0 && frames.every(({ width, height }) => width * height > 0);
  return hasFrames && spelling === removeSpaces(line.text)
    ? frames.reduce(getEnclosingFrame)
    : undefined;
}
