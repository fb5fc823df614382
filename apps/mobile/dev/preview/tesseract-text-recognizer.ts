import type { Worker } from 'tesseract.js';
import type { TextRecognizer } from '../../src/platform/text-recognizer';
import type { MemoryDisk } from '../memory-disk';
import { recognizeLines, TESSERACT_LANGUAGE } from '../tesseract';

async function startWorker(): Promise<Worker> {
  const { createWorker, OEM } = await import('tesseract.js');
  return createWorker(TESSERACT_LANGUAGE, OEM.LSTM_ONLY, {
    workerPath: '/tesseract/worker.min.js',
    corePath: '/tesseract/tesseract-core-simd-lstm.wasm.js',
    langPath: '/tesseract',
    cacheMethod: 'none',
  });
}

export function createTesseractTextRecognizer(disk: MemoryDisk): TextRecognizer {
  let workerPromise: Promise<Worker> | undefined;
  return {
    async recognizeText({ path, width, height }) {
      const image = new Blob([disk.readFile(path)]);
      workerPromise ??= startWorker();
      return { width, height, lines: await recognizeLines(await workerPromise, image) };
    },
  };
}
