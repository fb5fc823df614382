const BOX_HEADER_LENGTH = 8;
const BOX_TYPE_OFFSET = 4;
/** EXIF, XMP and IPTC are stored in these boxes. */
const METADATA_BOX_TYPES = ['uuid', 'uinf', 'xml ', 'asoc', 'jp2i'];

/** Removes the metadata boxes of a JPEG 2000 file. A bare code stream is returned unchanged. */
export function stripJpxMetadata(jpx: Buffer): Buffer {
  const retainedBoxes: Buffer[] = [];
  let offset = 0;
  while (offset + BOX_HEADER_LENGTH <= jpx.length) {
    const length = jpx.readUInt32BE(offset);
    // The lengths 0 ("to the end") and 1 ("64-bit") are used for the final code stream.
    if (length < BOX_HEADER_LENGTH) break;
    const type = jpx.toString('latin1', offset + BOX_TYPE_OFFSET, offset + BOX_HEADER_LENGTH);
    if (!METADATA_BOX_TYPES.includes(type)) {
      retainedBoxes.push(jpx.subarray(offset, offset + length));
    }
    offset += length;
  }
  return Buffer.concat([...retainedBoxes, jpx.subarray(offset)]);
}
