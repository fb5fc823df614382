/** PDF syntax for the parts of a one-page file. Empty by default. */
export interface RawPdfParts {
  content?: string;
  pageEntries?: string;
  /** Entries of the Pages node, which the page inherits. Default: a MediaBox of 400 x 600. */
  inheritedEntries?: string;
  resourceEntries?: string;
  catalogEntries?: string;
  trailerEntries?: string;
  /** Numbered from 6. The page is object 3, and Helvetica, named /F1, is object 5. */
  objects?: string[];
}

/** Writes a PDF without a library, so that a test controls every entry. */
export function createRawPdf({
  content = '',
  pageEntries = '',
  inheritedEntries = '/MediaBox [0 0 400 600]',
  resourceEntries = '',
  catalogEntries = '',
  trailerEntries = '',
  objects = [],
}: RawPdfParts): Buffer {
  const bodies = [
    `<< /Type /Catalog /Pages 2 0 R ${catalogEntries} >>`,
    `<< /Type /Pages /Kids [3 0 R] /Count 1 ${inheritedEntries}
        /Resources << /Font << /F1 5 0 R >> ${resourceEntries} >> >>`,
    `<< /Type /Page /Parent 2 0 R /Contents 4 0 R ${pageEntries} >>`,
    formatStream('', content),
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica /Encoding /WinAnsiEncoding >>',
    ...objects,
  ];
  let file = '%PDF-1.7\n';
  let xrefTable = `xref\n0 ${bodies.length + 1}\n0000000000 65535 f \n`;
  for (const [index, body] of bodies.entries()) {
    xrefTable += `${String(file.length).padStart(10, '0')} 00000 n \n`;
    file += `${index + 1} 0 obj\n${body}\nendobj\n`;
  }
  const trailer = `trailer\n<< /Size ${bodies.length + 1} /Root 1 0 R ${trailerEntries} >>`;
  return Buffer.from(`${file}${xrefTable}${trailer}\nstartxref\n${file.length}\n%%EOF\n`, 'latin1');
}

export function formatStream(entries: string, data: string | Buffer): string {
  return `<< ${entries} /Length ${data.length} >>\nstream\n${data.toString('latin1')}\nendstream`;
}

export function formatImage(width: number, height: number, entries: string, data: Buffer): string {
  const imageEntries = `/Subtype /Image /Width ${width} /Height ${height} /BitsPerComponent 8`;
  return formatStream(`${imageEntries} ${entries}`, data);
}
