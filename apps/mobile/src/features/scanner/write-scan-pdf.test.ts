import { randomBytes } from 'node:crypto';
import type { FakePlatform } from '../../../test/fakes/fake-platform';
import { loadSharp } from '../../../test/fakes/lazy-modules';
import { createJpeg } from '../../../test/fixtures/files';
import { openMigratedDatabase } from '../../../test/migrated-database';
import { createHeadlessPhone } from '../../../test/sync/headless-app';
import type { SqlConnection } from '../../platform/sql';
import { readScanDraft, type DraftPage } from './scan-draft';
import { storeCapturedPage } from './store-captured-page';
import { writeScanPdf } from './write-scan-pdf';

const sharp = loadSharp();
let platform: FakePlatform;
let connection: SqlConnection;

beforeEach(async () => {
  platform = await createHeadlessPhone();
  connection = await openMigratedDatabase(platform, 'user');
});

async function capturePages(...images: Uint8Array[]): Promise<DraftPage[]> {
  for (const image of images) {
    await storeCapturedPage(
      { connection, platform },
      {},
      platform.disk.createFile('photo.jpg', image),
    );
  }
  return (await readScanDraft(connection)).pages;
}

async function writePdf(pages: DraftPage[]) {
  const path = `${platform.disk.createDirectory()}/scan.pdf`;
  await writeScanPdf(connection, platform.fileSystem, pages, path);
  return { path, text: Buffer.from(platform.disk.readFile(path)).toString('latin1') };
}

function createNoiseJpeg(width: number, height: number): Promise<Buffer> {
  const raw = { width, height, channels: 3 } as const;
  return sharp(randomBytes(width * height * 3), { raw })
    .jpeg({ quality: 100 })
    .toBuffer();
}

// Noise is the worst case for JPEG. A PDF of 30 pages is smaller than 30 PDFs of one page.
it.each([
  [3000, 4000],
  [1169, 1169],
])('fits a page of %i × %i pixels of noise into a 30th of 25 MB', async (width, height) => {
  const { text } = await writePdf(await capturePages(await createNoiseJpeg(width, height)));

  expect(text.length * 30).toBeLessThanOrEqual(26_214_400);
});

it('fills each page with its image', async () => {
  const pages = await capturePages(
    await createJpeg({ color: 'red' }),
    await createJpeg({ color: 'blue' }),
  );
  const { path } = await writePdf(pages);

  const secondPage = await platform.pdfRenderer.renderPage(path, 1, 100);

  const { channels } = await sharp(platform.disk.readFile(secondPage.path)).stats();
  expect(channels.map(({ mean }) => (mean / 255).toFixed(1))).toEqual(['0.0', '0.0', '1.0']);
});

it('gives the offset of every object in the cross-reference table', async () => {
  const { text } = await writePdf(await capturePages(await createJpeg(), await createJpeg()));

  const table = text.slice(Number(/startxref\n(\d+)/.exec(text)?.[1]));
  const offsets = table.match(/^\d{10}(?= 00000 n $)/gm) ?? [];

  expect(table).toMatch(/^xref\n0 9\n/);
  expect(offsets.map((offset) => /^(\d) 0 obj/.exec(text.slice(Number(offset)))?.[1]).join()).toBe(
    '1,2,3,4,5,6,7,8',
  );
});

it("leaves a photo's EXIF data out of the PDF", async () => {
  const photo = await sharp(await createJpeg())
    .withExif({ IFD0: { Make: 'PhoneMaker' } })
    .toBuffer();
  expect(photo.includes('PhoneMaker')).toBe(true);

  const { text } = await writePdf(await capturePages(photo));

  expect(text).not.toMatch(/Exif|PhoneMaker/);
});

it('leaves no plaintext but the PDF', async () => {
  const { path } = await writePdf(await capturePages(await createNoiseJpeg(2000, 2000)));

  expect(platform.disk.listFiles()).toEqual([path]);
});
