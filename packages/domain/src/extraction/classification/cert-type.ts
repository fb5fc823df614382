import { DEFAULT_CERT_TYPES, type DefaultCertTypeCode } from '../../documents/default-cert-types';
import {
  CERT_TYPE_KEYWORDS,
  DISCLAIMER_WORDS,
  PERMANENT_QUALIFICATIONS,
  COMPOSITE_CERT_TYPES,
} from '../keywords/cert-types';
import { joinFoldedText, isLargeText, type TextLine } from '../layout/text-lines';
import { rankByScore, sumWeights } from '../scoring';

const WEIGHTS = { hasScheme: 3, hasSubject: 1, isInLargeText: 2, hasCompositeScheme: 2 };
const MIN_SCORE = 1;

function scoreCertType(code: DefaultCertTypeCode, foldedText: string, largeText: string): number {
  const { schemes, subjects } = CERT_TYPE_KEYWORDS[code];
  const schemeMatches = schemes.findMatches(foldedText);
  const subjectMatches = subjects.findMatches(foldedText);
  const firstIndex = Math.min(
    schemeMatches[0]?.startIndex ?? foldedText.length,
    subjectMatches[0]?.startIndex ?? foldedText.length,
  );
  // A certificate states its subject before its syllabus.
  const positionScore = 1 - firstIndex / foldedText.length;
  return (
    positionScore +
    sumWeights(WEIGHTS, {
      hasScheme: schemeMatches.length > 0,
      hasSubject: subjectMatches.length > 0,
      isInLargeText: schemes.hasMatch(largeText) || subjects.hasMatch(largeText),
      hasCompositeScheme: COMPOSITE_CERT_TYPES.includes(code) && schemeMatches.length > 0,
    })
  );
}

function cutAtDisclaimer({ foldedText }: TextLine): string {
  return foldedText.slice(0, DISCLAIMER_WORDS.findMatches(foldedText)[0]?.startIndex);
}

export function findCertType(lines: readonly TextLine[]): DefaultCertTypeCode | null {
  const foldedText = lines.map(cutAtDisclaimer).join(' ');
  if (PERMANENT_QUALIFICATIONS.hasMatch(foldedText)) return null;
  const largeText = joinFoldedText(lines.filter(isLargeText));
  const codes = DEFAULT_CERT_TYPES.map(({ code }) => code);
  return (
    rankByScore(codes, (code) => scoreCertType(code, foldedText, largeText), MIN_SCORE)[0] ?? null
  );
}

export function hasCertTypeKeyword(foldedText: string): boolean {
  return Object.values(CERT_TYPE_KEYWORDS).some(
    ({ schemes, subjects }) => schemes.hasMatch(foldedText) || subjects.hasMatch(foldedText),
  );
}
