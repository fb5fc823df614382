import { AxeBuilder } from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';
import type { LinkPatch } from '@vault/domain';
import { createTextPdf } from '../apps/server/test/pdf/create-pdf';
import { extractPageTexts } from '../apps/server/test/pdf/read-pdf';
import { createHttpOwner, type HttpOwner } from '../apps/server/test/recipient/http-owner';
import { createSampleCareer } from '../apps/server/test/recipient/sample-career';
import { getTestApiUrl } from '../apps/server/test/test-api';

let owner: HttpOwner;
let documentIds: string[];

test.beforeAll(async () => {
  owner = await createHttpOwner();
  documentIds = await createSampleCareer(owner, await createTextPdf(['One', 'Two', 'Three']));
});

async function openLink(page: Page, fields: LinkPatch = {}) {
  const { url } = await owner.createLink({ documentIds, ...fields });
  return page.goto(url);
}

async function openDocument(page: Page): Promise<void> {
  const { url } = await owner.createLink({ documentIds });
  await page.goto(`${url}/documents/${String(documentIds[0])}`);
}

async function submitForm(page: Page, fields: Record<string, string>): Promise<void> {
  for (const [name, value] of Object.entries(fields)) await page.locator(`#${name}`).fill(value);
  await Promise.all([page.waitForEvent('load'), page.getByRole('button').click()]);
}

const PAGE_OPENERS: Record<string, (page: Page) => Promise<unknown>> = {
  'link with a long word': (page) => openLink(page, { message: 'Weiterbildung'.repeat(10) }),
  'link without documents': (page) => openLink(page, { documentIds: [] }),
  'contact form with an error': async (page) => {
    await openLink(page, { isFair: true, fairName: 'Jobmesse Bremen' });
    await submitForm(page, { company: 'Nordwerk', name: 'Jane Doe', email: 'jane' });
  },
  document: openDocument,
  'wrong PIN': async (page) => {
    await openLink(page, { pin: '482913' });
    await submitForm(page, { pin: '0000' });
  },
  unavailable: (page) => page.goto(`${getTestApiUrl()}/s/unknown`),
  'privacy notice': (page) => page.goto(`${getTestApiUrl()}/privacy`),
  'account deletion': (page) => page.goto(`${getTestApiUrl()}/account/delete`),
};

for (const [locale, colorScheme] of [
  ['en-GB', 'light'],
  ['de-DE', 'dark'],
] as const) {
  test.describe(`at 320 px, in ${locale} and ${colorScheme} mode`, () => {
    test.use({ locale, colorScheme, viewport: { width: 320, height: 568 } });

    for (const [name, openPage] of Object.entries(PAGE_OPENERS)) {
      test(`the page "${name}" has no axe violation and no horizontal overflow`, async ({
        page,
      }) => {
        await openPage(page);

        expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
        await expect(page.locator('html')).toHaveJSProperty('scrollWidth', 320);
      });
    }
  });
}

test('the page of 20 documents is one request of at most 15 KB', async ({ page }) => {
  const response = await openLink(page);

  expect(await page.requests()).toHaveLength(1);
  expect((await response?.body())?.length).toBeLessThanOrEqual(15_000);
});

test('the content security policy allows the stylesheet', async ({ page }) => {
  await openLink(page);

  await expect(page.locator('body')).toHaveCSS('background-color', 'rgb(233, 239, 242)');
});

test('a printout keeps only the contact links', async ({ page }) => {
  await openLink(page, { isFair: true });
  await page.emulateMedia({ media: 'print' });

  await expect(page.getByRole('link')).toHaveText([
    'mara.lindqvist@example.com',
    '+49 421 5550123',
  ]);
});

test('a printout of a 3-page document has 3 pages', async ({ page }) => {
  await openDocument(page);

  expect(await extractPageTexts(await page.pdf({ format: 'A4' }))).toHaveLength(3);
});

test.describe('at 360 px without JavaScript', () => {
  test.use({ javaScriptEnabled: false, viewport: { width: 360, height: 740 } });

  test('a 3-page document shows 3 pages', async ({ page }) => {
    await openLink(page);
    await page.getByRole('link', { name: 'View' }).first().click();

    await expect(page.getByRole('img')).toHaveCount(3);
    for (const image of await page.getByRole('img').all()) {
      await expect(image).toHaveJSProperty('naturalHeight', 1754);
    }
  });

  test("a tap on a document's title opens it", async ({ page }) => {
    await openLink(page);
    await page
      .getByRole('listitem')
      .first()
      .click({ position: { x: 100, y: 20 } });

    await expect(page.getByRole('heading', { level: 1 })).toHaveText('Curriculum vitae');
  });

  test('the keyboard alone enters the PIN and downloads a document', async ({ page }) => {
    await openLink(page, { pin: '048291', documentIds: documentIds.slice(0, 1) });
    await expect(page.getByLabel('PIN')).toBeFocused();
    await Promise.all([page.waitForEvent('load'), page.keyboard.type('048291\n')]);
    const download = page.waitForEvent('download');

    // The e-mail address, the phone number and View precede Download PDF.
    for (const key of ['Tab', 'Tab', 'Tab', 'Tab', 'Enter']) await page.keyboard.press(key);

    expect((await download).suggestedFilename()).toBe('Curriculum vitae.pdf');
  });

  test('a form error moves the focus to its field and keeps the input', async ({ page }) => {
    await openLink(page, { isFair: true });
    await submitForm(page, {
      company: 'Nordwerk',
      name: 'Jane Doe',
      email: 'jane',
      note: 'Hall 4\nStand 12',
    });

    await expect(page.getByLabel('E-mail')).toBeFocused();
    await expect(page.getByLabel('Note')).toHaveValue('Hall 4\nStand 12');
  });

  test('sending the contact form shows a confirmation', async ({ page }) => {
    await openLink(page, { isFair: true });
    await submitForm(page, { company: 'Nordwerk', name: 'Jane Doe', email: 'jane@example.com' });

    await expect(page.getByRole('status')).toHaveText('Thank you. Your contact details were sent.');
  });
});
