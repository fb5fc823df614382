import { describe, expect, it } from 'vitest';
import { createRawPdf, formatStream, type RawPdfParts } from '../../../../test/pdf/create-raw-pdf';
import { findColorPoints, getBounds, type Point, RED } from '../../../../test/pdf/pixels';
import { renderPagePixels } from '../../../../test/pdf/read-pdf';
import { recognizeText } from '../../../../test/pdf/recognize-text';
import { createTestPipeline } from '../../../../test/pdf/test-pipeline';

const { processor, createTemplate } = createTestPipeline();

const RECT = '/Rect [100 300 200 360]';
const RECT_BOUNDS = { left: 0.25, top: 0.4, right: 0.5, bottom: 0.5 };
const WRONG_RECT = '/Rect [700 700 720 720]';
const QUAD_POINTS = '/QuadPoints [100 360 200 360 100 300 200 300]';
const STAMP = `/Subtype /Stamp ${RECT} /AP << /N 7 0 R >>`;
const CHECK_BOX = `/Subtype /Widget /FT /Btn /T (a) ${RECT} /AP << /N << /Yes 7 0 R >> >>`;
const RED_STROKE = '/C [1 0 0] /BS << /W 2 >>';
const FORM = '/AcroForm << /Fields [6 0 R] /DR << /Font << /F1 5 0 R >> >> >>';

/** The annotation is object 6. Object 7 is a red appearance with its own BBox and Matrix. */
function createAnnotatedPdf(annotationEntries: string, parts: RawPdfParts = {}): Buffer {
  return createRawPdf({
    ...parts,
    pageEntries: `/Annots [6 0 R] ${parts.pageEntries ?? ''}`,
    objects: [
      `<< /Type /Annot ${annotationEntries} >>`,
      formatStream('/BBox [5 5 25 15] /Matrix [0 2 -2 0 7 7]', '1 0 0 rg 5 5 20 10 re f'),
    ],
  });
}

describe.each([
  { template: 'an ordinary template', redactions: [] },
  {
    template: 'a redacted template',
    redactions: [{ pageIndex: 0, left: 0, top: 0, width: 0.0001, height: 0.0001 }],
  },
])('annotations in $template', ({ redactions }) => {
  async function findRedPoints(original: Buffer): Promise<Point[]> {
    const { bytes } = await createTemplate(original, redactions);
    return findColorPoints(await renderPagePixels(bytes, 0), RED);
  }

  it.each<[string, string, RawPdfParts?]>([
    ['a stamp', STAMP],
    ['a stamp above unbalanced content', STAMP, { content: '2 0 0 2 0 0 cm q' }],
    ['a ticked check box', `${CHECK_BOX} /V /Yes /AS /Yes`, { catalogEntries: FORM }],
    [
      'a signature',
      `/Subtype /Widget /FT /Sig /T (a) ${RECT} /AP << /N 7 0 R >>`,
      { catalogEntries: FORM },
    ],
  ])('keeps %s', async (_, entries, parts) => {
    expect(getBounds(await findRedPoints(createAnnotatedPdf(entries, parts)))).toEqual(RECT_BOUNDS);
  });

  it.each([
    `/Subtype /Highlight ${RECT} ${QUAD_POINTS}`,
    `/Subtype /Highlight ${WRONG_RECT} ${QUAD_POINTS}`,
    `/Subtype /Ink ${WRONG_RECT} /InkList [[100 300 200 360]]`,
    `/Subtype /Line ${RECT} /L [100 300 200 360]`,
    `/Subtype /PolyLine ${RECT} /Vertices [100 300 200 300 200 360]`,
    `/Subtype /Square ${RECT}`,
  ])('generates the missing appearance of %s', async (entries) => {
    const points = await findRedPoints(createAnnotatedPdf(`${entries} ${RED_STROKE}`));

    expect(getBounds(points)).toEqual(RECT_BOUNDS);
  });

  it.each<[string, string, RawPdfParts?]>([
    ['a text field', '/Subtype /Widget /FT /Tx /T (a) /V (Jane Doe)', { catalogEntries: FORM }],
    ['a text field outside a form', '/Subtype /Widget /FT /Tx /T (a) /V (Jane Doe)'],
    ['free text', '/Subtype /FreeText /Contents (Jane Doe)'],
  ])('generates the missing appearance of %s', async (_, entries, parts) => {
    const original = createAnnotatedPdf(
      `${entries} ${RECT} /DA (/F1 12 Tf 0 g) /BS << /W 0 >>`,
      parts,
    );

    const { bytes } = await createTemplate(original, redactions);

    expect(await recognizeText(await processor.renderPage(bytes, 0))).toContain('Jane Doe');
  });

  it('keeps a NoRotate annotation upright on a rotated page', async () => {
    const original = createAnnotatedPdf(`${STAMP} /F 16`, { pageEntries: '/Rotate 90' });

    expect(getBounds(await findRedPoints(original))).toEqual({
      left: 0.6,
      top: 0.25,
      right: 0.77,
      bottom: 0.4,
    });
  });

  it.each<[string, string, RawPdfParts?]>([
    ['a hidden annotation', `${STAMP} /F 2`],
    ['a print-only annotation', `${STAMP} /F 36`],
    ['an unticked check box', `${CHECK_BOX} /V /Off /AS /Off`, { catalogEntries: FORM }],
  ])('does not paint %s', async (_, entries, parts) => {
    expect(await findRedPoints(createAnnotatedPdf(entries, parts))).toEqual([]);
  });
});
