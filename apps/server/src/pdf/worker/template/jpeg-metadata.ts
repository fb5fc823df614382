const MARKER_PREFIX = 0xff;
const FIRST_SEGMENT_MARKER = 0xc0;
const RST0 = 0xd0;
const SOI = 0xd8;
const EOI = 0xd9;
const APP0 = 0xe0;
const APP15 = 0xef;
const COM = 0xfe;
const MARKER_LENGTH = 2;
const SEGMENT_HEADER_LENGTH = 4;

/** The application segments that affect the decoded colours. */
const COLOR_SEGMENT_PATTERN = /^(JFIF|ICC_PROFILE|Adobe)/;

/**
 * Removes EXIF, XMP, IPTC, comments and whatever follows the image, such as a camera's preview.
 * The pixel data is not re-encoded, and a JPEG without metadata is not copied.
 */
export function stripJpegMetadata(jpeg: Buffer): Buffer {
  const retainedParts: Buffer[] = [];
  let partStart = 0;
  let offset = findMarker(jpeg, 0);
  while (offset + SEGMENT_HEADER_LENGTH <= jpeg.length && jpeg[offset + 1] !== EOI) {
    const segmentEnd = offset + MARKER_LENGTH + jpeg.readUInt16BE(offset + MARKER_LENGTH);
    if (isMetadataSegment(jpeg.subarray(offset, segmentEnd))) {
      retainedParts.push(jpeg.subarray(partStart, offset));
      partStart = segmentEnd;
    }
    offset = findMarker(jpeg, segmentEnd);
  }
  const imageEnd = jpeg[offset + 1] === EOI ? offset + MARKER_LENGTH : jpeg.length;
  const lastPart = jpeg.subarray(partStart, imageEnd);
  return retainedParts.length === 0 ? lastPart : Buffer.concat([...retainedParts, lastPart]);
}

/** Returns the offset of the next segment or EOI, skipping entropy-coded data, or the length. */
function findMarker(jpeg: Buffer, startOffset: number): number {
  let offset = jpeg.indexOf(MARKER_PREFIX, startOffset);
  while (offset !== -1) {
    const marker = jpeg[offset + 1] ?? 0;
    const isStandalone = marker >= RST0 && marker <= SOI;
    if (marker >= FIRST_SEGMENT_MARKER && marker !== MARKER_PREFIX && !isStandalone) return offset;
    offset = jpeg.indexOf(MARKER_PREFIX, offset + 1);
  }
  return jpeg.length;
}

function isMetadataSegment(segment: Buffer): boolean {
  const marker = segment.readUInt8(1);
  if (marker < APP0 || marker > APP15) return marker === COM;
  return !COLOR_SEGMENT_PATTERN.test(segment.toString('latin1', SEGMENT_HEADER_LENGTH));
}
