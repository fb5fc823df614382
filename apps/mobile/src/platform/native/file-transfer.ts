import { v4 as createUuid } from 'uuid';
import NativeVault from '../../../modules/vault-native/src/NativeVault';
import type { FileTransfer } from '../file-transfer';

// react-native-blob-util's client does not fit: it has no read timeout for downloads on Android,
// and on iOS it ignores write errors and uses the shared cache and cookies.
export const fileTransfer: FileTransfer = {
  async sendRequest({ body, onUploadProgress, onDownloadProgress, ...request }) {
    const transferId = createUuid();
    const subscription = NativeVault.onTransferProgress((event) => {
      if (event.transferId !== transferId) return;
      const listener = event.isUpload ? onUploadProgress : onDownloadProgress;
      listener?.({
        transferredBytes: event.transferredBytes,
        totalBytes: event.totalBytes < 0 ? null : event.totalBytes,
      });
    });
    try {
      return await NativeVault.sendRequest(
        transferId,
        request.method,
        request.url,
        request.headers,
        body && 'filePath' in body ? body.filePath : null,
        body && 'text' in body ? body.text : null,
        request.responsePath,
        request.idleTimeoutMs,
      );
    } finally {
      subscription.remove();
    }
  },
};
