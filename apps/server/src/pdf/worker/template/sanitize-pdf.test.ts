import { deflateSync } from 'node:zlib';
import { PDF } from '@libpdf/core';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import {
  createRawPdf,
  formatImage,
  formatStream,
  type RawPdfParts,
} from '../../../../test/pdf/create-raw-pdf';
import { expandPdf, extractImages } from '../../../../test/pdf/inspect-pdf';
import { extractPageTexts, readPdf } from '../../../../test/pdf/read-pdf';
import { createTestPipeline } from '../../../../test/pdf/test-pipeline';

const { createTemplate } = createTestPipeline();

const SCRIPT_ACTION = '<< /S /JavaScript /JS (PRIVATE) >>';
const FILE_SPECIFICATION = '<< /Type /Filespec /F (a.txt) /EF << /F 6 0 R >> >>';
const PRIVATE_STREAM = formatStream('', 'PRIVATE');

function formatLink(action: string): string {
  return `/Annots [<< /Subtype /Link /Rect [10 10 90 30] /Border [0 0 0] /A ${action} >>]`;
}

it.each<[string, RawPdfParts]>([
  ['the author', { trailerEntries: '/Info 6 0 R', objects: ['<< /Author (PRIVATE) >>'] }],
  ['XMP metadata', { catalogEntries: '/Metadata 6 0 R' }],
  ['an open action', { catalogEntries: `/OpenAction ${SCRIPT_ACTION}` }],
  [
    'a named script',
    { catalogEntries: `/Names << /JavaScript << /Names [(a) ${SCRIPT_ACTION}] >> >>` },
  ],
  ['a page action', { pageEntries: `/AA << /O ${SCRIPT_ACTION} >>` }],
  ['a launch action', { pageEntries: formatLink('<< /S /Launch /F (PRIVATE) >>') }],
  ['a javascript: link', { pageEntries: formatLink('<< /S /URI /URI (javascript:PRIVATE) >>') }],
  ['a file: link', { pageEntries: formatLink('<< /S /URI /URI (file:///PRIVATE) >>') }],
  [
    'an action chained to a link',
    { pageEntries: formatLink(`<< /S /URI /URI (https://example.com) /Next ${SCRIPT_ACTION} >>`) },
  ],
  [
    'an attachment',
    { catalogEntries: `/Names << /EmbeddedFiles << /Names [(a) ${FILE_SPECIFICATION}] >> >>` },
  ],
  [
    'an attachment annotation',
    {
      pageEntries: `/Annots [<< /Subtype /FileAttachment /Rect [0 0 9 9] /FS ${FILE_SPECIFICATION} >>]`,
    },
  ],
  [
    "a comment's author",
    { pageEntries: '/Annots [<< /Subtype /Text /Rect [0 0 9 9] /T (PRIVATE) >>]' },
  ],
  ['a thumbnail', { pageEntries: '/Thumb 6 0 R' }],
  ['an entry of the page tree', { inheritedEntries: '/MediaBox [0 0 400 600] /Custom (PRIVATE)' }],
  ['an unreferenced object', {}],
])('removes %s', async (_, parts) => {
  const { bytes } = await createTemplate(createRawPdf({ objects: [PRIVATE_STREAM], ...parts }));

  expect(await expandPdf(bytes)).not.toContain('PRIVATE');
});

it.each([
  '/Metadata 6 0 R',
  '/PieceInfo << /App << /Private 6 0 R >> >>',
  `/AF [${FILE_SPECIFICATION}]`,
  '/PTEX.FileName (PRIVATE)',
])('removes %s from an XObject', async (entries) => {
  const original = createRawPdf({
    content: '/Logo Do',
    resourceEntries: '/XObject << /Logo 7 0 R >>',
    objects: [PRIVATE_STREAM, formatStream(`/Subtype /Form /BBox [0 0 9 9] ${entries}`, 'q Q')],
  });

  expect(await expandPdf((await createTemplate(original)).bytes)).not.toContain('PRIVATE');
});

it('removes an earlier revision', async () => {
  const pdf = await PDF.load(createRawPdf({ content: 'BT /F1 9 Tf (PRIVATE) Tj ET' }));
  pdf.getPage(0)?.dict.set('Contents', pdf.createStream({}, Buffer.from('q Q')));
  const original = await pdf.save({ incremental: true });
  expect(await expandPdf(original)).toContain('PRIVATE');

  expect(await expandPdf((await createTemplate(original)).bytes)).not.toContain('PRIVATE');
});

it.each([
  { filter: '/DCTDecode', encode: (jpeg: Buffer) => jpeg },
  { filter: '[/FlateDecode /DCTDecode]', encode: (jpeg: Buffer) => deflateSync(jpeg) },
])('removes EXIF from an image with the filter $filter', async ({ filter, encode }) => {
  const photo = sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } }).jpeg();
  const jpegWithExif = await photo
    .clone()
    .withExif({ IFD0: { Artist: 'PRIVATE' } })
    .toBuffer();
  const original = createRawPdf({
    content: '/Photo Do',
    resourceEntries: '/XObject << /Photo 6 0 R >>',
    objects: [formatImage(8, 8, `/ColorSpace /DeviceRGB /Filter ${filter}`, encode(jpegWithExif))],
  });

  const { bytes } = await createTemplate(original);

  expect(await extractImages(bytes)).toEqual([await photo.toBuffer()]);
});

it.each(['https://example.com/verify?id=1', 'http://example.com/', 'mailto:jane@example.com'])(
  'keeps a link to %s',
  async (url) => {
    const { bytes } = await createTemplate(
      createRawPdf({ pageEntries: formatLink(`<< /S /URI /URI (${url}) >>`) }),
    );

    const annotations = await readPdf<unknown>(bytes, async (pdf) =>
      (await pdf.getPage(1)).getAnnotations(),
    );

    expect(annotations).toMatchObject([{ url, rect: [10, 10, 90, 30] }]);
  },
);

it('keeps a resource whose name equals a metadata key', async () => {
  const original = createRawPdf({
    content: '/AF Do',
    resourceEntries: '/XObject << /AF 6 0 R >>',
    objects: [formatStream('/Subtype /Form /BBox [0 0 99 99]', 'BT /F1 9 Tf 9 9 Td (Kept) Tj ET')],
  });

  expect(await extractPageTexts((await createTemplate(original)).bytes)).toEqual(['Kept']);
});
