import { deflateSync } from 'node:zlib';
import sharp from 'sharp';
import { assert, describe, expect, it } from 'vitest';
import { createScanPdf, createTextPdf } from '../../../../test/pdf/create-pdf';
import { createRawPdf, formatImage } from '../../../../test/pdf/create-raw-pdf';
import { createScanJpeg, getScanLines } from '../../../../test/pdf/create-scan';
import { extractImages } from '../../../../test/pdf/inspect-pdf';
import { findChangedPoints, findColorPoints, RED } from '../../../../test/pdf/pixels';
import {
  extractBookmarks,
  extractPageTexts,
  renderPagePixels,
} from '../../../../test/pdf/read-pdf';
import { recognizeText } from '../../../../test/pdf/recognize-text';
import { createTestPipeline } from '../../../../test/pdf/test-pipeline';
import type { MergePart, PdfTemplate } from '../../pdf-processor';

const { processor, createTemplate, stampTemplate } = createTestPipeline();

async function createPart(original: Uint8Array, title = 'Document'): Promise<MergePart> {
  return { title, templateBytes: (await createTemplate(original)).bytes };
}

async function mergeParts(parts: MergePart[], maxSizeBytes: number | null): Promise<PdfTemplate> {
  const result = await processor.mergePdfs(parts, maxSizeBytes);
  assert(result.status === 'merged');
  return result.template;
}

async function mergeOriginals(
  originals: Uint8Array[],
  maxSizeBytes: number | null,
): Promise<PdfTemplate> {
  return mergeParts(
    await Promise.all(originals.map((original) => createPart(original))),
    maxSizeBytes,
  );
}

describe('merging', () => {
  it('keeps the pages in order and stamps each through one placeholder', async () => {
    const merged = await mergeOriginals(
      [await createTextPdf(['A1.', 'A2.']), await createTextPdf(['B1.'])],
      null,
    );

    expect(await extractPageTexts(stampTemplate(merged, 'Jo'))).toEqual([
      'A1.Shared with Jo · 2027-01-07',
      'A2.Shared with Jo · 2027-01-07',
      'B1.Shared with Jo · 2027-01-07',
    ]);
  });

  it('adds a bookmark at the first page of each part', async () => {
    const original = await createTextPdf(['First', 'Second']);
    const parts = [
      await createPart(original, 'Prüfung (Teil 1'),
      await createPart(original, 'Диплом'),
    ];

    const { bytes } = await mergeParts(parts, null);

    expect(await extractBookmarks(bytes)).toEqual([
      { title: 'Prüfung (Teil 1', pageIndex: 0 },
      { title: 'Диплом', pageIndex: 2 },
    ]);
  });

  it.each(['/OFF [6 0 R]', '/BaseState /OFF'])(
    'keeps a layer hidden by %s hidden',
    async (entries) => {
      const original = createRawPdf({
        content: '/OC /Layer BDC 1 0 0 rg 0 0 99 99 re f EMC',
        resourceEntries: '/Properties << /Layer 6 0 R >>',
        catalogEntries: `/OCProperties << /OCGs [6 0 R] /D << ${entries} >> >>`,
        objects: ['<< /Type /OCG /Name (Draft) >>'],
      });

      const { bytes } = await mergeOriginals([original, original], null);

      expect(findColorPoints(await renderPagePixels(bytes, 1), RED)).toEqual([]);
    },
  );

  it('merges 250 pages', async () => {
    const part = await createPart(await createTextPdf(Array<string>(25).fill('Page')));

    expect((await mergeParts(Array<MergePart>(10).fill(part), null)).pageSizes).toHaveLength(250);
  });

  it('rejects 252 pages and reports the count', async () => {
    const part = await createPart(await createTextPdf(Array<string>(28).fill('Page')));

    await expect(mergeParts(Array<MergePart>(9).fill(part), null)).rejects.toMatchObject({
      code: 'too_many_pages',
      details: { pageCount: 252 },
    });
  });
});

