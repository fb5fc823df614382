import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { extractFields } from '../../src';
import { DEVELOPMENT_CORPUS_PATH, readCorpus } from './corpus';
import { REFERENCE_DATE } from './pages';
import { scoreCorpus } from './score-corpus';

const records = readCorpus(DEVELOPMENT_CORPUS_PATH);
const scores = scoreCorpus(records, REFERENCE_DATE);
const MIN_CORRECT_SHARES = {
  issueDate: 0.95,
  issuer: 0.95,
  validUntil: 0.9,
  certType: 0.95,
  category: 0.95,
  birthDate: 0.95,
  private: 1,
};

describe('extractFields on the development corpus', () => {
  it.each(scores)(
    'keeps its accuracy for $fieldName',
    ({ fieldName, correctCount, expectedCount }) => {
      expect(correctCount / expectedCount).toBeGreaterThanOrEqual(MIN_CORRECT_SHARES[fieldName]);
    },
  );

  it.each(scores)('returns no wrong value for $fieldName', ({ failures }) => {
    expect(failures.filter(({ actual }) => actual !== null)).toEqual([]);
  });

  it('returns the same fields for any order of the lines', () => {
    const options = { referenceDate: REFERENCE_DATE };
    const shuffledPages = fc
      .constantFrom(...records.flatMap(({ pages }) => pages))
      .chain((page) =>
        fc.tuple(
          fc.constant(page),
          fc.shuffledSubarray(page.lines, { minLength: page.lines.length }),
        ),
      );

    fc.assert(
      fc.property(shuffledPages, ([page, lines]) => {
        expect(extractFields([{ ...page, lines }], options)).toEqual(
          extractFields([page], options),
        );
      }),
      { seed: 1 },
    );
  });
});
