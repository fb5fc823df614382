import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { init } from '@embedpdf/pdfium';
import type { Pdfium } from './memory';
import { installSubstituteFonts } from './substitute-fonts';

export async function loadPdfium(): Promise<Pdfium> {
  const wasmPath = createRequire(import.meta.url).resolve('@embedpdf/pdfium/pdfium.wasm');
  const pdfium = await init({ wasmBinary: new Uint8Array(await readFile(wasmPath)).buffer });
  pdfium.PDFiumExt_Init();
  installSubstituteFonts(pdfium);
  return pdfium;
}
