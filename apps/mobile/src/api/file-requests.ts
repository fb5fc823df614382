import { AxiosError, type AxiosAdapter, type AxiosInstance } from 'axios';
import { toFailure } from '../errors/app-error';
import type { TransferRequest } from '../platform/file-transfer';
import type { Platform } from '../platform/platform';

// Covers the time in which the server processes a large PDF and sends nothing.
const IDLE_TIMEOUT_MS = 150_000;

/** `url` is relative to the API. */
type FileRequest = Omit<TransferRequest, 'idleTimeoutMs'>;

/**
 * Sends a request whose bodies stay on the native side, through the interceptors of `api`. When it
 * resolves, `request.responsePath` holds the response body.
 */
export async function sendFileRequest(
  { api, platform }: { api: AxiosInstance; platform: Platform },
  request: FileRequest,
): Promise<void> {
  await api.request({
    method: request.method,
    url: request.url,
    adapter: createFileAdapter(platform, request),
  });
}

function createFileAdapter(
  { apiUrl, fileSystem, fileTransfer }: Platform,
  request: FileRequest,
): AxiosAdapter {
  return async (config) => {
    const status = await fileTransfer
      .sendRequest({
        ...request,
        url: apiUrl + request.url,
        headers: { ...request.headers, Authorization: String(config.headers.Authorization) },
        idleTimeoutMs: IDLE_TIMEOUT_MS,
      })
      .catch((error: unknown) => {
        if (toFailure(error).code === 'disk_full') throw error;
        throw new AxiosError(String(error), AxiosError.ERR_NETWORK, config);
      });

    const response = { status, statusText: '', headers: {}, config, data: null };
    if (status === 200) return response;
    const data = await fileSystem.readText(request.responsePath);
    throw new AxiosError(`status ${status}`, undefined, config, undefined, { ...response, data });
  };
}
