interface TransferProgress {
  transferredBytes: number;
  /** `null` when the length is not known in advance. */
  totalBytes: number | null;
}

export interface TransferRequest {
  method: 'GET' | 'POST' | 'PUT';
  url: string;
  headers: Record<string, string>;
  body: { filePath: string } | { text: string } | null;
  /** The response body is written here for every status, replacing an existing file. */
  responsePath: string;
  /** The longest time without any transferred byte. */
  idleTimeoutMs: number;
  onUploadProgress?: (progress: TransferProgress) => void;
  onDownloadProgress?: (progress: TransferProgress) => void;
}

/** HTTP requests whose bodies stay on the native side. */
export interface FileTransfer {
  /** Resolves to the HTTP status. Rejects when no complete response arrives. */
  sendRequest: (request: TransferRequest) => Promise<number>;
}
