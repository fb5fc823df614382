import { copyFile, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import type { MemoryDisk } from '../../dev/memory-disk';
import { getLanguageDataSpecifier, recognizeLines, TESSERACT_LANGUAGES } from '../../dev/tesseract';
import type { TextRecognizer } from '../../src/platform/text-recognizer';
import { loadTesseract } from './lazy-modules';

async function startWorker() {
  // tesseract.js reads all languages from one directory, and each has its own package.
  const langPath = await mkdtemp(join(tmpdir(), 'vault-tessdata-'));
  try {
    for (const language of TESSERACT_LANGUAGES) {
      const sourcePath = require.resolve(getLanguageDataSpecifier(language));
      await copyFile(sourcePath, join(langPath, basename(sourcePath)));
    }
    const { createWorker, OEM } = loadTesseract();
    return await createWorker(TESSERACT_LANGUAGES, OEM.LSTM_ONLY, {
      langPath,
      cacheMethod: 'none',
    });
  } finally {
    await rm(langPath, { recursive: true });
  }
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
