import type { ErrorDetails, Redaction } from '@vault/domain';
import type { PdfErrorCode } from './pdf-error';
import type { MergePart } from './pdf-processor';

/** The signal with which a worker ends itself above its memory limit. */
export const MEMORY_LIMIT_SIGNAL = 'SIGUSR2';
/** The worker's socket for requests and messages, after stdin, stdout and stderr. */
export const CHANNEL_FILE_DESCRIPTOR = 3;

export type PdfTask =
  | { type: 'prepare'; original: Uint8Array; redactions: Redaction[] }
  | { type: 'unlock'; original: Uint8Array; password: string }
  | { type: 'render'; pdf: Uint8Array; pageIndex: number }
  | { type: 'merge'; parts: MergePart[]; maxSizeBytes: number | null };

export interface WorkerRequest {
  task: PdfTask;
  maxMemoryBytes: number;
}

export type WorkerMessage<Result> =
  /** The task started, or finished one page or image. Restarts the timeout. */
  | { type: 'progress' }
  | { type: 'result'; result: Result; rssBytes: number }
  | { type: 'error'; code: PdfErrorCode; message: string; details?: ErrorDetails; rssBytes: number }
  /** A parser threw, so the state of the WASM module is unknown. */
  | { type: 'exception'; message: string };
