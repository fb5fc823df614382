import { createWorker, OEM } from 'tesseract.js';
import type { TextRecognizer } from '../../src/platform/text-recognizer';
import type { MemoryDisk } from '../memory-disk';
import { recognizeLines, TESSERACT_LANGUAGE } from '../tesseract';

export function createTesseractTextRecognizer(disk: MemoryDisk): TextRecognizer {
  // Loaded at start-up, so that recognition works offline as it does on a phone.
  const workerPromise = createWorker(TESSERACT_LANGUAGE, OEM.LSTM_ONLY, {
    workerPath: '/tesseract/worker.min.js',
    corePath: '/tesseract/tesseract-core-simd-lstm.wasm.js',
    langPath: '/tesseract',
    cacheMethod: 'none',
  });
  return {
    async recognizeText({ path, width, height }) {
      const image = new Blob([disk.readFile(path)]);
      return { width, height, lines: await recognizeLines(await workerPromise, image) };
    },
  };
}
