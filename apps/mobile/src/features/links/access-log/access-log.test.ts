import { screen } from '@testing-library/react-native';
import { callApi, createDocument, createLink } from '../../../../test/api-owner';
import { findPlansScreen, renderLinkDetail } from '../../../../test/links/link-actions';
import { createFairLink, createNamedOwner } from '../../../../test/links/link-owner';
import { createRecipient, submitContact } from '../../../../test/links/recipient';
import { renderSignedInApp, restartApp } from '../../../../test/render-app';
import { openTab, pressButton } from '../../../../test/user-actions';

async function createSharedDocument() {
  const owner = await createNamedOwner('pro');
  const document = await createDocument(owner, { title: 'Reference' });
  const link = await createLink(owner, { recipientName: 'Jane Doe', documentIds: [document.id] });
  return { owner, link, documentPath: `/documents/${document.id}` };
}

it('groups events by visitor, newest first', async () => {
  const { owner, link, documentPath } = await createSharedDocument();
  const firstVisitor = createRecipient(link);
  await firstVisitor.readPage();
  await createRecipient(link).readPage('/download');
  await firstVisitor.readPage(documentPath);
  await firstVisitor.readPage(`${documentPath}/download`);
  await renderLinkDetail(owner, link);

  await pressButton('Access log');

  await screen.findByText('Jane Doe · Visitor 1');
  expect(screen.root).toHaveTextContent(
    /Visitor 1.*ReferenceDownloaded.*ReferenceViewed.*Opened the link.*Visitor 2.*All documents as one PDF/,
  );
});

it('remarks on a mail scanner only for a lone open', async () => {
  const { owner, link, documentPath } = await createSharedDocument();
  await createRecipient(link).readPage();
  const reader = createRecipient(link);
  await reader.readPage();
  await reader.readPage(documentPath);
  await renderLinkDetail(owner, link);

  await pressButton('Access log');

  expect(await screen.findAllByText(/mail scanner/)).toHaveLength(1);
  expect(screen.root).toHaveTextContent(/Visitor 2.*Visitor 1.*mail scanner/);
});

it('shows a failed PIN', async () => {
  const owner = await createNamedOwner('pro');
  const link = await createLink(owner, { pin: '004711' });
  await createRecipient(link).submitForm('/pin', { pin: '1234' });
  await renderLinkDetail(owner, link);

  await pressButton('Access log');

  expect(await screen.findByText('Entered a wrong PIN')).toBeOnTheScreen();
});

it('keeps the event of a deleted document', async () => {
  const { owner, link, documentPath } = await createSharedDocument();
  await createRecipient(link).readPage(`${documentPath}/download`);
  await callApi(owner, 'DELETE', `/v1${documentPath}`);
  await renderLinkDetail(owner, link);

  await pressButton('Access log');

  expect(await screen.findByText('Deleted document')).toBeOnTheScreen();
});

it('translates the label of an anonymous fair visitor and names a contact', async () => {
  const owner = await createNamedOwner('pro');
  const link = await createFairLink(owner);
  await createRecipient(link).readPage();
  await submitContact(link, { name: 'Jane Doe', company: 'Nordwerk' });
  const phone = await renderSignedInApp(owner);
  phone.device.setLanguageTags(['de-DE']);
  await restartApp(phone);

  await openTab('Links');
  await pressButton(link.label);
  await pressButton('Zugriffsprotokoll');

  expect(await screen.findByText('Besucher 1')).toBeOnTheScreen();
  expect(screen.getByText('Jane Doe, Nordwerk · Besucher 2')).toBeOnTheScreen();
});

it('appends the older page on request', async () => {
  const { owner, link } = await createSharedDocument();
  const visitor = createRecipient(link);
  for (let index = 0; index < 101; index += 1) await visitor.readPage();
  await renderLinkDetail(owner, link);
  await pressButton('Access log');
  await screen.findByText('The latest 100 entries');

  await pressButton('Show older entries');

  expect(await screen.findByText('101 entries')).toBeOnTheScreen();
  expect(screen.queryByText('Show older entries')).toBeNull();
});

it('offers Retry after a failed request', async () => {
  const { owner, link } = await createSharedDocument();
  const phone = await renderLinkDetail(owner, link);
  phone.network.loseRequest({ path: /\/events/ });
  await pressButton('Access log');

  await pressButton('Retry');

  expect(await screen.findByText('Not opened yet')).toBeOnTheScreen();
});

it('loads the log when the connection returns', async () => {
  const { owner, link } = await createSharedDocument();
  const phone = await renderLinkDetail(owner, link);
  phone.device.setConnected(false);
  await pressButton('Access log');
  await screen.findByText('Needs connection');

  phone.device.setConnected(true);

  expect(await screen.findByText('Not opened yet')).toBeOnTheScreen();
});

it('opens the plans screen on the free tier', async () => {
  const owner = await createNamedOwner('free');
  await renderLinkDetail(owner, await createLink(owner));

  await pressButton('Access log');

  expect(await findPlansScreen()).toBeOnTheScreen();
});
