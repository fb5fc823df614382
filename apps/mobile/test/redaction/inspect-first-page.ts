import type { FakePlatform } from '../fakes/fake-platform';
import { loadSharp } from '../fakes/lazy-modules';
import { readPageTexts } from '../links/read-page-texts';

const A4_HEIGHT_POINTS = 842;
/** Where `createPdf` prints its text, in points from the top-left corner. */
const TEXT_REGION = { left: 72, top: 76, width: 100, height: 20 };
const MAX_BLACK_LEVEL = 32;

/** Reads the text layer, and whether the pixels in `TEXT_REGION` are black. */
export async function inspectFirstPage({ disk, pdfRenderer }: FakePlatform, pdf: Uint8Array) {
  const [text] = await readPageTexts(pdf);
  const image = await pdfRenderer.renderPage(disk.createFile('copy.pdf', pdf), 0, A4_HEIGHT_POINTS);
  const sharp = loadSharp();
  const pixels = await sharp(disk.readFile(image.path)).extract(TEXT_REGION).raw().toBuffer();
  return { text, isBlackedOut: pixels.every((level) => level <= MAX_BLACK_LEVEL) };
}
