import { LEGAL_FORMS } from '../keywords/organisations';
import { isInLetterhead, isLargeText, joinFoldedText, type TextLine } from '../layout/text-lines';
import { foldText } from '../text/fold-text';
import { joinAlternatives } from '../text/patterns';
import { getWords } from '../text/words';

const MIN_LOGO_LENGTH = 3;
const HOST_NAME_PATTERN = joinAlternatives([
  // `www.hubwerk.de`, `info@hubwerk.de`
  /(?<=www ?\. ?|@)[a-z-]{4,}/,
  // `hubwerk.de/verify`
  /(?<![a-z-])[a-z-]{4,}(?=\.[a-z]{2,}\/)/,
]);

/** What a document shows of its issuer's brand, as folded letters without separators. */
interface Brand {
  logos: { text: string; letters: string }[];
  hostName: string | undefined;
}

function getLetters(foldedText: string): string {
  return getWords(LEGAL_FORMS.removeMatches(foldedText)).join('');
}

export function findBrand(lines: readonly TextLine[]): Brand {
  return {
    logos: lines
      .filter((line) => isInLetterhead(line) && (line.index === 0 || isLargeText(line)))
      .map(({ text, foldedText }) => ({ text, letters: getLetters(foldedText) }))
      .filter(({ letters }) => letters.length >= MIN_LOGO_LENGTH),
    hostName: HOST_NAME_PATTERN.exec(joinFoldedText(lines))?.[0].replaceAll('-', ''),
  };
}

/** An issuer's name recurs in its logo and in its web or e-mail address. */
export function getRepetitionFeatures(name: string, { logos, hostName }: Brand) {
  const letters = getLetters(foldText(name));
  return {
    extendsLogo: logos.some(
      (logo) => name.length > logo.text.length && letters.includes(logo.letters),
    ),
    repeatsHostName: hostName !== undefined && letters.startsWith(hostName),
  };
}
