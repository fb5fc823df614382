import BlobUtil from 'react-native-blob-util';
import NativeVault from '../../../modules/vault-native/src/NativeVault';
import type { PdfRenderer } from '../pdf-renderer';
import { createTemporaryPath } from './temporary-files';

const JPEG_QUALITY = 85;

export const pdfRenderer: PdfRenderer = {
  async inspectPdf(path) {
    const { isLocked, pageCount } = await NativeVault.inspectPdf(path);
    if (isLocked) return { status: 'passwordRequired' };
    return pageCount > 0 ? { status: 'readable', pageCount } : { status: 'invalid' };
  },
  async renderPage(pdfPath, pageIndex, maxDimension) {
    const path = createTemporaryPath(BlobUtil.fs, '.jpg');
    const size = await NativeVault.renderPdfPage(
      pdfPath,
      pageIndex,
      maxDimension,
      JPEG_QUALITY,
      path,
    );
    return { path, ...size };
  },
};
