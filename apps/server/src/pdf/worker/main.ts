import { constants, getPriority, setPriority } from 'node:os';
import sharp from 'sharp';
import { PdfError } from '../pdf-error';
import type { PdfTask, WorkerMessage, WorkerRequest } from '../worker-protocol';
import { mergePdfs } from './merge/merge-pdfs';
import { openParentChannel } from './parent-channel';
import { loadPdfium } from './pdfium/load-pdfium';
import { preparePdf } from './prepare-pdf';
import { renderPage } from './render-page';
import type { TaskContext } from './task-context';
import { unlockPdf } from './unlock-pdf';
import { startWatchdog } from './watchdog';

const NICE_INCREMENT = 5;

const { requests, sendMessage } = openParentChannel();
const watchdog = startWatchdog();
const context: TaskContext = {
  pdfium: await loadPdfium(),
  reportProgress: () => sendMessage({ type: 'progress' }),
};
// The pool provides the parallelism, and cached pixels would count against the memory limit.
sharp.concurrency(1);
sharp.cache(false);
setPriority(Math.min(getPriority() + NICE_INCREMENT, constants.priority.PRIORITY_LOW));
for await (const request of requests) await handleRequest(request);

async function handleRequest({ task, maxMemoryBytes }: WorkerRequest): Promise<void> {
  watchdog.setMemoryLimit(maxMemoryBytes);
  context.reportProgress();
  try {
    const result = await runTask(task);
    sendMessage({ type: 'result', result, rssBytes: process.memoryUsage.rss() });
  } catch (error) {
    sendMessage(serializeError(error));
  }
  // The next request can have a higher limit, and occupies memory before it is handled.
  watchdog.setMemoryLimit(Infinity);
}

function runTask(task: PdfTask): Promise<unknown> {
  switch (task.type) {
    case 'prepare':
      return preparePdf(context, task.original, task.redactions);
    case 'unlock':
      return unlockPdf(context.pdfium, task.original, task.password);
    case 'render':
      return renderPage(context.pdfium, task.pdf, task.pageIndex);
    case 'merge':
      return mergePdfs(context, task.parts, task.maxSizeBytes);
  }
}

function serializeError(error: unknown): WorkerMessage<never> {
  if (error instanceof PdfError) {
    const { code, message, details } = error;
    return { type: 'error', code, message, details, rssBytes: process.memoryUsage.rss() };
  }
  // A parser's message can quote document content, so only the error's name is reported.
  const errorName = error instanceof Error ? error.name : typeof error;
  return { type: 'exception', message: `parser threw ${errorName}` };
}
