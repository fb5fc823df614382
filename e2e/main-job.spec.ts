import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { expect, test, type Locator, type Page } from '@playwright/test';
import { createTextPdf } from '../apps/server/test/pdf/create-pdf';
import { extractPageTexts } from '../apps/server/test/pdf/read-pdf';
import { captureMailedCode } from '../apps/server/test/test-api';
import { closeScreen, enterText, getButton, openPreview, selectPdf } from './support/preview';

// Vite's first build and text recognition take minutes on a slow machine.
const TEST_TIMEOUT_MS = 600_000;

const POSITION_TITLE = 'Electrician';

async function createAccount(app: Page): Promise<void> {
  const email = `${randomUUID()}@example.com`;
  await enterText(app, 'E-mail address', email);
  const code = await captureMailedCode(email, () => getButton(app, 'Send me a code').click());
  await enterText(app, '6-digit code', code);
  await app.keyboard.press('Enter');
}

async function addPosition(app: Page): Promise<void> {
  await getButton(app, 'Add first position').click();
  await enterText(app, 'Title', POSITION_TITLE);
  await getButton(app, 'Start month').click();
  await getButton(app, '2019').click();
  await getButton(app, 'Mar').click();
  await getButton(app, 'Save').click();
}

async function importPdf(app: Page, title: string, pdf: Buffer): Promise<void> {
  await getButton(app, POSITION_TITLE).click();
  await getButton(app, 'Add document').click();
  await selectPdf(getButton(app, 'Import PDF'), pdf);
  await app.getByText(/^Text read|^Nothing was recognised/).waitFor();
  await enterText(app, 'Title', title);
  await getButton(app, /^Save$/).click();
  await getButton(app, title).waitFor();
  await closeScreen(app);
}

async function waitForUpload(app: Page): Promise<void> {
  await app.waitForResponse(
    (response) => response.request().method() === 'PUT' && response.url().includes('/v1/uploads/'),
  );
}

async function purchasePro(app: Page): Promise<void> {
  await app.getByTestId('tab-Profile').click();
  await getButton(app, 'Upgrade').click();
  await getButton(app, 'Get Pro').click();
  await getButton(app, 'Manage subscription').waitFor();
}

/** Resolves to the browser tab in which the preview's share sheet opens the link. */
async function shareLink(app: Page, recipientName: string): Promise<Page> {
  await app.getByTestId('tab-Links').click();
  await getButton(app, 'New link').click();
  await enterText(app, 'Your name', 'Mara Lindqvist');
  await enterText(app, 'Label', 'Nordwerk');
  await enterText(app, 'Recipient name', recipientName);
  await getButton(app, 'Select all').click();
  const popup = app.waitForEvent('popup');
  await getButton(app, 'Create link').click();
  return popup;
}

async function downloadPdf(control: Locator): Promise<Buffer> {
  const [download] = await Promise.all([control.page().waitForEvent('download'), control.click()]);
  return readFile(await download.path());
}

async function withdrawLink(app: Page): Promise<void> {
  app.once('dialog', (dialog) => dialog.accept());
  await getButton(app, 'Withdraw').click();
  await app.getByText('Nobody can open this link any more.').waitFor();
}

async function createApplicationPdf(app: Page): Promise<Buffer> {
  await app.getByTestId('tab-Vault').click();
  await getButton(app, 'Application PDF').click();
  await getButton(app, 'Select all except private').click();
  await getButton(app, 'Continue').click();
  await getButton(app, 'Create PDF').click();
  return downloadPdf(getButton(app, 'Share PDF'));
}

test.beforeEach(async ({ page: app }) => {
  test.setTimeout(TEST_TIMEOUT_MS);
  await openPreview(app);
  await createAccount(app);
  await addPosition(app);
});

test('a new user shares a watermarked PDF until the link is withdrawn', async ({ page: app }) => {
  const upload = waitForUpload(app);
  await importPdf(app, 'Reference', await createTextPdf(['One', 'Two', 'Three']));
  await upload;
  await purchasePro(app);

  const recipientPage = await shareLink(app, 'Jane Doe');
  const pdf = await downloadPdf(recipientPage.getByRole('link', { name: 'Download PDF' }));

  expect(await extractPageTexts(pdf)).toEqual(
    Array(3).fill(expect.stringContaining('Shared with Jane Doe')),
  );

  await withdrawLink(app);
  await recipientPage.reload();

  await expect(recipientPage.getByRole('heading')).toHaveText('This link is no longer available');
});

test('an application PDF includes a PDF imported offline', async ({ context, page: app }) => {
  await importPdf(app, 'Reference', await createTextPdf(['Online']));
  await context.setOffline(true);
  await importPdf(app, 'Licence', await createTextPdf(['Offline']));
  await context.setOffline(false);

  const pdf = await createApplicationPdf(app);

  expect(await extractPageTexts(pdf)).toContain('Offline');
});
