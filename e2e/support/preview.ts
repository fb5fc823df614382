import type { Locator, Page } from '@playwright/test';
import { join } from 'node:path';

const SAMPLES_DIRECTORY = join(import.meta.dirname, '../../samples');

export async function openPreview(page: Page): Promise<void> {
  const url = process.env.TEST_PREVIEW_URL;
  if (!url) throw new Error('TEST_PREVIEW_URL is not set');
  await page.goto(url);
}

/** Clicks `button`, and answers the scanner or picker that it opens with a sample file. */
export async function selectSample(button: Locator, sampleName: string): Promise<void> {
  const [fileChooser] = await Promise.all([
    button.page().waitForEvent('filechooser'),
    button.click(),
  ]);
  await fileChooser.setFiles(join(SAMPLES_DIRECTORY, sampleName));
}
