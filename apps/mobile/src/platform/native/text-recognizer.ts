import MlKit from '@react-native-ml-kit/text-recognition';
import type { RecognizedLine } from '@vault/domain';
import Vision from '../../../modules/vault-native/src/NativeVaultVisionIOS';
import type { ImageFile } from '../image-encoder';
import type { TextRecognizer } from '../text-recognizer';
import { convertPathToUri } from './file-uri';
import { convertMlKitLines, convertVisionLines } from './recognized-lines';

async function recognizeLines(image: ImageFile): Promise<RecognizedLine[]> {
  if (Vision) return convertVisionLines(await Vision.recognizeText(image.path), image);

  const { blocks } = await MlKit.recognize(convertPathToUri(image.path));
  return convertMlKitLines(blocks.flatMap((block) => block.lines));
}

export const textRecognizer: TextRecognizer = {
  async recognizeText(image) {
    return { width: image.width, height: image.height, lines: await recognizeLines(image) };
  },
};
