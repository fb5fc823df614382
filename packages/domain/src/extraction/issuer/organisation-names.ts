import {
  BUSINESS_WORDS,
  EMPLOYER_LABELS,
  INSTITUTION_WORDS,
  ISSUER_LABELS,
  LEADING_WORDS,
  LEGAL_FORMS,
  NAME_CONNECTORS,
  PHRASE_START_WORDS,
} from '../keywords/organisations';
import { foldText } from '../text/fold-text';
import { cleanFieldText, isCapitalised } from '../text/words';
import { cutAfterLegalForm, isKeyword, isMarkerWord } from './name-markers';

export interface OrganisationName {
  name: string;
  /** The folded text of the line up to the name. */
  textBefore: string;
  /** The folded text of the line after the name. */
  textAfter: string;
  isInSentence: boolean;
}

const MAX_NAME_WORD_COUNT = 10;
const MAX_NAME_LENGTH = 100;
/** A line with this many lower-case words is part of a sentence. */
const MIN_PROSE_WORD_COUNT = 3;

const SEGMENT_SEPARATORS = [
  // OCR reads a centred dot as any of these.
  / [-+/»«=~.] | ?[|·•*] ?/,
  /[:;] | \(|,(?! (?:Inc|LLC|Ltd)) /,
  // A full stop, unless it ends an abbreviation.
  /(?<=[a-z]{5}|[A-Z]{3})\. /,
  // The end of a label that has no colon: `issued by`, `ausgestellt von`.
  /(?<= by| durch|t von| behalf of|\b4c\.?) /,
  // The start of another column that OCR joined to the line.
  / (?=(?:Seite|Page|Blatt) \d|Tel\b|(?:Nr|Az)\.|Dat(?:um|e):)/,
];
const SEGMENT_SEPARATOR = new RegExp(SEGMENT_SEPARATORS.map(({ source }) => source).join('|'));

function isNameWord(word: string): boolean {
  return (
    isCapitalised(word) ||
    !/^[a-zäöü]{2,}[.,]?$/.test(word) ||
    isKeyword(word, NAME_CONNECTORS) ||
    word === 'plc'
  );
}

function trimName(words: string[]): string {
  const isEdgeWord = (word: string) => word === 'The' || !isKeyword(word, NAME_CONNECTORS);
  const isLabel = (word: string) =>
    [LEADING_WORDS, EMPLOYER_LABELS, ISSUER_LABELS].some((labels) => isKeyword(word, labels));
  const startIndex = words.findIndex((word) => isEdgeWord(word) && !isLabel(word));
  const endIndex = words.map(isEdgeWord).lastIndexOf(true) + 1;
  return startIndex === -1 ? '' : cutAfterLegalForm(words.slice(startIndex, endIndex).join(' '));
}

/** Returns the capitalised words around the first word that marks an organisation. */
function findNameInSentence(words: string[]): string {
  const anchorIndex = words.findIndex(isMarkerWord);
  if (anchorIndex === -1) return '';
  const extendsName = (word: string, index: number) =>
    (isCapitalised(word) && !isKeyword(word, EMPLOYER_LABELS)) ||
    word === '&' ||
    (word === 'und' && words[index - 1]?.endsWith('-') === true);
  const startIndex = words.slice(0, anchorIndex).map(extendsName).lastIndexOf(false) + 1;
  const endIndex = words.findIndex(
    (word, index) => index > anchorIndex && (!isNameWord(word) || /^\d/.test(word)),
  );
  return trimName(words.slice(startIndex, endIndex === -1 ? undefined : endIndex));
}

/** Logos often spell a name in lower case. */
function isLowerCaseName(words: string[]): boolean {
  const foldedText = foldText(words.join(' '));
  const hasMarker = [INSTITUTION_WORDS, BUSINESS_WORDS, LEGAL_FORMS].some((keywords) =>
    keywords.hasMatchAtEnd(foldedText),
  );
  return words.length <= 3 && hasMarker && words.slice(0, -1).every((word) => word.length > 3);
}

function isNameOnly(words: string[]): boolean {
  const [firstWord = ''] = words;
  const startsPhrase = isKeyword(
    firstWord,
    isCapitalised(firstWord) ? PHRASE_START_WORDS : NAME_CONNECTORS,
  );
  if (words.length > MAX_NAME_WORD_COUNT || startsPhrase) return false;
  return words.every(isNameWord) || isLowerCaseName(words);
}

/** Splits `text` at punctuation and returns each part that can be the name of an organisation. */
export function findOrganisationNames(text: string): OrganisationName[] {
  const isProse = (text.match(/ [a-zäöü]{2,}(?= )/g)?.length ?? 0) >= MIN_PROSE_WORD_COUNT;
  return text.split(SEGMENT_SEPARATOR).flatMap((segment, segmentIndex) => {
    const words = cleanFieldText(segment).split(' ');
    const isWholeSegment = isNameOnly(words);
    const name = isWholeSegment ? trimName(words) : findNameInSentence(words);
    const hasOwnWord = /[a-z]{3}/.test(LEGAL_FORMS.removeMatches(foldText(name)));
    if (!hasOwnWord || name.length > MAX_NAME_LENGTH || text.includes(`${name}:`)) return [];
    const nameIndex = text.indexOf(text.includes(name) ? name : segment, text.indexOf(segment));
    return {
      name,
      textBefore: foldText(text.slice(0, nameIndex)),
      textAfter: foldText(text.slice(nameIndex + name.length)),
      isInSentence: !isWholeSegment || (isProse && segmentIndex > 0),
    };
  });
}
