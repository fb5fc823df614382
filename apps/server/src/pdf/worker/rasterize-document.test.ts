import { PDF } from '@libpdf/core';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { createTextPdf } from '../../../test/pdf/create-pdf';
import { createRawPdf, type RawPdfParts } from '../../../test/pdf/create-raw-pdf';
import { expandPdf, extractImages } from '../../../test/pdf/inspect-pdf';
import { BLACK, decodeImage, findColorPoints, getBounds, RED } from '../../../test/pdf/pixels';
import { extractPageTexts, renderPagePixels } from '../../../test/pdf/read-pdf';
import { recognizeText } from '../../../test/pdf/recognize-text';
import { createTestPipeline } from '../../../test/pdf/test-pipeline';

const { processor, createTemplate, stampTemplate } = createTestPipeline();

const TOP_HALF = { pageIndex: 0, left: 0, top: 0, width: 1, height: 0.5 };

describe('redaction', () => {
  it.each([
    { pageEntries: '', left: 0.1, top: 0.2, width: 0.2, height: 0.1 },
    { pageEntries: '/Rotate 90', left: 0.7, top: 0.1, width: 0.1, height: 0.2 },
    { pageEntries: '/Rotate 180', left: 0.7, top: 0.7, width: 0.2, height: 0.1 },
    { pageEntries: '/Rotate 270', left: 0.2, top: 0.7, width: 0.1, height: 0.2 },
    { pageEntries: '/CropBox [20 300 220 500]', left: 0.1, top: 0.1, width: 0.4, height: 0.3 },
    {
      pageEntries: '/CropBox [20 300 220 500] /Rotate 90',
      left: 0.6,
      top: 0.1,
      width: 0.3,
      height: 0.4,
    },
  ])('turns exactly the covered area black with $pageEntries', async ({ pageEntries, ...box }) => {
    const original = createRawPdf({ pageEntries, content: '1 0 0 rg 40 420 80 60 re f' });
    const coveredBounds = getBounds(findColorPoints(await renderPagePixels(original, 0), RED));

    const { bytes } = await createTemplate(original, [{ pageIndex: 0, ...box }]);

    const pixels = await renderPagePixels(bytes, 0);
    expect(findColorPoints(pixels, RED)).toEqual([]);
    expect(getBounds(findColorPoints(pixels, BLACK))).toEqual(coveredBounds);
  });

  it.each<[string, RawPdfParts]>([
    ['visible text', { content: 'BT /F1 12 Tf 50 500 Td (03.05.1988) Tj ET' }],
    ['an OCR text layer', { content: 'BT 3 Tr /F1 12 Tf 50 500 Td (03.05.1988) Tj ET' }],
    [
      'a form field',
      {
        catalogEntries: '/AcroForm << /Fields [6 0 R] /DR << /Font << /F1 5 0 R >> >> >>',
        pageEntries: '/Annots [6 0 R]',
        objects: [
          '<< /Subtype /Widget /FT /Tx /T (a) /V (03.05.1988) /DA (/F1 9 Tf) /Rect [9 500 99 520] >>',
        ],
      },
    ],
    [
      'a link',
      {
        pageEntries: '/Annots [<< /Subtype /Link /Rect [50 500 150 520] /A 6 0 R >>]',
        objects: ['<< /S /URI /URI (https://example.com/verify/03.05.1988) >>'],
      },
    ],
  ])('removes a birth date in %s from the file', async (_, parts) => {
    const unredacted = await createTemplate(createRawPdf(parts));
    expect(await expandPdf(unredacted.bytes)).toContain('03.05.1988');

    const { bytes } = await createTemplate(createRawPdf(parts), [TOP_HALF]);

    expect(await expandPdf(bytes)).not.toContain('03.05.1988');
    expect(await extractPageTexts(bytes)).toEqual(['']);
  });

  it("removes a covered image that another page's resources share", async () => {
    const pdf = PDF.create();
    const photo = sharp({ create: { width: 50, height: 50, channels: 3, background: 'red' } });
    const image = pdf.embedJpeg(await photo.jpeg().toBuffer());
    pdf.addPage().drawImage(image, { x: 100, y: 600, width: 50, height: 50 });
    pdf.addPage().registerImage(image);

    const { bytes } = await createTemplate(await pdf.save(), [TOP_HALF]);

    const images = await Promise.all((await extractImages(bytes)).map(decodeImage));
    expect(images.map((pixels) => findColorPoints(pixels, RED).length)).toEqual([0, 0]);
  });

  it('keeps uncovered text legible', async () => {
    const original = createRawPdf({
      content: 'BT /F1 9 Tf 50 500 Td (Born 03.05.1988) Tj 0 -300 Td (Passed with merit) Tj ET',
    });
    const box = { pageIndex: 0, left: 0.1, top: 0.15, width: 0.3, height: 0.03 };

    const { bytes } = await createTemplate(original, [box]);

    const text = await recognizeText(await processor.renderPage(bytes, 0));
    expect(text).toContain('Passed with merit');
    expect(text).not.toContain('1988');
  });

  it('clamps a box that extends past the edge', async () => {
    const box = { pageIndex: 0, left: 0.8, top: 0.9, width: 0.5, height: 0.5 };

    const { bytes } = await createTemplate(createRawPdf({}), [box]);

    const blackPoints = findColorPoints(await renderPagePixels(bytes, 0), BLACK);
    expect(getBounds(blackPoints)).toEqual({ left: 0.8, top: 0.9, right: 1, bottom: 1 });
  });

  it.each([
    ['another page', 1],
    ['a page that does not exist', 7],
  ])('leaves a page clear of a box on %s', async (_, pageIndex) => {
    const { bytes } = await createTemplate(await createTextPdf(['', '']), [
      { ...TOP_HALF, pageIndex },
    ]);

    expect(findColorPoints(await renderPagePixels(bytes, 0), BLACK)).toEqual([]);
  });

  it('leaves the watermark as the only text of every page', async () => {
    const template = await createTemplate(await createTextPdf(['First', 'Second']), [TOP_HALF]);

    expect(await extractPageTexts(stampTemplate(template, 'Jane Doe'))).toEqual([
      'Shared with Jane Doe · 2027-01-07',
      'Shared with Jane Doe · 2027-01-07',
    ]);
  });
});
