import type { RecognizedPage } from '@vault/domain';
import type { ImageFile } from './image-encoder';

/** On-device text recognition. Frames are in pixels of `image`, from its top-left corner. */
export interface TextRecognizer {
  recognizeText: (image: ImageFile) => Promise<RecognizedPage>;
}
