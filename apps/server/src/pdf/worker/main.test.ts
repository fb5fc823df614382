import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { build } from 'esbuild';
import { expect, it, onTestFinished } from 'vitest';
import packageJson from '../../../package.json';
import { createTextPdf } from '../../../test/pdf/create-pdf';
import { recognizeText } from '../../../test/pdf/recognize-text';
import { TEST_POOL_OPTIONS } from '../../../test/pdf/test-pool';
import { createPdfProcessPool } from '../process-pool';

/** Inside the workspace, so that the bundle resolves its external packages. */
const CACHE_DIRECTORY = fileURLToPath(new URL('../../../node_modules/.cache', import.meta.url));

it('runs as an ESM bundle without a TypeScript loader', async () => {
  await mkdir(CACHE_DIRECTORY, { recursive: true });
  const outputDirectory = await mkdtemp(join(CACHE_DIRECTORY, 'pdf-worker-'));
  onTestFinished(() => rm(outputDirectory, { recursive: true }));
  const outfile = join(outputDirectory, 'pdf-worker.mjs');
  await build({
    entryPoints: [fileURLToPath(TEST_POOL_OPTIONS.workerUrl)],
    external: Object.keys(packageJson.dependencies).filter((name) => name !== '@vault/domain'),
    bundle: true,
    format: 'esm',
    platform: 'node',
    outfile,
  });
  const pool = createPdfProcessPool({
    ...TEST_POOL_OPTIONS,
    workerUrl: pathToFileURL(outfile),
    execArgv: [],
  });
  onTestFinished(() => pool.close());

  const { template } = await pool.preparePdf(await createTextPdf(['First aid course']), []);

  expect(await recognizeText(await pool.renderPage(template.bytes, 0))).toBe('First aid course\n');
});
