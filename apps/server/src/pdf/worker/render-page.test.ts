import sharp from 'sharp';
import { expect, it } from 'vitest';
import { createScanPdf, createTextPdf } from '../../../test/pdf/create-pdf';
import { createRawPdf } from '../../../test/pdf/create-raw-pdf';
import { BLACK, decodeImage, findColorPoints } from '../../../test/pdf/pixels';
import { recognizeText } from '../../../test/pdf/recognize-text';
import { createTestPipeline } from '../../../test/pdf/test-pipeline';

const { processor } = createTestPipeline();

it.each([
  { pageEntries: '', width: 1169, height: 1754 },
  { pageEntries: '/Rotate 90', width: 1754, height: 1169 },
  { pageEntries: '/MediaBox [0 0 14400 14400]', width: 1754, height: 1754 },
])('renders $pageEntries as a JPEG of $width x $height', async ({ pageEntries, width, height }) => {
  const image = await processor.renderPage(createRawPdf({ pageEntries }), 0);

  expect(await sharp(image).metadata()).toMatchObject({ format: 'jpeg', width, height });
});

it('renders the page at pageIndex', async () => {
  const image = await processor.renderPage(await createTextPdf(['First page', 'Second page']), 1);

  expect(await recognizeText(image)).toBe('Second page\n');
});

it('renders a scan of 2 MB within 280,000 bytes', async () => {
  const scan = await createScanPdf({ pageCount: 1, sizeBytes: 2_000_000, seed: 1 });

  expect((await processor.renderPage(scan, 0)).length).toBeLessThanOrEqual(280_000);
});

it('rejects a pageIndex past the last page', async () => {
  await expect(processor.renderPage(createRawPdf({}), 1)).rejects.toMatchObject({
    code: 'invalid_pdf',
  });
});

it.each([
  { character: 'ę', glyphName: 'eogonek', fontName: 'Helvetica' },
  { character: 'Ş', glyphName: 'Scedilla', fontName: 'Times-BoldItalic' },
  { character: 'Ж', glyphName: 'afii10024', fontName: 'Courier' },
  { character: 'Ж', glyphName: 'afii10024', fontName: 'Calibri' },
])('draws $character when $fontName is not embedded', async ({ glyphName, fontName }) => {
  const pdf = createRawPdf({
    content: 'BT /F2 40 Tf 100 300 Td (A) Tj ET',
    pageEntries: '/Resources << /Font << /F2 6 0 R >> >>',
    objects: [
      `<< /Type /Font /Subtype /Type1 /BaseFont /${fontName}
          /Encoding << /Differences [65 /${glyphName}] >> >>`,
    ],
  });

  const pixels = await decodeImage(await processor.renderPage(pdf, 0));

  expect(findColorPoints(pixels, BLACK).length).toBeGreaterThan(1000);
});
