import type { VaultDocument } from '@vault/domain';
import type { Account } from '../../../account/account';
import { sendFileRequest } from '../../../api/file-requests';
import { AppError, isRefusal, type Failure } from '../../../errors/app-error';
import { waitForBackup } from './wait-for-backup';

export function isRetryable(failure: Failure): boolean {
  return !isRefusal(failure) && failure.code !== 'document_changed';
}

/** Rejects for a successful response that is no PDF, such as a captive portal's page. */
export async function downloadPdf(
  account: Account,
  request: Parameters<typeof sendFileRequest>[1],
): Promise<void> {
  await sendFileRequest(account, request);
  const { status } = await account.platform.pdfRenderer.inspectPdf(request.responsePath);
  if (status !== 'readable') {
    throw new AppError('network', `The response of ${request.url} has PDF status ${status}`);
  }
}

export async function downloadRedactedCopy(
  account: Account,
  document: VaultDocument,
  path: string,
): Promise<void> {
  await waitForBackup(account, [document]);
  await downloadPdf(account, {
    method: 'GET',
    url: `/v1/documents/${document.id}/redacted-file`,
    headers: {},
    body: null,
    responsePath: path,
  });
}
