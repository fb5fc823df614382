import { PDF } from '@libpdf/core';
import { createScanJpeg } from './create-scan';

export const A4_SIZE = { width: 595, height: 842 };

/** One A4 page per text, in Helvetica, which covers Western European characters. */
export async function createTextPdf(pageTexts: string[]): Promise<Buffer> {
  return Buffer.from(await createTextDocument(pageTexts).save());
}

/** One page with the text "Protected pay slip". An empty `password` leaves only an owner password. */
export async function createPasswordPdf(password: string): Promise<Buffer> {
  const pdf = createTextDocument(['Protected pay slip']);
  pdf.setProtection({
    userPassword: password,
    ownerPassword: 'owner password',
    permissions: { copy: false, modify: false },
  });
  return Buffer.from(await pdf.save());
}

interface ScanOptions {
  pageCount: number;
  /** The result is at most this large, and usually within 10% of it. At least 60,000 a page. */
  sizeBytes: number;
  seed: number;
}

/** A4 pages that each hold one JPEG of a printed page, without a text layer. */
export async function createScanPdf({ pageCount, sizeBytes, seed }: ScanOptions): Promise<Buffer> {
  const structureBytesPerPage = 1500;
  const maxSizeBytes = sizeBytes / pageCount - structureBytesPerPage;
  const jpegs = await Promise.all(
    Array.from({ length: pageCount }, (_, pageIndex) =>
      createScanJpeg({ seed, pageIndex }, maxSizeBytes),
    ),
  );
  return createJpegPdf(jpegs);
}

export async function createJpegPdf(jpegs: Uint8Array[]): Promise<Buffer> {
  const pdf = PDF.create();
  for (const jpeg of jpegs) {
    pdf.addPage(A4_SIZE).drawImage(pdf.embedJpeg(jpeg), { x: 0, y: 0, ...A4_SIZE });
  }
  return Buffer.from(await pdf.save());
}

function createTextDocument(pageTexts: string[]): PDF {
  const pdf = PDF.create();
  for (const text of pageTexts) pdf.addPage(A4_SIZE).drawText(text, { x: 72, y: 760, size: 14 });
  return pdf;
}
