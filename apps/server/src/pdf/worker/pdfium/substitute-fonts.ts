import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { copyToMemory, type Pdfium, viewMemory } from './memory';

/** These have the metrics of Helvetica, Times and Courier, so lines keep their widths. */
const FAMILIES = ['Arimo', 'Tinos', 'Cousine'];
const STYLES = ['400Regular', '400Regular_Italic', '700Bold', '700Bold_Italic'];
/** Symbol, Shift JIS, Hangul, GB2312 and Big5, which the substitutes do not cover. */
const UNSUPPORTED_CHARSETS = [2, 128, 129, 134, 136];
const FIXED_PITCH_FLAG = 0x01;
const ROMAN_FLAG = 0x10;
const MIN_BOLD_WEIGHT = 600;
const WHOLE_FILE_TABLE_TAG = 0;

/**
 * Supplies fonts for text whose font is not embedded. PDFium's built-in ones cover little beyond
 * Latin-1 and omit other glyphs silently.
 */
export function installSubstituteFonts(pdfium: Pdfium): void {
  const runtime = pdfium.pdfium;
  // A font handle is an index into this array plus 1, since 0 means "not found".
  const fonts = FAMILIES.flatMap((family) =>
    STYLES.map((style) => ({ family, style, data: readFont(family, style) })),
  );

  function mapFont(
    _self: number,
    weight: number,
    italic: number,
    charset: number,
    pitchFamily: number,
    namePointer: number,
  ): number {
    if (UNSUPPORTED_CHARSETS.includes(charset)) return 0;
    const name = runtime.UTF8ToString(namePointer);
    const family = selectFamily(name, pitchFamily);
    const style = selectStyle(name, weight, italic !== 0);
    return fonts.findIndex((font) => font.family === family && font.style === style) + 1;
  }

  function getFontData(
    _self: number,
    handle: number,
    tableTag: number,
    pointer: number,
    sizeBytes: number,
  ): number {
    const data = fonts[handle - 1]?.data;
    if (!data || tableTag !== WHOLE_FILE_TABLE_TAG) return 0;
    if (sizeBytes >= data.length) viewMemory(pdfium, pointer, sizeBytes).set(data);
    return data.length;
  }

  // The members of FPDF_SYSFONTINFO, in order. Optional callbacks are null.
  const fontInfo = Uint32Array.from(
    Object.values({
      version: 1,
      Release: 0,
      EnumFonts: 0,
      MapFont: runtime.addFunction(mapFont, 'iiiiiiii'),
      GetFont: 0,
      GetFontData: runtime.addFunction(getFontData, 'iiiiii'),
      GetFaceName: 0,
      GetFontCharset: 0,
      DeleteFont: 0,
    }),
  );
  pdfium.FPDF_SetSystemFontInfo(copyToMemory(pdfium, fontInfo));
}

function readFont(family: string, style: string): Buffer {
  const specifier = `@expo-google-fonts/${family.toLowerCase()}/${style}/${family}_${style}.ttf`;
  return readFileSync(createRequire(import.meta.url).resolve(specifier));
}

function selectStyle(name: string, weight: number, hasItalicFlag: boolean): string {
  const isBold = weight >= MIN_BOLD_WEIGHT || /bold/i.test(name);
  const isItalic = hasItalicFlag || /italic|oblique/i.test(name);
  return (isBold ? '700Bold' : '400Regular') + (isItalic ? '_Italic' : '');
}

function selectFamily(name: string, pitchFamily: number): string {
  if (pitchFamily & FIXED_PITCH_FLAG || /courier/i.test(name)) return 'Cousine';
  if (/arial|helvetica/i.test(name)) return 'Arimo';
  return pitchFamily & ROMAN_FLAG || /times/i.test(name) ? 'Tinos' : 'Arimo';
}
