import type { FileTransfer, TransferRequest } from '../src/platform/file-transfer';
import type { MemoryDisk } from './memory-disk';

export function createFetchFileTransfer(disk: MemoryDisk): FileTransfer {
  function readRequestBody({ body }: TransferRequest) {
    if (!body) return undefined;
    return 'text' in body ? new TextEncoder().encode(body.text) : disk.readFile(body.filePath);
  }

  /** `fetch` has no upload events, so progress is reported only at the start and the end. */
  async function uploadRequest(request: TransferRequest, signal: AbortSignal): Promise<Response> {
    const { url, method, headers, onUploadProgress } = request;
    const body = readRequestBody(request);
    if (body) onUploadProgress?.({ transferredBytes: 0, totalBytes: body.length });
    // Not `RequestInit`: React Native's and Node's declarations of `AbortSignal` conflict.
    const options: object = { method, headers, body, signal };
    const response = await fetch(url, options);
    if (body) onUploadProgress?.({ transferredBytes: body.length, totalBytes: body.length });
    return response;
  }

  async function saveResponse(request: TransferRequest, response: Response, onChunk: () => void) {
    const contentLength = response.headers.get('content-length');
    const totalBytes = contentLength === null ? null : Number(contentLength);
    let transferredBytes = 0;
    disk.deletePath(request.responsePath);
    disk.appendFile(request.responsePath, new Uint8Array());
    for await (const chunk of response.body ?? []) {
      onChunk();
      disk.appendFile(request.responsePath, chunk);
      transferredBytes += chunk.length;
      request.onDownloadProgress?.({ transferredBytes, totalBytes });
    }
  }

  return {
    async sendRequest(request) {
      const idleTimeout = startTimeout(request.idleTimeoutMs);
      try {
        const response = await uploadRequest(request, idleTimeout.signal);
        await saveResponse(request, response, idleTimeout.restart);
        return response.status;
      } finally {
        idleTimeout.cancel();
      }
    },
  };
}

function startTimeout(timeoutMs: number) {
  const controller = new AbortController();
  const startTimer = () => setTimeout(() => controller.abort(), timeoutMs);
  let timer = startTimer();
  return {
    signal: controller.signal,
    cancel: () => clearTimeout(timer),
    restart: () => {
      clearTimeout(timer);
      timer = startTimer();
    },
  };
}
