import { PDF, PdfRef, PdfStream } from '@libpdf/core';

/** Returns the encoded data of every image in the file, whether or not a page paints it. */
export async function extractImages(bytes: Uint8Array): Promise<Buffer[]> {
  return (await listStreams(bytes)).filter(isImage).map((image) => Buffer.from(image.data));
}

/** Returns the file followed by its decompressed streams, to search for residual data. */
export async function expandPdf(bytes: Uint8Array): Promise<string> {
  const streams = (await listStreams(bytes)).filter((stream) => !isImage(stream));
  return Buffer.concat([bytes, ...streams.map((stream) => stream.getDecodedData())]).toString(
    'latin1',
  );
}

async function listStreams(bytes: Uint8Array): Promise<PdfStream[]> {
  const pdf = await PDF.load(bytes);
  const objectCount = pdf.context.info.trailer.getNumber('Size')?.value ?? 0;
  return Array.from({ length: objectCount }, (_, index) => pdf.getObject(PdfRef.of(index))).filter(
    (object) => object instanceof PdfStream,
  );
}

function isImage(stream: PdfStream): boolean {
  return stream.getName('Subtype')?.value === 'Image';
}