describe('size limit', () => {
  it(
    'fits 22 pages with 15 scans into 2,000,000 bytes, legibly',
    { timeout: 180_000 },
    async () => {
      const scans = [1, 2, 3, 4, 5].map((seed) =>
        createScanPdf({ pageCount: 3, sizeBytes: 1_500_000, seed }),
      );
      const letters = [2, 2, 1, 1, 1].map((pageCount) =>
        createTextPdf(Array<string>(pageCount).fill('Letter')),
      );

      const { bytes } = await mergeOriginals(await Promise.all([...scans, ...letters]), 2_000_000);

      expect(bytes.length).toBeLessThanOrEqual(2_000_000);
      expect((await extractPageTexts(bytes)).slice(15)).toEqual(Array<string>(7).fill('Letter'));
      const text = await recognizeText(await processor.renderPage(bytes, 0));
      expect(text.trim().split(/\n+/)).toEqual(getScanLines({ seed: 1, pageIndex: 0 }));
    },
  );

  it.each([
    { maxSizeBytes: 2_000_000, expectedUnchanged: [true, true] },
    { maxSizeBytes: 1_400_000, expectedUnchanged: [true, false] },
    { maxSizeBytes: 300_000, expectedUnchanged: [false, false] },
  ])(
    'recompresses only the scans needed for $maxSizeBytes bytes',
    async ({ maxSizeBytes, expectedUnchanged }) => {
      const scans = await Promise.all(
        [300_000, 1_500_000].map((sizeBytes) =>
          createScanPdf({ pageCount: 1, sizeBytes, seed: 1 }),
        ),
      );
      const originalImages = (await Promise.all(scans.map(extractImages))).flat();

      const { bytes } = await mergeOriginals(scans, maxSizeBytes);

      expect(bytes.length).toBeLessThanOrEqual(maxSizeBytes);
      expect(originalImages.map((image) => Buffer.from(bytes).includes(image))).toEqual(
        expectedUnchanged,
      );
    },
  );

  it.each(['', '/Decode [1 0]', '/SMask 7 0 R'])(
    'keeps the look and the text layer of a lossless scan with %j',
    async (entries) => {
      const scan = sharp(await createScanJpeg({ seed: 1, pageIndex: 0 }, 300_000));
      const samples = deflateSync(await scan.resize(800, 1200).greyscale().raw().toBuffer());
      const original = createRawPdf({
        content: 'BT 3 Tr /F1 9 Tf 9 9 Td (Text layer) Tj ET 400 0 0 600 0 0 cm /Scan Do',
        resourceEntries: '/XObject << /Scan 6 0 R >>',
        objects: [
          formatImage(
            800,
            1200,
            `/ColorSpace /DeviceGray /Filter /FlateDecode ${entries}`,
            samples,
          ),
          formatImage(1, 1, '/ColorSpace /DeviceGray', Buffer.of(128)),
        ],
      });

      const { bytes } = await mergeOriginals([original], 200_000);

      expect(await extractPageTexts(bytes)).toEqual(['Text layer']);
      expect(
        findChangedPoints(await renderPagePixels(original, 0), await renderPagePixels(bytes, 0)),
      ).toEqual([]);
    },
  );

  it("reports each part's smallest size when the limit is out of reach", async () => {
    const parts = [
      await createPart(await createTextPdf(['Letter'])),
      await createPart(await createScanPdf({ pageCount: 3, sizeBytes: 900_000, seed: 1 })),
    ];

    const result = await processor.mergePdfs(parts, 100_000);

    assert(result.status === 'tooLarge');
    const [letterSizeBytes, scanSizeBytes] = result.partSizesBytes;
    expect(letterSizeBytes).toBeLessThan(10_000);
    expect(scanSizeBytes).toBeGreaterThan(100_000);
    expect(scanSizeBytes).toBeLessThan(300_000);
  });
});
