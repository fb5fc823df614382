import fc from 'fast-check';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { createTextPdf } from '../../test/pdf/create-pdf';
import { createRawPdf, type RawPdfParts } from '../../test/pdf/create-raw-pdf';
import { findChangedPoints, getBounds, type Point } from '../../test/pdf/pixels';
import { extractPageTexts, renderPagePixels } from '../../test/pdf/read-pdf';
import { recognizeText } from '../../test/pdf/recognize-text';
import { createTestPipeline } from '../../test/pdf/test-pipeline';
import { createWatermarker } from './watermark';

const { processor, createTemplate, stampTemplate } = createTestPipeline();

async function findWatermarkPoints(parts: RawPdfParts, recipientName: string): Promise<Point[]> {
  const original = createRawPdf(parts);
  const stamped = stampTemplate(await createTemplate(original), recipientName);
  return findChangedPoints(await renderPagePixels(original, 0), await renderPagePixels(stamped, 0));
}

function createLongestName(firstCodePoint: number): string {
  return String.fromCodePoint(...Array.from({ length: 120 }, (_, index) => firstCodePoint + index));
}

describe('watermark text', () => {
  it.each([
    'Jane Doe',
    'Yılmaz',
    'Łukasz',
    'Олена',
    'محمد علي',
    'דוד לוי',
    '山田太郎',
    ') Tj Q \\ <b> %',
  ])('names %s on every page', async (name) => {
    const template = await createTemplate(await createTextPdf(['', '']));

    const expected = `Shared with ${name} · 2027-01-07`;
    expect(await extractPageTexts(stampTemplate(template, name))).toEqual([expected, expected]);
  });

  it.each([' Zoë  Doe ', 'Zoë\r\nDoe', 'Zoe\u0308 Doe', '\u202eZoë Doe'])(
    'normalises %j',
    async (name) => {
      const stamped = stampTemplate(await createTemplate(createRawPdf({})), name);

      expect(await extractPageTexts(stamped)).toEqual(['Shared with Zoë Doe · 2027-01-07']);
    },
  );

  it('draws a transliteration of a name that the font lacks', async () => {
    expect(await findWatermarkPoints({}, '山田')).toEqual(
      await findWatermarkPoints({}, 'ShanTian'),
    );
  });

  it('keeps the whole name extractable when its outlines do not fit', async () => {
    const name = createLongestName(0x2700);

    const stamped = stampTemplate(await createTemplate(createRawPdf({})), name);

    expect(await extractPageTexts(stamped)).toEqual([`Shared with ${name} · 2027-01-07`]);
  });

  it('keeps the earlier watermark of a download that is uploaded again', async () => {
    const download = stampTemplate(await createTemplate(createRawPdf({})), 'First');

    const [text] = await extractPageTexts(stampTemplate(await createTemplate(download), 'Second'));

    expect(text).toMatch(/Shared with First.*Shared with Second/s);
  });
});

describe('createOverlay', () => {
  const { createOverlay } = createWatermarker();

  it.each([
    ['arbitrary code points', fc.string({ unit: 'binary', maxLength: 120, size: 'max' })],
    ['Tifinagh with a joiner', fc.constant('\u2d5c\u200d')],
    ['120 characters of one script', fc.integer({ min: 0, max: 0x3000 }).map(createLongestName)],
  ])('fills the placeholder exactly for %s', (_, names) => {
    const property = fc.property(names, (recipientName) => {
      const overlay = createOverlay(
        { offset: 0, length: 24_576 },
        { recipientName, date: '2027-01-07' },
      );

      expect(overlay.length).toBe(24_576);
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('watermark position', () => {
  it.each<[string, RawPdfParts]>([
    ['a plain page', {}],
    ['Rotate 90', { pageEntries: '/Rotate 90' }],
    ['Rotate 180', { pageEntries: '/Rotate 180' }],
    ['Rotate 270', { pageEntries: '/Rotate 270' }],
    ['an inherited Rotate -90', { inheritedEntries: '/MediaBox [0 0 400 600] /Rotate -90' }],
    ['an offset CropBox', { pageEntries: '/CropBox [150 200 390 560]' }],
    ['a CropBox beyond the MediaBox', { pageEntries: '/CropBox [0 0 900 900]' }],
    ['a MediaBox with swapped corners', { pageEntries: '/MediaBox [200 300 -200 -300]' }],
    ['a UserUnit', { pageEntries: '/UserUnit 2' }],
    ['a transform without q', { content: '0.1 0 0 0.1 0 0 cm' }],
    ['an unmatched q', { content: '0.1 0 0 0.1 0 0 cm q 0 0 1 1 re W n q' }],
    ['an unmatched Q', { content: 'Q Q 0.1 0 0 0.1 0 0 cm' }],
    ['opaque white content', { content: '1 g 0 0 400 600 re f' }],
    ['opaque black content', { content: '0 g 0 0 400 600 re f' }],
  ])('spans the centre of the rising diagonal with %s', async (_, parts) => {
    const points = await findWatermarkPoints(parts, 'Jane Doe');

    const { left, top, right, bottom } = getBounds(points);
    expect([left, top, right, bottom].map((value) => value.toFixed(1))).toEqual([
      '0.1',
      '0.1',
      '0.9',
      '0.9',
    ]);
    expect(points.filter(({ x, y }) => Math.abs(x + y - 1) > 0.08)).toEqual([]);
  });

  it('stays clear of the edges of a narrow page', async () => {
    const points = await findWatermarkPoints({ pageEntries: '/MediaBox [0 0 100 1500]' }, 'Jo');

    expect(getBounds(points).left).toBeGreaterThan(0.05);
    expect(getBounds(points).left).toBeLessThan(0.5);
  });

  it.each([0, 90, 180, 270])(
    'is legible to OCR in the page image with Rotate %i',
    async (degrees) => {
      const original = createRawPdf({ pageEntries: `/MediaBox [0 0 500 500] /Rotate ${degrees}` });
      const stamped = stampTemplate(await createTemplate(original), 'Jane Doe');

      const image = sharp(await processor.renderPage(stamped, 0));

      const levelledImage = await image.rotate(45, { background: 'white' }).resize(900).toBuffer();
      expect(await recognizeText(levelledImage)).toMatch(/Shared with Jane Doe.*2027-01-07/);
    },
  );
});
