import { dirname } from 'node:path';
import type { MemoryDisk } from '../../dev/memory-disk';
import { recognizeLines, TESSERACT_LANGUAGE } from '../../dev/tesseract';
import type { TextRecognizer } from '../../src/platform/text-recognizer';
import { loadTesseract } from './lazy-modules';

function startWorker() {
  const { createWorker, OEM } = loadTesseract();
  const modelPath = require.resolve('@tesseract.js-data/deu/4.0.0_best_int/deu.traineddata.gz');
  return createWorker(TESSERACT_LANGUAGE, OEM.LSTM_ONLY, {
    langPath: dirname(modelPath),
    cacheMethod: 'none',
  });
}

/** Real recognition, which takes seconds per page. */
export function createTesseractTextRecognizer(disk: MemoryDisk): TextRecognizer {
  return {
    async recognizeText({ path, width, height }) {
      const image = Buffer.from(disk.readFile(path));
      const worker = await startWorker();
      try {
        return { width, height, lines: await recognizeLines(worker, image) };
      } finally {
        await worker.terminate();
      }
    },
  };
}
