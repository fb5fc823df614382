import { distance } from 'fastest-levenshtein';
import {
  extractFields,
  isPrivateCategory,
  type CalendarDate,
  type DocumentCategory,
} from '../../src';
import type { CorpusRecord } from './corpus';

const FIELD_NAMES = [
  'issueDate',
  'issuer',
  'validUntil',
  'certType',
  'category',
  'birthDate',
  'private',
] as const;
const CHARACTERS_PER_EDIT = 10;
const MAX_EDIT_DISTANCE = 3;

type FieldName = (typeof FIELD_NAMES)[number];

interface Comparison {
  recordId: string;
  actual: string | null;
  /** Every accepted value. Empty when the field should stay empty. */
  expected: string[];
}

interface FieldScore {
  fieldName: FieldName;
  /** The count of records that have a value for the field. */
  expectedCount: number;
  correctCount: number;
  /** Includes a value where none is expected. */
  wrongCount: number;
  failures: Comparison[];
}

function normaliseIssuer(issuer: string): string {
  return issuer
    .normalize('NFKD')
    .toLowerCase()
    .replaceAll('ß', 'ss')
    .replace(/[^\p{L}\p{N}]/gu, '');
}

/** Tolerates the OCR errors in a name that was otherwise found. */
function isSameIssuer(actual: string, expected: string): boolean {
  const expectedLetters = normaliseIssuer(expected);
  const tolerance = Math.min(
    MAX_EDIT_DISTANCE,
    Math.floor(expectedLetters.length / CHARACTERS_PER_EDIT),
  );
  return distance(normaliseIssuer(actual), expectedLetters) <= tolerance;
}

function isAccepted(fieldName: FieldName, { actual, expected }: Comparison): boolean {
  if (actual === null) return expected.length === 0;
  return expected.some((value) =>
    fieldName === 'issuer' ? isSameIssuer(actual, value) : actual === value,
  );
}

function addPrivacy<Fields extends { category: DocumentCategory | null }>(fields: Fields) {
  return {
    ...fields,
    private: fields.category && isPrivateCategory(fields.category) ? 'private' : null,
  };
}

export function scoreCorpus(
  records: readonly CorpusRecord[],
  referenceDate: CalendarDate,
): FieldScore[] {
  const results = records.map(({ id, pages, expected }) => ({
    id,
    actual: addPrivacy(extractFields(pages, { referenceDate })),
    expected: addPrivacy(expected),
  }));
  return FIELD_NAMES.map((fieldName) => {
    const comparisons = results.map(({ id, actual, expected }) => ({
      recordId: id,
      actual: actual[fieldName],
      expected: [expected[fieldName] ?? []].flat(),
    }));
    const labelled = comparisons.filter(({ expected }) => expected.length > 0);
    const failures = comparisons.filter((comparison) => !isAccepted(fieldName, comparison));
    return {
      fieldName,
      expectedCount: labelled.length,
      correctCount: labelled.filter((comparison) => isAccepted(fieldName, comparison)).length,
      wrongCount: failures.filter(({ actual }) => actual !== null).length,
      failures,
    };
  });
}
