import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  calendarDateSchema,
  documentFieldsSchema,
  extractFields,
  findSensitiveRegions,
  MAX_DOCUMENT_TEXT_LENGTH,
  parseDateText,
} from '../../src';
import { findCategory } from '../../src/extraction/classification/category';
import { findDateMentions } from '../../src/extraction/dates/date-mentions';
import { rankIssuers } from '../../src/extraction/issuer/rank-issuers';
import { getTextLines, type TextLine } from '../../src/extraction/layout/text-lines';
import { findBirthDateRanges } from '../../src/extraction/redaction/birth-date-ranges';
import { DEVELOPMENT_CORPUS_PATH, readCorpus } from './corpus';
import { createPage, extractFromRows, REFERENCE_DATE } from './pages';

const PARAMETERS = { seed: 1, numRuns: 150 };
const OPTIONS = { referenceDate: REFERENCE_DATE, birthDate: '1994-08-23' };

const corpusLines = readCorpus(DEVELOPMENT_CORPUS_PATH).flatMap(({ pages }) =>
  pages.flatMap(({ lines }) => lines.map(({ text }) => text)),
);
const wordArbitrary = fc.constantFrom(...new Set(corpusLines.flatMap((text) => text.split(' '))));
const textArbitrary = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.constantFrom(...corpusLines),
  fc.array(wordArbitrary).map((words) => words.join(' ')),
  // Long repetitions provoke backtracking in a pattern that is prone to it.
  fc
    .tuple(wordArbitrary, fc.constantFrom('', ' ', '. ', '-'))
    .map(([word, separator]) => `${word}${separator}`.repeat(500)),
);
const pixelArbitrary = fc.nat(2000);
const frameArbitrary = fc.record({
  left: pixelArbitrary,
  top: pixelArbitrary,
  width: pixelArbitrary,
  height: fc.nat(200),
});
const textFrameArbitrary = fc.record({ text: textArbitrary, frame: frameArbitrary });
const lineArbitrary = fc.oneof(
  textFrameArbitrary,
  fc
    .record({ frame: frameArbitrary, words: fc.array(textFrameArbitrary, { maxLength: 4 }) })
    .map((line) => ({ ...line, text: line.words.map(({ text }) => text).join(' ') })),
);
const pagesArbitrary = fc.array(
  fc.record({
    width: pixelArbitrary,
    height: pixelArbitrary,
    lines: fc.array(lineArbitrary),
  }),
  { maxLength: 3 },
);

/** Measures the work on a page of `rowCount` rows as the count of reads of a frame's `top`. */
function countFrameReads(rowCount: number, analyse: (lines: TextLine[]) => unknown): number {
  let readCount = 0;
  const page = createPage(Array<string>(rowCount).fill('Geburtsdatum\t23.08.1994\tReisepass'));
  const lines = getTextLines(page, 0);
  for (const line of lines) {
    const { frame } = line;
    line.frame = {
      ...frame,
      get top() {
        readCount += 1;
        return frame.top;
      },
    };
  }
  analyse(lines);
  return readCount;
}

describe('arbitrary input', { timeout: 60_000 }, () => {
  it('yields no issue date in the future', () => {
    fc.assert(
      fc.property(pagesArbitrary, (pages) => {
        const { issueDate } = extractFields(pages, OPTIONS);
        expect(issueDate === null || issueDate <= REFERENCE_DATE).toBe(true);
      }),
      PARAMETERS,
    );
  });

  it.each(['title', 'issuer'] as const)('yields no %s that exceeds its form field', (fieldName) => {
    fc.assert(
      fc.property(pagesArbitrary, (pages) => {
        expect(extractFields(pages, OPTIONS)[fieldName]?.length ?? 0).toBeLessThanOrEqual(
          MAX_DOCUMENT_TEXT_LENGTH,
        );
      }),
      PARAMETERS,
    );
  });

  it('yields redactions that the API accepts', () => {
    const redactionSchema = documentFieldsSchema.shape.redactions.element;
    fc.assert(
      fc.property(pagesArbitrary, (pages) => {
        const regions = findSensitiveRegions(pages, OPTIONS);
        expect(
          regions.filter(({ redaction }) => !redactionSchema.safeParse(redaction).success),
        ).toEqual([]);
      }),
      PARAMETERS,
    );
  });

  it('is parsed as a valid date or as none', () => {
    const digitsArbitrary = fc.stringMatching(/^\d{1,2}[./ -]\d{1,2}[./ -]\d{2,4}$/);
    fc.assert(
      fc.property(fc.oneof(textArbitrary, digitsArbitrary), (text) => {
        expect(
          calendarDateSchema.nullable().safeParse(parseDateText(text, REFERENCE_DATE)).success,
        ).toBe(true);
      }),
      { ...PARAMETERS, numRuns: 1000 },
    );
  });
});

describe('bounded work', { timeout: 60_000 }, () => {
  it('ignores text beyond the length of any printed line', () => {
    expect(extractFromRows([`${'x '.repeat(100_000)}Datum: 12.04.2024`]).issueDate).toBeNull();
  });

  it.each([
    ['findCategory', findCategory],
    ['findDateMentions', (lines: TextLine[]) => findDateMentions(lines, REFERENCE_DATE)],
    ['rankIssuers', (lines: TextLine[]) => rankIssuers(lines, 'certificate')],
    ['findBirthDateRanges', (lines: TextLine[]) => findBirthDateRanges(lines, [], [])],
  ])('keeps %s linear in the count of lines', (_, analyse) => {
    expect(countFrameReads(500, analyse) / countFrameReads(50, analyse)).toBeLessThan(12);
  });
});
