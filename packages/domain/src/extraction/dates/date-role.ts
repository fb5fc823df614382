import {
  DATE_LABELS,
  DEADLINE_WORDS,
  FILLER_WORDS,
  VALIDITY_WORDS,
  type LabelRole,
} from '../keywords/date-labels';
import { getVerticalGap } from '../layout/frames';
import { findLineAbove, findLineBelow, findLineLeft, findLineRight } from '../layout/neighbours';
import type { LineRange, TextLine } from '../layout/text-lines';
import { rankByScore } from '../text/statistics';
import { getWords } from '../text/words';

/**
 * Without a label, a date is a `dateline` after the name of a town, `standalone` on its own, and
 * `prose` in a sentence. An `issueInSentence` can be about another document.
 */
export type DateRole = LabelRole | 'issueInSentence' | 'dateline' | 'standalone' | 'prose';

const MAX_LABEL_WORD_COUNT = 6;
const MAX_CONTEXT_LENGTH = 80;

/** The numbered fields of European driving licences. */
const NUMBERED_FIELD_ROLES: Record<string, DateRole> = { '4a': 'issue', '4b': 'expiry' };

const TOWN =
  '[A-ZÄÖÜ][A-Za-zÀ-ž./()-]+(?: (?:[A-ZÄÖÜ(][A-Za-zÀ-ž./()-]*|am|an|der|im|ob|bei|upon|on|[a-z]\\.)){0,4}';
const DATELINE_PATTERN = new RegExp(
  `(?:^[^A-Za-z]*|^\\S{1,2} |[.:|·•-] |[Dd]at(?:e|um) )${TOWN}(?:, [A-Z][A-Za-z]+)?(?: ?[,;] ?(?:am|d\\.|the|on)?| den|\\. ?(?:den|am)?) ?$|[a-z], den $`,
);
const TRAILING_TOWN_PATTERN =
  / (?:in|at|zu) [a-zß ./()-]{2,35}(?:, [a-z ]{2,20},)?,? ?(?:am|on|den)?$/;

function trimPunctuation(foldedText: string): string {
  return foldedText.replace(/[^a-zß\d]+$/, '');
}

/** Removes what can stand between a label and its date from the end of `foldedText`. */
export function trimFiller(foldedText: string): string {
  const text = trimPunctuation(foldedText);
  const filler = FILLER_WORDS.findMatches(text).at(-1);
  return filler?.endIndex === text.length ? trimFiller(text.slice(0, filler.startIndex)) : text;
}

/** Reads `foldedText` as a field label, which can be repeated in other languages after a slash. */
function findLabelRole(foldedText: string): LabelRole | undefined {
  const isShort = foldedText
    .split('/')
    .every((part) => getWords(part).length <= MAX_LABEL_WORD_COUNT);
  return isShort ? DATE_LABELS.find(({ labels }) => labels.hasMatch(foldedText))?.role : undefined;
}

/** Finds a label at the end of `textBefore`, as in `geboren am` or `born in Leeds on`. */
function findPrecedingRole(textBefore: string): LabelRole | undefined {
  const text = textBefore.slice(-MAX_CONTEXT_LENGTH).trimEnd();
  if (/(?:^|[ (,])\*$/.test(text)) return 'birth';
  const fieldRole = findLabelRole(/[^:\d|·•]+:$/.exec(text)?.[0] ?? '');
  if (fieldRole) return fieldRole;
  const endings = [text, text.replace(TRAILING_TOWN_PATTERN, '')].map(trimFiller);
  return DATE_LABELS.find(({ labels }) => endings.some((ending) => labels.hasMatchAtEnd(ending)))
    ?.role;
}

/** A line that has a value of its own is not the label of another line. */
function findCellRole(line: TextLine | undefined): LabelRole | undefined {
  return line && !/\d{4}|\d[./]\d|: \w{3}|[a-z]{4} \S{6,}\.$/.test(line.text)
    ? findLabelRole(line.foldedText)
    : undefined;
}

/** Forms print a label above its value, or as a caption below it. The nearer line applies. */
function findColumnRole(line: TextLine): LabelRole | undefined {
  const labelLines = [findLineAbove(line), findLineBelow(line)]
    .filter((other) => other !== undefined)
    .filter((other) => findCellRole(other) && !/^\d/.test(findLineRight(other)?.text ?? ''));
  return findCellRole(
    rankByScore(labelLines, ({ frame }) => -getVerticalGap(frame, line.frame), -Infinity)[0],
  );
}

function getSentenceRole(textBefore: string, textAfter: string): DateRole {
  const sentence = textBefore.slice(-MAX_CONTEXT_LENGTH).replace(/^.*[a-z]{4}\. /, '');
  const isPointInTime = /\b(?:am|on|on the|this|im|in) $/.test(sentence);
  if (isPointInTime && /^(?: (?:in|zu) [^,\d]{2,30})? geboren/.test(textAfter)) return 'birth';
  const isDeadline = DEADLINE_WORDS.hasMatchAtEnd(trimFiller(sentence));
  const context = `${sentence} ${getWords(textAfter).slice(0, 3).join(' ')}`;
  if (isDeadline && VALIDITY_WORDS.hasMatch(context)) return 'expiry';
  if (/\b(?:lauft|verliert|erlischt|verfallt)\b/.test(sentence)) return 'expiry';
  if (/\b(?:given|witness|dated|sealed|issued)\b.*\b(?:the|this|on) $/.test(sentence))
    return 'dateField';
  return isPointInTime ? 'completion' : 'prose';
}

/** Classifies the date at `range` by the text before it, or else by the lines around it. */
export function getDateRole({ line, startIndex, endIndex }: LineRange): DateRole {
  const textBefore = line.foldedText.slice(0, startIndex);
  const textAfter = line.foldedText.slice(endIndex);
  const inlineRole =
    NUMBERED_FIELD_ROLES[trimPunctuation(textBefore).slice(-2)] ?? findPrecedingRole(textBefore);
  if (inlineRole === 'issue' && /^\.|^,? [a-z]+ [a-z]+ [a-z]/.test(textAfter))
    return 'issueInSentence';
  if (inlineRole) return inlineRole;

  const isFirstInLine = getWords(trimFiller(textBefore)).length === 0;
  const continuesAsSentence = /^[,)]* [a-zäöü]{2,} .*\b[a-z]{3}|^ - [a-z]|^ - Present/.test(
    line.text.slice(endIndex),
  );
  if (
    !isFirstInLine &&
    !continuesAsSentence &&
    DATELINE_PATTERN.test(line.text.slice(0, startIndex))
  ) {
    const labelRole = findCellRole(findLineLeft(line)) ?? findColumnRole(line);
    return labelRole === 'birth' || findLabelRole(textBefore) === 'birth' ? 'birth' : 'dateline';
  }

  const rowRole = isFirstInLine ? findCellRole(findLineLeft(line)) : undefined;
  if (rowRole) return rowRole;
  const columnRole = isFirstInLine && !continuesAsSentence ? findColumnRole(line) : undefined;
  if (columnRole) return columnRole;

  const wrappedText = `${findLineAbove(line)?.foldedText ?? ''} ${textBefore}`;
  const role = findPrecedingRole(wrappedText) ?? getSentenceRole(wrappedText, textAfter);
  const endsSentence =
    textAfter === '.' || /\b(?:vom|bis|zum|seit|dem|ab|from|to|until|since|of) $/.test(wrappedText);
  return role === 'prose' && isFirstInLine && !continuesAsSentence && !endsSentence
    ? 'standalone'
    : role;
}
