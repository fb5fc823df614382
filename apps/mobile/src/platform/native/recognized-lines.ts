import type { TextElement, TextLine } from '@react-native-ml-kit/text-recognition';
import type { RecognizedLine } from '@vault/domain';
import type {
  VisionLine,
  VisionText,
} from '../../../modules/vault-native/src/NativeVaultVisionIOS';

interface ImageSize {
  width: number;
  height: number;
}

function convertVisionText({ text, x, y, width, height }: VisionText, image: ImageSize) {
  return {
    text,
    frame: {
      left: Math.round(x * image.width),
      top: Math.round((1 - y - height) * image.height),
      width: Math.round(width * image.width),
      height: Math.round(height * image.height),
    },
  };
}

export function convertVisionLines(lines: VisionLine[], image: ImageSize): RecognizedLine[] {
  return lines.map((line) => {
    const words = line.words.map((word) => convertVisionText(word, image));
    return { ...convertVisionText(line, image), words: words.length > 0 ? words : undefined };
  });
}

/** Returns `undefined` unless there are words and each has a frame. */
function convertMlKitWords(elements: TextElement[]) {
  const words = elements.flatMap(({ text, frame }) => (frame ? [{ text, frame }] : []));
  return words.length > 0 && words.length === elements.length ? words : undefined;
}

/** A line without a frame keeps its text, which can be what marks a document as private. */
export function convertMlKitLines(
  lines: Pick<TextLine, 'text' | 'frame' | 'elements'>[],
): RecognizedLine[] {
  return lines.map(({ text, frame, elements }) => ({
    text,
    frame: frame ?? { left: 0, top: 0, width: 0, height: 0 },
    words: convertMlKitWords(elements),
  }));
}
