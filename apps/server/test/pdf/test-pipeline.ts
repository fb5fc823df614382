import type { Redaction } from '@vault/domain';
import { afterAll } from 'vitest';
import type { PdfProcessor, PdfTemplate } from '../../src/pdf/pdf-processor';
import { createPdfProcessPool } from '../../src/pdf/process-pool';
import { createWatermarker } from '../../src/pdf/watermark';
import { TEST_POOL_OPTIONS } from './test-pool';

interface TestPipeline {
  processor: PdfProcessor;
  createTemplate: (original: Uint8Array, redactions?: Redaction[]) => Promise<PdfTemplate>;
  /** Stamps with the date 2027-01-07. */
  stampTemplate: (template: PdfTemplate, recipientName: string) => Buffer;
}

/** Starts a real process pool that closes after the calling file's tests. */
export function createTestPipeline(): TestPipeline {
  const processor = createPdfProcessPool(TEST_POOL_OPTIONS);
  const watermarker = createWatermarker();
  afterAll(() => processor.close());
  return {
    processor,
    createTemplate: async (original, redactions = []) =>
      (await processor.preparePdf(original, redactions)).template,
    stampTemplate({ bytes, placeholder }, recipientName) {
      const stamped = Buffer.from(bytes);
      const overlay = watermarker.createOverlay(placeholder, { recipientName, date: '2027-01-07' });
      stamped.set(overlay, placeholder.offset);
      return stamped;
    },
  };
}
