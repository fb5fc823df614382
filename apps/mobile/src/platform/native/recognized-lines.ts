import type { TextLine } from '@react-native-ml-kit/text-recognition';
import type { RecognizedLine } from '@vault/domain';
import type { VisionLine } from '../../../modules/vault-native/src/NativeVaultVisionIOS';

export function convertVisionLines(
  lines: VisionLine[],
  image: { width: number; height: number },
): RecognizedLine[] {
  return lines.map(({ text, x, y, width, height }) => ({
    text,
    frame: {
      left: Math.round(x * image.width),
      top: Math.round((1 - y - height) * image.height),
      width: Math.round(width * image.width),
      height: Math.round(height * image.height),
    },
  }));
}

/** A line without a frame keeps its text, which can be what marks a document as private. */
export function convertMlKitLines(lines: Pick<TextLine, 'text' | 'frame'>[]): RecognizedLine[] {
  return lines.map(({ text, frame }) => ({
    text,
    frame: frame ?? { left: 0, top: 0, width: 0, height: 0 },
  }));
}
