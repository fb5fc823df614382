import { encode } from 'uqr';

/** ISO/IEC 18004 requires a quiet zone of four modules. */
const QUIET_ZONE_MODULE_COUNT = 4;

/** Returns SVG path data with one unit square per dark module, and the side length in modules. */
export function createQrPath(text: string): { pathData: string; moduleCount: number } {
  const { data, size } = encode(text, { ecc: 'M', border: QUIET_ZONE_MODULE_COUNT });
  const squares = data.flatMap((row, y) =>
    row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')),
  );
  return { pathData: squares.join(''), moduleCount: size };
}
