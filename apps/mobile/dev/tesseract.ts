import type { RecognizedPage } from '@vault/domain';
import type { Bbox, ImageLike, Worker } from 'tesseract.js';

/** The German model also reads English, and adding the English model loses umlauts. */
export const TESSERACT_LANGUAGE = 'deu';

function convertText({ text, bbox: { x0, y0, x1, y1 } }: { text: string; bbox: Bbox }) {
  return { text: text.trim(), frame: { left: x0, top: y0, width: x1 - x0, height: y1 - y0 } };
}

export async function recognizeLines(
  worker: Worker,
  image: ImageLike,
): Promise<RecognizedPage['lines']> {
  const { data } = await worker.recognize(image, {}, { blocks: true });
  return (data.blocks ?? [])
    .flatMap((block) => block.paragraphs)
    .flatMap((paragraph) => paragraph.lines)
    .map((line) => ({ ...convertText(line), words: line.words.map(convertText) }));
}
