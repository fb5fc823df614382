import type { Locator, Page } from '@playwright/test';

export async function openPreview(page: Page): Promise<void> {
  const url = process.env.TEST_PREVIEW_URL;
  if (!url) throw new Error('TEST_PREVIEW_URL is not set');
  await page.goto(url);
}

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name });
}

export async function enterText(page: Page, label: string, text: string): Promise<void> {
  await page.getByRole('textbox', { name: label }).fill(text);
}

export async function closeScreen(page: Page): Promise<void> {
  await page.getByLabel(/back$/).filter({ visible: true }).click();
}

/** Clicks `button`, and answers the file picker that it opens with `pdf`. */
export async function selectPdf(button: Locator, pdf: Buffer): Promise<void> {
  const [fileChooser] = await Promise.all([
    button.page().waitForEvent('filechooser'),
    button.click(),
  ]);
  await fileChooser.setFiles({ name: 'document.pdf', mimeType: 'application/pdf', buffer: pdf });
}
