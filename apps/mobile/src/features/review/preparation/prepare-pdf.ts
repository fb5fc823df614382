import {
  MAX_FILE_SIZE_BYTES,
  MAX_PAGE_COUNT,
  PDF_MIME_TYPE,
  PDF_PASSWORD_HEADER,
} from '@vault/domain';
import { sendFileRequest } from '../../../api/file-requests';
import { AppError } from '../../../errors/app-error';
import type { Platform } from '../../../platform/platform';
import type { PdfFile } from '../../../store/document-files';
import type { AccountServices } from '../../../store/local-store';
import { readScanDraft } from '../../scanner/scan-draft';
import { writeScanPdf } from '../../scanner/write-scan-pdf';

/** A readable temporary PDF within the limits. */
export interface PreparedPdf extends PdfFile {
  fileSha256: string;
  sizeBytes: number;
  /** The pages of the scan draft that it was made of; empty for an imported file. */
  draftPageIds: string[];
}

/** Rejects with the error that the API would give for the same file. */
export async function validatePdf(
  { fileSystem, pdfRenderer }: Platform,
  path: string,
): Promise<PreparedPdf> {
  const sizeBytes = await fileSystem.getSizeBytes(path);
  if (sizeBytes > MAX_FILE_SIZE_BYTES) {
    const message = `sizeBytes ${sizeBytes} exceeds MAX_FILE_SIZE_BYTES ${MAX_FILE_SIZE_BYTES}`;
    throw new AppError('file_too_large', message, { sizeBytes });
  }

  const inspection = await pdfRenderer.inspectPdf(path);
  if (inspection.status !== 'readable') {
    const code = inspection.status === 'invalid' ? 'invalid_pdf' : 'pdf_password_required';
    throw new AppError(code, `The inspection of ${path} has status ${inspection.status}`);
  }

  const { pageCount } = inspection;
  if (pageCount > MAX_PAGE_COUNT) {
    const message = `pageCount ${pageCount} exceeds MAX_PAGE_COUNT ${MAX_PAGE_COUNT}`;
    throw new AppError('too_many_pages', message, { pageCount });
  }
  const fileSha256 = await fileSystem.getSha256(path);
  return { path, pageCount, sizeBytes, fileSha256, draftPageIds: [] };
}

/** Pages past MAX_PAGE_COUNT are left in the draft. */
export async function prepareScanPdf(
  { connection, platform }: Pick<AccountServices, 'connection' | 'platform'>,
  outputPath: string,
): Promise<PreparedPdf> {
  const pages = (await readScanDraft(connection)).pages.slice(0, MAX_PAGE_COUNT);
  await writeScanPdf(connection, platform.fileSystem, pages, outputPath);
  return { ...(await validatePdf(platform, outputPath)), draftPageIds: pages.map(({ id }) => id) };
}

export async function prepareUnlockedPdf(
  services: AccountServices,
  lockedPath: string,
  password: string,
  outputPath: string,
): Promise<PreparedPdf> {
  await sendFileRequest(services, {
    method: 'POST',
    url: '/v1/documents/unlock',
    headers: { 'Content-Type': PDF_MIME_TYPE, [PDF_PASSWORD_HEADER]: encodeURIComponent(password) },
    body: { filePath: lockedPath },
    responsePath: outputPath,
  });
  return validatePdf(services.platform, outputPath);
}
