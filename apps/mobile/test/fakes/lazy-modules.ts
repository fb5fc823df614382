import type * as Pdfium from '@embedpdf/pdfium';
import type * as LibPdf from '@libpdf/core';
import type Sharp from 'sharp';
import type * as Tesseract from 'tesseract.js';

// Node's own loader, not Jest's: a library loads on first use, once per worker, untransformed.
const requireOutsideJest = process.getBuiltinModule('node:module').createRequire(__filename);

export const loadLibPdf = () => requireOutsideJest('@libpdf/core') as typeof LibPdf;
export const loadPdfium = () => requireOutsideJest('@embedpdf/pdfium') as typeof Pdfium;
export const loadSharp = () => requireOutsideJest('sharp') as typeof Sharp;
export const loadTesseract = () => requireOutsideJest('tesseract.js') as typeof Tesseract;
