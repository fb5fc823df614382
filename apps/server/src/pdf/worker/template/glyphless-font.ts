import { deflateSync } from 'node:zlib';
import {
  type PDF,
  PdfArray,
  PdfDict,
  PdfName,
  PdfNumber,
  type PdfRef,
  PdfString,
} from '@libpdf/core';
import { PLACEHOLDER_GLYPH_WIDTH_EM } from '../../placeholder';
import { loadWatermarkFont } from '../../watermark-font';
import { createNumberArray } from './objects';

const FONT_NAME = 'VAULTW+DejaVuSans';
const CODE_COUNT = 0x10000;
const SPACE_CODE_POINT = 0x20;
const SYMBOLIC_FLAG = 4;

const IDENTITY_CMAP = `/CIDInit /ProcSet findresource begin 12 dict begin begincmap
/CIDSystemInfo << /Registry (Adobe) /Ordering (UCS) /Supplement 0 >> def
/CMapName /Adobe-Identity-UCS def /CMapType 2 def
1 begincodespacerange <0000> <FFFF> endcodespacerange
1 beginbfrange <0000> <FFFF> <0000> endbfrange
endcmap CMapName currentdict /CMap defineresource pop end end`;

const FONT_FILE = createSpaceOnlySubset();
const COMPRESSED_FONT_FILE = deflateSync(FONT_FILE);
/** Maps every code to glyph 1, the space. */
const COMPRESSED_GLYPH_MAP = deflateSync(Buffer.alloc(2 * CODE_COUNT, Uint8Array.of(0, 1)));

/** Registers a font that draws nothing and whose character codes are UTF-16 code units. */
export function registerGlyphlessFont(pdf: PDF): PdfRef {
  const cidFont = pdf.createDict({
    Type: PdfName.Font,
    Subtype: PdfName.of('CIDFontType2'),
    BaseFont: PdfName.of(FONT_NAME),
    CIDSystemInfo: PdfDict.of({
      Registry: PdfString.fromString('Adobe'),
      Ordering: PdfString.fromString('Identity'),
      Supplement: PdfNumber.of(0),
    }),
    DW: PdfNumber.of(PLACEHOLDER_GLYPH_WIDTH_EM * 1000),
    CIDToGIDMap: pdf.createStream({ Filter: PdfName.FlateDecode }, COMPRESSED_GLYPH_MAP),
    FontDescriptor: registerFontDescriptor(pdf),
  });
  return pdf.createDict({
    Type: PdfName.Font,
    Subtype: PdfName.of('Type0'),
    BaseFont: PdfName.of(FONT_NAME),
    Encoding: PdfName.of('Identity-H'),
    DescendantFonts: PdfArray.of(cidFont),
    ToUnicode: pdf.createStream({}, Buffer.from(IDENTITY_CMAP)),
  });
}

function registerFontDescriptor(pdf: PDF): PdfRef {
  return pdf.createDict({
    Type: PdfName.of('FontDescriptor'),
    FontName: PdfName.of(FONT_NAME),
    Flags: PdfNumber.of(SYMBOLIC_FLAG),
    FontBBox: createNumberArray([0, -200, 1000, 800]),
    ItalicAngle: PdfNumber.of(0),
    Ascent: PdfNumber.of(800),
    Descent: PdfNumber.of(-200),
    CapHeight: PdfNumber.of(800),
    StemV: PdfNumber.of(80),
    FontFile2: pdf.createStream(
      { Filter: PdfName.FlateDecode, Length1: PdfNumber.of(FONT_FILE.length) },
      COMPRESSED_FONT_FILE,
    ),
  });
}

function createSpaceOnlySubset(): Uint8Array {
  const font = loadWatermarkFont();
  const subset = font.createSubset();
  subset.includeGlyph(font.glyphForCodePoint(SPACE_CODE_POINT));
  return subset.encode();
}
