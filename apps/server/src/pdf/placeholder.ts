import { deflateSync } from 'node:zlib';

// The format shared by templates and overlays. Stored templates depend on these values.

/** The placeholder's coordinate space is a square of this size, centred on the origin. */
export const PLACEHOLDER_WIDTH = 1000;
export const PLACEHOLDER_FONT_NAME = 'Glyphless';
export const PLACEHOLDER_GLYPH_WIDTH_EM = 0.5;
export const PLACEHOLDER_GRAPHICS_STATE_NAME = 'Translucent';
/** ASCIIHexDecode ignores white space, so a padded stream is still a conforming one. */
export const PLACEHOLDER_FILTERS = ['ASCIIHexDecode', 'FlateDecode'];

/** Takes a third of the time of the default level, for a tenth more bytes. */
const COMPRESSION_LEVEL = 1;

/** Encodes a content stream in exactly `length` bytes. Returns null if it does not fit. */
export function encodePlaceholderContent(content: string, length: number): Buffer | null {
  const hex = deflateSync(content, { level: COMPRESSION_LEVEL }).toString('hex');
  if (hex.length >= length) return null;
  const bytes = Buffer.alloc(length, ' ');
  bytes.write(hex, 'latin1');
  bytes.write('>', length - 1);
  return bytes;
}
