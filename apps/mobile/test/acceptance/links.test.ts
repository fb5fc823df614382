import { screen, waitFor } from '@testing-library/react-native';
import { createDocument, createLink, createPosition } from '../api-owner';
import { createPdf } from '../fixtures/files';
import {
  findPlansScreen,
  renderFairMode,
  renderLinkDetail,
  renderLinksTab,
  renderNewLinkEditor,
  submitLink,
} from '../links/link-actions';
import { createFairLink, createNamedOwner, getNewestLink } from '../links/link-owner';
import { readPageTexts } from '../links/read-page-texts';
import { createRecipient, downloadAsRecipient, submitContact } from '../links/recipient';
import { renderSignedInApp } from '../render-app';
import { FIRST_AID_PAGE } from '../scanner/recognized-pages';
import { createJpegs, scanImages, waitForRecognition } from '../scanner/scanner-actions';
import { enterText, pressButton, pressControl } from '../user-actions';

it('opens the plans screen for a second link on the free tier', async () => {
  const owner = await createNamedOwner('free');
  await createLink(owner);
  await renderLinksTab(owner);

  await pressButton('New link');

  expect(await findPlansScreen()).toBeOnTheScreen();
});

it('neither offers a pay slip in Link Editor nor serves it through the link', async () => {
  const owner = await createNamedOwner('free');
  const { id: positionId } = await createPosition(owner);
  const paySlip = await createDocument(owner, {
    title: 'Pay slip',
    category: 'payslip',
    positionId,
  });
  const reference = await createDocument(owner, { title: 'Reference', positionId });
  await renderNewLinkEditor(owner);

  expect(screen.getByRole('checkbox', { name: 'Reference' })).toBeOnTheScreen();
  expect(screen.queryByText('Pay slip')).toBeNull();

  await pressButton('Select all');
  await submitLink('Create link');

  const link = await getNewestLink(owner);
  expect((await downloadAsRecipient(link, reference.id)).status).toBe(200);
  expect((await downloadAsRecipient(link, paySlip.id)).status).toBe(404);
});

it('shows a document that is added to a position of a live link', async () => {
  const owner = await createNamedOwner('free');
  const position = await createPosition(owner, { title: 'Electrician' });
  const link = await createLink(owner, { positionIds: [position.id], includeNewDocuments: true });
  const phone = await renderSignedInApp(owner);
  phone.textRecognizer.setNextPages([FIRST_AID_PAGE]);

  await pressButton(/Electrician/);
  await pressButton('Add document');
  await scanImages(phone, await createJpegs(1));
  await pressButton('Continue');
  await waitForRecognition();
  await enterText('Title', 'First aid course');
  await pressButton('Save');

  const recipient = createRecipient(link);
  await waitFor(async () => expect(await recipient.readPage()).toContain('First aid course'));
});

it('ends access when a link is withdrawn', async () => {
  const owner = await createNamedOwner('free');
  const link = await createLink(owner);
  await renderLinkDetail(owner, link);

  await pressButton('Withdraw');

  expect(await screen.findByText('Withdrawn')).toBeOnTheScreen();
  expect(await createRecipient(link).readPage()).toContain('This link is no longer available');
});

it('stamps "Shared with Jane Doe" on every downloaded page', async () => {
  const owner = await createNamedOwner('pro');
  const pdf = await createPdf({ pageCount: 3 });
  const document = await createDocument(owner, { title: 'Reference', pdf });
  await renderNewLinkEditor(owner);

  await enterText('Recipient name', 'Jane Doe');
  await pressControl('checkbox', 'Reference');
  await submitLink('Create link');

  const link = await getNewestLink(owner);
  const response = await downloadAsRecipient(link, document.id);
  expect(await readPageTexts(new Uint8Array(await response.arrayBuffer()))).toEqual(
    Array(3).fill(expect.stringContaining('Shared with Jane Doe')),
  );
});

it('exports two fair contacts as a header and two quoted rows', async () => {
  const owner = await createNamedOwner('pro');
  const link = await createFairLink(owner);
  await submitContact(link, { company: 'Nordwerk', name: 'Jane Doe', email: 'jane@example.com' });
  await submitContact(link, {
    company: 'Müller; "Söhne", KG',
    name: 'Ali',
    email: 'ali@example.com',
    note: '+49 40 123',
  });
  const phone = await renderFairMode(owner);

  await pressButton('Contacts');
  await pressButton('Export CSV');

  await waitFor(() => expect(phone.sharing.sharedFiles).toHaveLength(1));
  const csv = String(phone.sharing.sharedFiles[0]?.bytes);
  expect(csv.replace(/\d{4}-\d\d-\d\dT[\d:.]+Z/g, 'TIMESTAMP').split('\r\n')).toEqual([
    '\uFEFFcompany,name,email,note,captured_at',
    `"Müller; ""Söhne"", KG","Ali","ali@example.com","'+49 40 123","TIMESTAMP"`,
    '"Nordwerk","Jane Doe","jane@example.com","","TIMESTAMP"',
    '',
  ]);
});
