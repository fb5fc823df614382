import { screen } from '@testing-library/react-native';
import type { LinkPatch } from '@vault/domain';
import {
  createDocument,
  createLink,
  createOwner,
  createPosition,
  type Owner,
} from '../../../../test/api-owner';
import { createPdf } from '../../../../test/fixtures/files';
import {
  BIRTH_DATE_BOX,
  EMPTY_PAGE,
  PERSONAL_PAGE,
  SALUTATION_BOX,
} from '../../../../test/redaction/fixtures';
import {
  createRedactedDocument,
  waitForRedactedDocument,
} from '../../../../test/redaction/redaction-actions';
import { renderSignedInApp, renderWithRecognizedPage } from '../../../../test/render-app';
import { createRecognizedPage } from '../../../../test/scanner/recognized-pages';
import { importPdf, sharePdf, waitForRecognition } from '../../../../test/scanner/scanner-actions';
import { openTab, pressButton, pressControl, selectOption } from '../../../../test/user-actions';
import { openDocument, waitForDocumentRequest } from '../../../../test/vault/vault-actions';

let owner: Owner;

beforeEach(async () => {
  owner = await createOwner();
});

async function createLiveLink(options: LinkPatch) {
  const position = await createPosition(owner, { title: 'Technician' });
  return createLink(owner, {
    positionIds: [position.id],
    hideAge: false,
    hideGender: false,
    ...options,
  });
}

async function reviewNewDocument(options: LinkPatch, page = PERSONAL_PAGE) {
  const link = await createLiveLink(options);
  const phone = await renderSignedInApp(owner);
  await sharePdf(phone, page);
  await waitForRecognition();
  await selectOption('Position', /Technician/);
  await selectOption('Category', 'Certificate');
  return { link, phone };
}

it.each([
  [{ hideAge: true }, [BIRTH_DATE_BOX]],
  [{ hideGender: true }, [SALUTATION_BOX]],
])('creates a document together with its boxes for a link with %j', async (options, expected) => {
  const { link, phone } = await reviewNewDocument(options);

  await pressButton('Save');

  const { fileSha256 } = await waitForRedactedDocument(owner);
  expect(await waitForDocumentRequest(phone, 'PUT')).toMatchObject({
    linkIds: [link.id],
    redactions: expected,
    redactedFileSha256: fileSha256,
  });
});

it('announces the boxes above Save', async () => {
  await reviewNewDocument({ hideAge: true, hideGender: true });

  expect(await screen.findByText('Will black out “23.08.1994”, “Frau”')).toBeOnTheScreen();
});

it('adds no box when the owner declines it', async () => {
  const { phone } = await reviewNewDocument({ hideAge: true });

  await pressControl('switch', 'Black out “23.08.1994”');
  await pressButton('Save');

  expect(await waitForDocumentRequest(phone, 'PUT')).not.toHaveProperty('redactions');
});

it('adds no box when the link hides nothing', async () => {
  const { phone } = await reviewNewDocument({ hideAge: false, hideGender: false });

  await pressButton('Save');

  expect(await waitForDocumentRequest(phone, 'PUT')).not.toHaveProperty('redactions');
});

it.each([
  ['in the form', 'Not yet checked'],
  ['above Save', 'Not every page is checked'],
])('warns %s of a page without recognised text', async (_location, expected) => {
  await reviewNewDocument({ hideAge: true }, EMPTY_PAGE);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('moves a document into a live link together with its boxes', async () => {
  const link = await createLiveLink({ hideAge: true });
  await createDocument(owner, { title: 'Diploma' });
  const phone = await renderWithRecognizedPage(owner, PERSONAL_PAGE);
  await openDocument('Diploma');
  await pressButton(/^Edit/);

  await selectOption('Position', /Technician/);
  await screen.findByText('Black out “23.08.1994”');
  await pressButton('Save');

  expect(await waitForDocumentRequest(phone, 'PATCH')).toMatchObject({
    linkIds: [link.id],
    redactions: [BIRTH_DATE_BOX],
  });
});

it.each([
  ['never had boxes', undefined],
  ['had its boxes removed', []],
])(
  'covers the birth date in the replacement of a shared file that %s',
  async (_description, redactions) => {
    const { id } = await createRedactedDocument(owner, { title: 'Diploma', redactions });
    await createLink(owner, { documentIds: [id], hideAge: true, hideGender: false });
    const phone = await renderWithRecognizedPage(owner, PERSONAL_PAGE);
    await openDocument('Diploma');
    await pressButton(/^Replace/);

    await importPdf(phone, await createPdf());
    await pressButton('Replace file');

    expect(await waitForRedactedDocument(owner)).toMatchObject({
      fileVersion: 2,
      redactions: [BIRTH_DATE_BOX],
    });
  },
);

describe('when a pay slip replaces a shared file', () => {
  beforeEach(async () => {
    const page = createRecognizedPage('Gehaltsabrechnung', 'Geburtsdatum: 23.08.1994');
    const { id } = await createDocument(owner, { title: 'Diploma' });
    await createLink(owner, { documentIds: [id], hideAge: true });
    const phone = await renderWithRecognizedPage(owner, page);
    await openDocument('Diploma');
    await pressButton(/^Replace/);
    await importPdf(phone, await createPdf());
    await screen.findByText('This looks like a pay slip or an identity document.');
  });

  it('offers no box, because the private document leaves its links', () => {
    expect(screen.queryByText('Black out “23.08.1994”')).not.toBeOnTheScreen();
  });

  it('offers a box when the owner declines Private', async () => {
    await pressControl('switch', 'Private');

    expect(await screen.findByText('Black out “23.08.1994”')).toBeOnTheScreen();
  });
});

it('covers the birth date in the renewal of a shared certificate', async () => {
  const { id } = await createDocument(owner, { certType: 'first_aid', issueDate: '2022-05-01' });
  await createLink(owner, { documentIds: [id], hideAge: true, hideGender: false });
  const phone = await renderWithRecognizedPage(owner, PERSONAL_PAGE);
  await openTab('Reminders');
  await pressButton(/Add renewal/);
  await importPdf(phone, await createPdf());
  await waitForRecognition();

  await pressButton('Save');

  expect((await waitForRedactedDocument(owner)).redactions).toEqual([BIRTH_DATE_BOX]);
});
