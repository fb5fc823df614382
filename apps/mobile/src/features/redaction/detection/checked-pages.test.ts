import { screen } from '@testing-library/react-native';
import type { RecognizedPage } from '@vault/domain';
import {
  createDocument,
  createLink,
  createOwner,
  uploadFile,
  type Owner,
} from '../../../../test/api-owner';
import { createPdf } from '../../../../test/fixtures/files';
import { layOutCanvas } from '../../../../test/redaction/canvas-actions';
import { EMPTY_PAGE, LOWER_BOX, PERSONAL_PAGE } from '../../../../test/redaction/fixtures';
import {
  createRedactedDocument,
  waitForRedactedDocument,
} from '../../../../test/redaction/redaction-actions';
import { createSignedInPhone, renderApp, restartApp } from '../../../../test/render-app';
import { createRecognizedPage, FIRST_AID_PAGE } from '../../../../test/scanner/recognized-pages';
import { leaveScreen, openTab, pressButton } from '../../../../test/user-actions';

const NOTHING_FOUND = /^Nothing left to black out/;

let owner: Owner;

beforeEach(async () => {
  owner = await createOwner();
});

async function openLinkDetail(): Promise<void> {
  await openTab('Links');
  await pressButton('Nordwerk');
}

/** Opens a link that hides age and gender, on a phone that recognises `pages` in its document. */
async function renderLink(documentId: string, pages: (RecognizedPage | Error)[]) {
  await createLink(owner, { label: 'Nordwerk', documentIds: [documentId] });
  const phone = await createSignedInPhone(owner);
  phone.textRecognizer.setNextPages(pages);
  await renderApp(phone);
  await openLinkDetail();
  return phone;
}

async function renderLinkWithPages(pages: (RecognizedPage | Error)[]) {
  const { id } = await createDocument(owner, { pdf: await createPdf({ pageCount: pages.length }) });
  return { id, phone: await renderLink(id, pages) };
}

async function viewPageAndSave(): Promise<void> {
  await layOutCanvas();
  await pressButton('Save');
}

describe('a page without recognised text stays unchecked', () => {
  it('after "Black out in all"', async () => {
    await renderLinkWithPages([PERSONAL_PAGE, EMPTY_PAGE]);

    await pressButton('Black out in all');

    await waitForRedactedDocument(owner);
    expect(screen.getByText(/^Page 2 has not been read/)).toBeOnTheScreen();
  });

  it('after the editor has saved boxes on another page', async () => {
    await renderLinkWithPages([PERSONAL_PAGE, EMPTY_PAGE]);
    await pressButton(/^Shows/);
    await pressButton('Black out “23.08.1994”');

    await viewPageAndSave();

    await waitForRedactedDocument(owner);
    expect(await screen.findByText(/^Page 2 has not been read/)).toBeOnTheScreen();
  });

  it('when the document has boxes from Document Review or another phone', async () => {
    const { id } = await createRedactedDocument(owner, { redactions: [LOWER_BOX] });

    await renderLink(id, [EMPTY_PAGE]);

    expect(await screen.findByText('Not yet checked')).toBeOnTheScreen();
  });

  it('when the owner has checked only another page', async () => {
    await renderLinkWithPages([FIRST_AID_PAGE, EMPTY_PAGE, EMPTY_PAGE]);
    await pressButton(/^Pages 2, 3 have not been read/);

    await viewPageAndSave();

    expect(await screen.findByText(/^Page 3 has not been read/)).toBeOnTheScreen();
  });

  it('when the editor is left without saving', async () => {
    const { phone } = await renderLinkWithPages([EMPTY_PAGE]);
    await pressButton(/Check it yourself/);
    await layOutCanvas();

    await leaveScreen('Text lines');
    await restartApp(phone);
    await openLinkDetail();

    expect(await screen.findByText('Not yet checked')).toBeOnTheScreen();
  });

  it('when the owner has checked the same page of the previous file', async () => {
    const { id, phone } = await renderLinkWithPages([EMPTY_PAGE]);
    await pressButton(/Check it yourself/);
    await viewPageAndSave();
    await screen.findByText(NOTHING_FOUND);

    await uploadFile(owner, id, await createPdf({ text: 'Replacement' }));
    phone.device.setAppState('active');

    expect(await screen.findByText('Not yet checked')).toBeOnTheScreen();
  });
});

it('does not count a page as read for its page number alone', async () => {
  await renderLinkWithPages([FIRST_AID_PAGE, createRecognizedPage('Seite 2 von 2')]);

  expect(await screen.findByText(/^Page 2 has not been read/)).toBeOnTheScreen();
});

it.each([
  ['finds no text', [EMPTY_PAGE, EMPTY_PAGE]],
  ['fails', [new Error('Recognition failed'), EMPTY_PAGE]],
])('leads the owner through every page when recognition %s', async (_description, pages) => {
  await renderLinkWithPages(pages);
  await pressButton(/Check it yourself/);
  await layOutCanvas();

  await pressButton('Check page 2');
  await viewPageAndSave();

  expect(await screen.findByText(NOTHING_FOUND)).toBeOnTheScreen();
});
