import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { expect, it, onTestFinished } from 'vitest';
import { bundleServer } from '../../../scripts/bundle-server';
import { createTextPdf } from '../../../test/pdf/create-pdf';
import { recognizeText } from '../../../test/pdf/recognize-text';
import { TEST_POOL_OPTIONS } from '../../../test/pdf/test-pool';
import { createPdfProcessPool } from '../process-pool';

it('runs as an ESM bundle without a TypeScript loader', async () => {
  // Inside the workspace, so that the bundle resolves its external packages.
  const outputUrl = new URL(`../../../.data/${randomUUID()}/`, import.meta.url);
  await bundleServer({}, fileURLToPath(outputUrl));
  onTestFinished(() => rm(outputUrl, { recursive: true }));
  const pool = createPdfProcessPool({
    ...TEST_POOL_OPTIONS,
    workerUrl: new URL('pdf-worker.js', outputUrl),
    execArgv: [],
  });
  onTestFinished(() => pool.close());

  const { template } = await pool.preparePdf(await createTextPdf(['First aid course']), []);

  expect(await recognizeText(await pool.renderPage(template.bytes, 0))).toBe('First aid course\n');
});
