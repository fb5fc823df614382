import { type ChildProcess, spawn } from 'node:child_process';
import { type Duplex, Readable } from 'node:stream';
import { fileURLToPath } from 'node:url';
import { createRetryableError } from '../concurrency/retryable-error';
import { readMessages, writeMessage } from './message-channel';
import { PdfError } from './pdf-error';
import {
  CHANNEL_FILE_DESCRIPTOR,
  MEMORY_LIMIT_SIGNAL,
  type WorkerMessage,
  type WorkerRequest,
} from './worker-protocol';

const START_TIMEOUT_MS = 60_000;
/** WASM memory never shrinks, so a process that stays this close to its limit is replaced. */
const MAX_IDLE_MEMORY_RATIO = 0.8;
const GC_OPTIONS = [
  // The pool provides the parallelism. Collector threads would add half to a task's CPU time.
  '--single-threaded-gc',
  // Buffers count against the heap's limit, so by default every second task causes a full collection.
  '--heap-growing-percent=300',
];

export interface WorkerProcessOptions {
  workerUrl: URL;
  execArgv: string[];
  /** The limit for one step of a task: parsing a file, or rasterising one page or image. */
  timeoutMs: number;
  /** The RSS limit of one child process. */
  maxMemoryBytes: number;
}

type FinalMessage<Result> = Exclude<WorkerMessage<Result>, { type: 'progress' }>;

/** A child process that runs one task at a time. */
export class WorkerProcess {
  readonly #options: WorkerProcessOptions;
  readonly #child: ChildProcess;
  readonly #channel: Duplex;
  readonly #messages: Readable;
  readonly #closed: Promise<unknown>;
  #completedTaskCount = 0;

  constructor(options: WorkerProcessOptions) {
    this.#options = options;
    const nodeArguments = [...GC_OPTIONS, ...options.execArgv, fileURLToPath(options.workerUrl)];
    this.#child = spawn(process.execPath, nodeArguments, {
      env: {},
      stdio: ['ignore', 'ignore', 'inherit', 'pipe'],
    });
    // A failed spawn, write or read ends in 'close', which rejects the running task.
    const killChild = () => this.#child.kill('SIGKILL');
    this.#child.on('error', killChild);
    this.#closed = new Promise((resolve) => this.#child.once('close', resolve));
    this.#channel = (this.#child.stdio[CHANNEL_FILE_DESCRIPTOR] as Duplex).on('error', killChild);
    this.#messages = Readable.from(readMessages(this.#channel)).on('error', killChild).resume();
  }

  get isRunning(): boolean {
    const { killed, exitCode, signalCode } = this.#child;
    return this.#channel.writable && !killed && exitCode === null && signalCode === null;
  }

  /** True if it exceeded the memory limit while it could still hold memory of earlier tasks. */
  get hasExceededMemoryAfterReuse(): boolean {
    return this.#child.signalCode === MEMORY_LIMIT_SIGNAL && this.#completedTaskCount > 0;
  }

  async runTask<Result>(request: WorkerRequest): Promise<Result> {
    const message = await this.#sendRequest<Result>(request);
    this.#completedTaskCount += 1;
    if (message.type === 'exception') {
      await this.terminate();
      throw new PdfError('invalid_pdf', message.message);
    }
    if (message.rssBytes > MAX_IDLE_MEMORY_RATIO * this.#options.maxMemoryBytes) {
      await this.terminate();
    }
    if (message.type === 'error') {
      throw new PdfError(message.code, message.message, message.details);
    }
    return message.result;
  }

  async terminate(): Promise<void> {
    this.#child.kill('SIGKILL');
    await this.#closed;
  }

  #sendRequest<Result>(request: WorkerRequest): Promise<FinalMessage<Result>> {
    const child = this.#child;
    const messages = this.#messages;
    const { timeoutMs } = this.#options;
    return new Promise((resolve, reject) => {
      let timer = setTimeout(() => child.kill('SIGKILL'), START_TIMEOUT_MS);

      function handleTimeout(): void {
        child.kill('SIGKILL');
        reject(new PdfError('pdf_too_complex', `task exceeded timeoutMs ${timeoutMs}`));
      }
      function handleMessage(message: WorkerMessage<Result>): void {
        clearTimeout(timer);
        if (message.type === 'progress') {
          timer = setTimeout(handleTimeout, timeoutMs);
          return;
        }
        messages.off('data', handleMessage);
        child.off('close', handleClose);
        resolve(message);
      }
      function handleClose(exitCode: number | null, signal: NodeJS.Signals | null): void {
        clearTimeout(timer);
        reject(createExitError(request, exitCode, signal));
      }

      messages.on('data', handleMessage);
      child.on('close', handleClose);
      writeMessage(this.#channel, request);
    });
  }
}

function createExitError(
  { maxMemoryBytes }: WorkerRequest,
  exitCode: number | null,
  signal: NodeJS.Signals | null,
): Error {
  return signal === MEMORY_LIMIT_SIGNAL
    ? new PdfError('pdf_too_complex', `task exceeded maxMemoryBytes ${maxMemoryBytes}`)
    : createRetryableError(`PDF worker ended with ${signal ?? `exit code ${String(exitCode)}`}`);
}
