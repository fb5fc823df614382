import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { createWorker, OEM } from 'tesseract.js';

export async function recognizeText(image: Uint8Array): Promise<string> {
  const dataDirectory = dirname(createRequire(import.meta.url).resolve('@tesseract.js-data/eng'));
  const worker = await createWorker('eng', OEM.LSTM_ONLY, {
    langPath: join(dataDirectory, '4.0.0_best_int'),
    cacheMethod: 'none',
  });
  try {
    return (await worker.recognize(Buffer.from(image))).data.text;
  } finally {
    await worker.terminate();
  }
}
