import { describe, expect, it } from 'vitest';
import { createPasswordPdf, createScanPdf, createTextPdf } from '../../../test/pdf/create-pdf';
import { createRawPdf, formatStream } from '../../../test/pdf/create-raw-pdf';
import { extractImages } from '../../../test/pdf/inspect-pdf';
import { findChangedPoints, findColorPoints, getBounds, RED } from '../../../test/pdf/pixels';
import { extractPageTexts, renderPagePixels } from '../../../test/pdf/read-pdf';
import { createTestPipeline } from '../../../test/pdf/test-pipeline';

const { processor, createTemplate, stampTemplate } = createTestPipeline();

const RED_BOX = '1 0 0 rg 0 0 200 300 re f';

function replaceInFile(pdf: Buffer, pattern: string | RegExp, replacement: string): Buffer {
  return Buffer.from(pdf.toString('latin1').replace(pattern, replacement), 'latin1');
}

describe('validation', () => {
  it.each([
    ['an empty file', Buffer.alloc(0)],
    ['HTML', Buffer.from('<!doctype html><p>Pay slip</p>')],
    ['a header alone', Buffer.from('%PDF-1.7\n')],
    ['a truncated file', createRawPdf({}).subarray(0, 100)],
    [
      'a file without pages',
      replaceInFile(createRawPdf({}), '[3 0 R] /Count 1', '[     ] /Count 0'),
    ],
  ])('rejects %s', async (_, bytes) => {
    await expect(createTemplate(bytes)).rejects.toMatchObject({ code: 'invalid_pdf' });
  });

  it('accepts 30 pages', async () => {
    const template = await createTemplate(await createTextPdf(Array<string>(30).fill('Page')));

    expect(template.pageSizes).toHaveLength(30);
  });

  it('rejects 31 pages and reports the count', async () => {
    const original = await createTextPdf(Array<string>(31).fill('Page'));

    await expect(createTemplate(original)).rejects.toMatchObject({
      code: 'too_many_pages',
      details: { pageCount: 31 },
    });
  });

  it('rejects a file with a user password', async () => {
    const original = await createPasswordPdf('secret');

    await expect(createTemplate(original)).rejects.toMatchObject({ code: 'pdf_password_required' });
  });

  it('watermarks a file that has only an owner password', async () => {
    const template = await createTemplate(await createPasswordPdf(''));

    const [text] = await extractPageTexts(stampTemplate(template, 'Jane Doe'));

    expect(text).toMatch(/Protected pay slip.*Shared with Jane Doe/s);
  });

  it.each([
    { field: 'a signed field', value: '/V << /Type /Sig /Contents <3082> >>', expected: true },
    { field: 'an empty signature field', value: '', expected: false },
  ])('reports isSigned $expected for $field', async ({ value, expected }) => {
    const original = createRawPdf({
      catalogEntries: '/AcroForm << /Fields [6 0 R] >>',
      pageEntries: '/Annots [6 0 R]',
      objects: [`<< /Subtype /Widget /FT /Sig /T (Signature) /Rect [0 0 0 0] ${value} >>`],
    });

    expect((await processor.preparePdf(original, [])).isSigned).toBe(expected);
  });
});

describe('template', () => {
  it('has only the text of the original', async () => {
    const template = await createTemplate(await createTextPdf(['First page', 'Second page']));

    expect(await extractPageTexts(template.bytes)).toEqual(['First page', 'Second page']);
  });

  it('renders like the original', async () => {
    const original = await createTextPdf(['First page']);

    const { bytes } = await createTemplate(original);

    expect(
      findChangedPoints(await renderPagePixels(original, 0), await renderPagePixels(bytes, 0)),
    ).toEqual([]);
  });

  it('does not re-encode a scan', async () => {
    const original = await createScanPdf({ pageCount: 1, sizeBytes: 100_000, seed: 1 });

    const { bytes } = await createTemplate(original);

    expect(await extractImages(bytes)).toEqual(await extractImages(original));
  });

  it.each([
    { pageEntries: '', expected: { width: 400, height: 600 } },
    { pageEntries: '/Rotate 90', expected: { width: 600, height: 400 } },
    { pageEntries: '/CropBox [50 50 150 250]', expected: { width: 100, height: 200 } },
    { pageEntries: '/UserUnit 2', expected: { width: 800, height: 1200 } },
  ])('reports the displayed size for $pageEntries', async ({ pageEntries, expected }) => {
    expect((await createTemplate(createRawPdf({ pageEntries }))).pageSizes).toEqual([expected]);
  });

  it.each([
    [
      'a wrong xref offset',
      replaceInFile(createRawPdf({ content: RED_BOX }), /startxref\n\d+/, 'startxref\n7'),
    ],
    [
      'bytes before the header',
      Buffer.concat([Buffer.from('\r\n\r\n'), createRawPdf({ content: RED_BOX })]),
    ],
    [
      'a page tree without Type',
      replaceInFile(createRawPdf({ content: RED_BOX }), '/Type /Pages', ' '.repeat(12)),
    ],
    [
      'a resource name that is not UTF-8',
      createRawPdf({
        content: '/Gr#FCn Do',
        resourceEntries: '/XObject << /Gr#FCn 6 0 R >>',
        objects: [formatStream('/Subtype /Form /BBox [0 0 400 600]', RED_BOX)],
      }),
    ],
    [
      'a matrix with a small scale',
      createRawPdf({
        content: '50000 0 0 50000 0 0 cm 0.8 0 0 0.8 0 0 cm /Box Do',
        resourceEntries: '/XObject << /Box 6 0 R >>',
        objects: [
          formatStream(
            '/Subtype /Form /BBox [0 0 400 600] /Matrix [.000025 0 0 .000025 0 0]',
            RED_BOX,
          ),
        ],
      }),
    ],
  ])('keeps the content of a file with %s', async (_, original) => {
    const { bytes } = await createTemplate(original);

    const redPoints = findColorPoints(await renderPagePixels(bytes, 0), RED);
    expect(getBounds(redPoints)).toEqual({ left: 0, top: 0.5, right: 0.5, bottom: 1 });
  });
});
