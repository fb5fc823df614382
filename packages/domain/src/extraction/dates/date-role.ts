import {
  ATTESTATION_WORDS,
  DEADLINE_WORDS,
  EXPIRY_VERBS,
  IMPRINT_WORDS,
  POINT_IN_TIME_WORDS,
  PREPOSITIONS,
  VALIDITY_WORDS,
  type LabelRole,
} from '../keywords/date-labels';
import { findLineAbove, findLineBelow, findLineLeft } from '../layout/neighbours';
import type { LineRange } from '../layout/text-lines';
import { joinAlternatives } from '../text/patterns';
import { getLastSentence, getWords } from '../text/words';
import { isDatelineStart, isTownName } from './datelines';
import {
  findCellRole,
  findColumnRole,
  findLabelRole,
  findPrecedingRole,
  hasDateToRight,
  MAX_CONTEXT_LENGTH,
  trimFiller,
} from './label-roles';

/**
 * Without a label, a date is a `dateline` after the name of a town, `standalone` on its own, and
 * `prose` in a sentence. An `issueInSentence` can be about another document.
 */
export type DateRole = LabelRole | 'issueInSentence' | 'dateline' | 'standalone' | 'prose';

/** The numbered fields of European driving licences and driver qualification cards. */
const NUMBERED_FIELD_ROLES: Record<string, DateRole> = { '4a': 'issue', '4b': 'expiry' };
const CONTEXT_WORD_COUNT_AFTER = 3;

/** Matches the text after a date. */
const CONTINUATION_PATTERN = joinAlternatives([
  // More lower-case words: ` bei uns tätig`
  /^[,)]* [a-zäöü]{2,} .*\b[a-z]{3}/,
  // An open range: ` - heute`
  /^ - (?:[a-z]|Present)/,
]);
/** Matches the text after the date in `ist am 03.05.1988 in Graz geboren`. */
const TRAILING_BIRTH_VERB_PATTERN = /^(?: (?:in|zu|um) [^,]{2,40})? geboren/;
/** Matches the text before the date in `your letter dated 6 January 2022`. */
const CITED_DOCUMENT_PATTERN = / \w+ dated $/;
/** Matches a line up to the end of its previous value or field. */
const PREVIOUS_FIELDS_PATTERN = /^.*(?:[\d|·•]| - )/;

/** Returns the folded text between the previous field of the line and the date. */
function getFieldTextBefore({ line, startIndex }: LineRange): string {
  return line.foldedText.slice(0, startIndex).replace(PREVIOUS_FIELDS_PATTERN, '');
}

function isContinued({ line, endIndex }: LineRange): boolean {
  return CONTINUATION_PATTERN.test(line.text.slice(endIndex));
}

function getSentenceRole(textBefore: string, textAfter: string): DateRole {
  const sentence = getLastSentence(textBefore.slice(-MAX_CONTEXT_LENGTH));
  const context = `${sentence} ${getWords(textAfter).slice(0, CONTEXT_WORD_COUNT_AFTER).join(' ')}`;
  const isPointInTime = POINT_IN_TIME_WORDS.hasMatchAtEnd(sentence.trimEnd());
  const isDeadline = DEADLINE_WORDS.hasMatchAtEnd(trimFiller(sentence));

  if (TRAILING_BIRTH_VERB_PATTERN.test(textAfter)) return 'birth';
  if (isDeadline && VALIDITY_WORDS.hasMatch(context)) return 'expiry';
  if (EXPIRY_VERBS.hasMatch(sentence)) return 'expiry';
  if (!isPointInTime) return 'prose';
  return ATTESTATION_WORDS.hasMatch(context) ? 'issueInSentence' : 'completion';
}

/**
 * Reads the date as part of a sentence that can start on the line above. Returns `defaultRole`
 * where nothing shows such a sentence.
 */
function getWrappedRole(range: LineRange, defaultRole: 'prose' | 'standalone'): DateRole {
  const { line, startIndex, endIndex } = range;
  const lineAbove = findLineAbove(line);
  const textAbove = lineAbove && !hasDateToRight(lineAbove) ? lineAbove.foldedText : '';
  const textBefore = `${textAbove} ${line.foldedText.slice(0, startIndex)}`;
  const textAfter = line.foldedText.slice(endIndex) || ` ${findLineBelow(line)?.foldedText ?? ''}`;
  const role = findPrecedingRole(textBefore) ?? getSentenceRole(textBefore, textAfter);
  const lastWord = textBefore.trimEnd().split(' ').at(-1) ?? '';
  const isInSentence = textAfter === '.' || PREPOSITIONS.hasMatchAtStart(lastWord);
  return role === 'prose' && !isInSentence ? defaultRole : role;
}

/** Finds a label directly before the date in its line. */
function findInlineRole(range: LineRange): DateRole | undefined {
  const { line, startIndex, endIndex } = range;
  const textBefore = line.foldedText.slice(0, startIndex);
  // In `Die Anerkennung gilt bis`, the label is not about this document.
  if (IMPRINT_WORDS.hasMatch(getFieldTextBefore(range))) return 'unrelated';
  if (CITED_DOCUMENT_PATTERN.test(line.text.slice(0, startIndex))) return 'prose';

  const fieldNumber = trimFiller(textBefore).slice(-2);
  const role = NUMBERED_FIELD_ROLES[fieldNumber] ?? findPrecedingRole(textBefore);
  const isInSentence = isContinued(range) || line.text[endIndex] === '.';
  return role === 'issue' && isInSentence ? 'issueInSentence' : role;
}

/** Forms print the place and the date of birth in the manner of a dateline. */
function hasBirthLabel(range: LineRange): boolean {
  const neighbourRole = findCellRole(findLineLeft(range.line)) ?? findColumnRole(range);
  return neighbourRole === 'birth' || findLabelRole(getFieldTextBefore(range)) === 'birth';
}

/** Classifies a date that follows words other than a label. */
function getRoleAfterWords(range: LineRange): DateRole {
  const { line, startIndex, endIndex } = range;
  const textBefore = line.text.slice(0, startIndex);
  if (isDatelineStart(textBefore)) return hasBirthLabel(range) ? 'birth' : 'dateline';
  if (endIndex < line.text.length) return getWrappedRole(range, 'prose');
  // A town without its comma, or a label that `DATE_LABELS` lacks.
  if (isTownName(textBefore.replace(/:? $/, ''))) return findColumnRole(range) ?? 'completion';
  return getWrappedRole(range, textBefore.endsWith(', ') ? 'standalone' : 'prose');
}

/** Classifies a date that starts its line. */
function getRoleAtLineStart(range: LineRange): DateRole {
  const lineLeft = findLineLeft(range.line);
  const rowRole = findCellRole(lineLeft);
  if (rowRole) return rowRole;
  if (isContinued(range)) return getWrappedRole(range, 'prose');
  // An unknown label such as `Staplerschein vom` is about something other than this document.
  const hasOtherLabel = PREPOSITIONS.hasMatchAtEnd(lineLeft?.foldedText ?? '');
  return findColumnRole(range) ?? getWrappedRole(range, hasOtherLabel ? 'prose' : 'standalone');
}

/** Classifies the date at `range` by the text before it, or else by the lines around it. */
export function getDateRole(range: LineRange): DateRole {
  const inlineRole = findInlineRole(range);
  if (inlineRole) return inlineRole;
  const textBefore = trimFiller(range.line.foldedText.slice(0, range.startIndex));
  if (getWords(textBefore).length === 0) return getRoleAtLineStart(range);
  return isContinued(range) ? getWrappedRole(range, 'prose') : getRoleAfterWords(range);
}
