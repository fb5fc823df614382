import { createRetryableError } from '../concurrency/retryable-error';
import { createSemaphore } from '../concurrency/semaphore';
import type { MergePart, MergeResult, PdfProcessor } from './pdf-processor';
import { WorkerProcess, type WorkerProcessOptions } from './worker-process';
import type { PdfTask, WorkerRequest } from './worker-protocol';

/** A merge holds its parts this many times: in IPC buffers, as input and in the growing output. */
const MERGE_COPY_COUNT = 8;

interface PdfProcessPoolOptions extends WorkerProcessOptions {
  processCount: number;
  maxQueueLength: number;
}

export function createPdfProcessPool(options: PdfProcessPoolOptions): PdfProcessor {
  const { processCount, maxQueueLength, timeoutMs, maxMemoryBytes } = options;
  const idleWorkers = Array.from({ length: processCount }, () => new WorkerProcess(options));
  const busyWorkers = new Set<WorkerProcess>();
  const taskSemaphore = createSemaphore({ permitCount: processCount, maxQueueLength, timeoutMs });
  // Merges are long, so they leave one process for uploads and page images.
  const mergeSemaphore = createSemaphore({
    permitCount: Math.max(processCount - 1, 1),
    maxQueueLength,
    timeoutMs,
  });
  let isClosed = false;

  function runTask<Result>(task: PdfTask, extraMemoryBytes = 0): Promise<Result> {
    const request = { task, maxMemoryBytes: maxMemoryBytes + extraMemoryBytes };
    return taskSemaphore.runWithPermit(() => runOnWorker(request, idleWorkers.pop()));
  }

  async function runOnWorker<Result>(
    request: WorkerRequest,
    idleWorker: WorkerProcess | undefined,
  ): Promise<Result> {
    if (isClosed) throw createRetryableError('PDF process pool is closed');
    const worker = idleWorker?.isRunning ? idleWorker : new WorkerProcess(options);
    busyWorkers.add(worker);
    try {
      return await worker.runTask<Result>(request);
    } catch (error) {
      if (!worker.hasExceededMemoryAfterReuse) throw error;
    } finally {
      releaseWorker(worker);
    }
    // Only the unused replacement process can show that the file itself needs too much memory.
    return runOnWorker(request, idleWorkers.shift());
  }

  /** A replacement goes to the bottom of the stack, so that warm workers are used first. */
  function releaseWorker(worker: WorkerProcess): void {
    busyWorkers.delete(worker);
    if (worker.isRunning) idleWorkers.push(worker);
    else if (!isClosed) idleWorkers.unshift(new WorkerProcess(options));
  }

  function mergePdfs(parts: MergePart[], maxSizeBytes: number | null): Promise<MergeResult> {
    const inputSizeBytes = parts.reduce((sum, part) => sum + part.templateBytes.length, 0);
    return mergeSemaphore.runWithPermit(() =>
      runTask({ type: 'merge', parts, maxSizeBytes }, MERGE_COPY_COUNT * inputSizeBytes),
    );
  }

  return {
    preparePdf: (original, redactions) => runTask({ type: 'prepare', original, redactions }),
    unlockPdf: (original, password) => runTask({ type: 'unlock', original, password }),
    renderPage: (pdf, pageIndex) => runTask({ type: 'render', pdf, pageIndex }),
    mergePdfs,
    async close() {
      isClosed = true;
      await Promise.all([...idleWorkers, ...busyWorkers].map((worker) => worker.terminate()));
    },
  };
}
