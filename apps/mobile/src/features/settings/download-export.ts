import { getCalendarDate, SYSTEM_TIME_ZONE } from '@vault/domain';
import type { Account } from '../../account/account';
import { sendFileRequest } from '../../api/file-requests';

/** Resolves to the path of the ZIP in a temporary directory. `progress` is from 0 to 1. */
export async function downloadExport(
  account: Account,
  onProgress: (progress: number) => void,
): Promise<string> {
  const { clock, fileSystem } = account.platform;
  const directory = await fileSystem.createTemporaryDirectory();
  const today = getCalendarDate(clock.getNow(), SYSTEM_TIME_ZONE);
  const responsePath = `${directory}/career-vault-export-${today}.zip`;
  try {
    await sendFileRequest(account, {
      method: 'GET',
      url: '/v1/account/export',
      headers: {},
      body: null,
      responsePath,
      onDownloadProgress: ({ transferredBytes, totalBytes }) => {
        if (totalBytes) onProgress(transferredBytes / totalBytes);
      },
    });
    return responsePath;
  } catch (error) {
    await fileSystem.deletePath(directory);
    throw error;
  }
}
