import {
  ATTESTATION_WORDS,
  DEADLINE_WORDS,
  EXPIRY_VERBS,
  IMPRINT_WORDS,
  PREPOSITIONS,
  VALIDITY_WORDS,
  type LabelRole,
} from '../keywords/date-labels';
import { findLineAbove, findLineBelow, findLineLeft } from '../layout/neighbours';
import { isInLetterhead, type LineRange } from '../layout/text-lines';
import { getWords } from '../text/words';
import {
  findCellRole,
  findColumnRole,
  findLabelRole,
  findPrecedingRole,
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

const DATELINE_START = '(?:^[^A-Za-z]{0,6}|^\\S{1,2} |[.:|·•-] |[Dd]at(?:e|um) )';
const TOWN =
  '[A-ZÄÖÜ][A-Za-zÀ-ž./()-]+(?: (?:[A-ZÄÖÜ(][A-Za-zÀ-ž./()-]*|am|an|der|im|ob|bei|upon|on|[a-z]\\.(?:[a-z]\\.)?)){0,4}';
const REGION = '(?:, [A-Z][A-Za-z]+)?';
const DATELINE_SEPARATOR = '(?: ?[,;./] ?(?:den|am|d\\.|the|on)?| den)';
/** Matches the text before the date in `Frankfurt am Main, den 04.07.2022`. */
const DATELINE_PATTERN = new RegExp(
  `${DATELINE_START}${TOWN}${REGION}${DATELINE_SEPARATOR} ?$|(?<!tag|woch), den $`,
);
/** Matches a town without a comma, or a label that is not in `DATE_LABELS`. */
const BARE_NAME_PATTERN = new RegExp(`^${TOWN}:? $`);
/** Matches the text after a date that goes on as a sentence, or as an open range (`- heute`). */
const CONTINUATION_PATTERN = /^[,)]* [a-zäöü]{2,} .*\b[a-z]{3}|^ - (?:[a-z]|Present)/;

function getSentenceRole(textBefore: string, textAfter: string): DateRole {
  const sentence = textBefore.slice(-MAX_CONTEXT_LENGTH).replace(/^.*[a-z]{4}\. /, '');
  const isPointInTime = /\b(?:am|on|the|this|im|in|den) $/.test(sentence);
  if (isPointInTime && /^(?: (?:in|zu|um) [^,]{2,40})? geboren/.test(textAfter)) return 'birth';
  const isDeadline = DEADLINE_WORDS.hasMatchAtEnd(trimFiller(sentence));
  const context = `${sentence} ${getWords(textAfter).slice(0, 3).join(' ')}`;
  if ((isDeadline && VALIDITY_WORDS.hasMatch(context)) || EXPIRY_VERBS.hasMatch(sentence)) {
    return 'expiry';
  }
  if (!isPointInTime) return 'prose';
  return ATTESTATION_WORDS.hasMatch(context) ? 'issueInSentence' : 'completion';
}

function getDatelineRole(range: LineRange): DateRole {
  // Forms print the place and the date of birth in the manner of a dateline.
  const roles = [
    findLabelRole(range.line.foldedText.slice(0, range.startIndex).replace(/^.*\d/, '')),
    findCellRole(findLineLeft(range.line)) ?? findColumnRole(range),
  ];
  return roles.includes('birth') ? 'birth' : 'dateline';
}

/** Reads the date as part of a sentence that can start on the line above. */
function getWrappedRole({ line, startIndex, endIndex }: LineRange, isAlone: boolean): DateRole {
  const textBefore = `${findLineAbove(line)?.foldedText ?? ''} ${line.foldedText.slice(0, startIndex)}`;
  const textAfter = line.foldedText.slice(endIndex);
  const role =
    findPrecedingRole(textBefore) ??
    getSentenceRole(textBefore, textAfter || ` ${findLineBelow(line)?.foldedText ?? ''}`);
  const lastWord = textBefore.trimEnd().split(' ').at(-1) ?? '';
  const endsSentence = textAfter === '.' || PREPOSITIONS.hasMatchAtStart(lastWord);
  return role === 'prose' && isAlone && !endsSentence ? 'standalone' : role;
}

/** Classifies a date that follows words other than a label, and that no sentence continues. */
function getRoleAfterWords(range: LineRange): DateRole {
  const { line, startIndex, endIndex } = range;
  const textBefore = line.text.slice(0, startIndex);
  if (IMPRINT_WORDS.hasMatch(line.foldedText)) return 'unrelated';
  if (DATELINE_PATTERN.test(textBefore)) return getDatelineRole(range);
  const endsLine = endIndex === line.text.length;
  if (endsLine && BARE_NAME_PATTERN.test(textBefore)) return findColumnRole(range) ?? 'completion';
  if (endsLine && textBefore === 'vom ' && isInLetterhead(line)) return 'standalone';
  return getWrappedRole(range, endsLine && textBefore.endsWith(', '));
}

/** Classifies the date at `range` by the text before it, or else by the lines around it. */
export function getDateRole(range: LineRange): DateRole {
  const { line, startIndex, endIndex } = range;
  const textBefore = line.foldedText.slice(0, startIndex);
  const printedTextBefore = line.text.slice(0, startIndex);
  const textAfter = line.text.slice(endIndex);
  const isContinued = CONTINUATION_PATTERN.test(textAfter);

  // In `Die Anerkennung gilt bis`, the label is not about this document.
  if (IMPRINT_WORDS.hasMatch(textBefore.replace(/^.*[\d|·•-]/, ''))) return 'unrelated';
  const inlineRole =
    NUMBERED_FIELD_ROLES[trimFiller(textBefore).slice(-2)] ?? findPrecedingRole(textBefore);
  if (inlineRole === 'issue' && (isContinued || textAfter.startsWith('.'))) {
    return 'issueInSentence';
  }
  if (inlineRole === 'dateField' && / \w+ dated $/.test(printedTextBefore)) return 'prose';
  if (inlineRole) return inlineRole;

  if (getWords(trimFiller(textBefore)).length > 0) {
    return isContinued ? getWrappedRole(range, false) : getRoleAfterWords(range);
  }
  const columnRole = isContinued ? undefined : findColumnRole(range);
  const lineLeft = findLineLeft(line);
  // An unknown label such as `Staplerschein vom` is about something other than this document.
  const isAlone = !isContinued && !PREPOSITIONS.hasMatchAtEnd(lineLeft?.foldedText ?? '');
  return findCellRole(lineLeft) ?? columnRole ?? getWrappedRole(range, isAlone);
}
