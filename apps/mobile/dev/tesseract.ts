import type { RecognizedPage } from '@vault/domain';
import type { ImageLike, Worker } from 'tesseract.js';

export const TESSERACT_LANGUAGES = ['deu', 'eng'];

/** The module specifier of a language's model. Without a `langPath`, tesseract.js uses a CDN. */
export function getLanguageDataSpecifier(language: string): string {
  return `@tesseract.js-data/${language}/4.0.0_best_int/${language}.traineddata.gz`;
}

export async function recognizeLines(
  worker: Worker,
  image: ImageLike,
): Promise<RecognizedPage['lines']> {
  const { data } = await worker.recognize(image, {}, { blocks: true });
  return (data.blocks ?? [])
    .flatMap((block) => block.paragraphs)
    .flatMap((paragraph) => paragraph.lines)
    .map(({ text, bbox: { x0, y0, x1, y1 } }) => ({
      text: text.trim(),
      frame: { left: x0, top: y0, width: x1 - x0, height: y1 - y0 },
    }));
}
