import type { DraftPage } from './scan-draft';

/** An RGB JPEG file. */
export interface JpegPage extends Omit<DraftPage, 'id'> {
  path: string;
  sizeBytes: number;
}

/** ASCII text, or a JPEG whose bytes belong at this position of the file. */
type PdfSegment = string | JpegPage;
type PdfObject = PdfSegment[];

/** The longer side of every page, which is that of A4. */
const PAGE_LENGTH_POINTS = 842;
// Object 1 is the catalog and object 2 the page tree. Each page then has its dictionary, its
// content stream and its image.
const FIRST_PAGE_OBJECT_NUMBER = 3;
const OBJECT_COUNT_PER_PAGE = 3;

function getPageObjectNumber(pageIndex: number): number {
  return FIRST_PAGE_OBJECT_NUMBER + pageIndex * OBJECT_COUNT_PER_PAGE;
}

function buildPageObjects(page: JpegPage, pageIndex: number): PdfObject[] {
  const objectNumber = getPageObjectNumber(pageIndex);
  const scale = PAGE_LENGTH_POINTS / Math.max(page.width, page.height);
  const width = (page.width * scale).toFixed(2);
  const height = (page.height * scale).toFixed(2);
  const content = `q ${width} 0 0 ${height} 0 0 cm /Scan Do Q`;
  return [
    [
      `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 ${width} ${height}]`,
      ` /Rotate ${page.rotationDegrees} /Contents ${objectNumber + 1} 0 R`,
      ` /Resources << /XObject << /Scan ${objectNumber + 2} 0 R >> >> >>`,
    ],
    [`<< /Length ${content.length} >>\nstream\n${content}\nendstream`],
    [
      `<< /Type /XObject /Subtype /Image /Width ${page.width} /Height ${page.height}`,
      ' /ColorSpace /DeviceRGB /BitsPerComponent 8 /Filter /DCTDecode',
      ` /Length ${page.sizeBytes} >>\nstream\n`,
      page,
      '\nendstream',
    ],
  ];
}

function buildTrailer(objectOffsets: number[], xrefOffset: number): string {
  const entryCount = objectOffsets.length + 1;
  return [
    'xref',
    `0 ${entryCount}`,
    '0000000000 65535 f ',
    ...objectOffsets.map((offset) => `${String(offset).padStart(10, '0')} 00000 n `),
    'trailer',
    `<< /Size ${entryCount} /Root 1 0 R >>`,
    'startxref',
    xrefOffset,
    '%%EOF\n',
  ].join('\n');
}

/** Returns the parts whose concatenation is a PDF with one page per JPEG. */
export function buildPdfSegments(pages: JpegPage[]): PdfSegment[] {
  const pageReferences = pages.map((_page, pageIndex) => `${getPageObjectNumber(pageIndex)} 0 R`);
  const objects: PdfObject[] = [
    ['<< /Type /Catalog /Pages 2 0 R >>'],
    [`<< /Type /Pages /Count ${pages.length} /Kids [${pageReferences.join(' ')}] >>`],
    ...pages.flatMap(buildPageObjects),
  ];
  const segments: PdfSegment[] = [];
  const objectOffsets: number[] = [];
  let sizeBytes = 0;

  function appendSegment(segment: PdfSegment): void {
    segments.push(segment);
    sizeBytes += typeof segment === 'string' ? segment.length : segment.sizeBytes;
  }

  appendSegment('%PDF-1.4\n');
  for (const [objectIndex, object] of objects.entries()) {
    objectOffsets.push(sizeBytes);
    [`${objectIndex + 1} 0 obj\n`, ...object, '\nendobj\n'].forEach(appendSegment);
  }
  return [...segments, buildTrailer(objectOffsets, sizeBytes)];
}
