import { screen, waitFor, waitForElementToBeRemoved } from '@testing-library/react-native';
import { createDocument, createLink, createOwner, getSnapshot } from '../../../../test/api-owner';
import { renderSignedInApp } from '../../../../test/render-app';
import { pressButton, pressControl } from '../../../../test/user-actions';
import { openDocument } from '../../../../test/vault/vault-actions';

const NOTICE_TITLE = '“Reference” is still shared';

async function openSharedDocument({ isConnected }: { isConnected: boolean }) {
  const owner = await createOwner({ tier: 'pro' });
  const { id } = await createDocument(owner, { title: 'Reference' });
  await createLink(owner, { label: 'Nordbrise', documentIds: [id] });
  const link = await createLink(owner, { label: 'Stadtwerke', documentIds: [id] });
  const phone = await renderSignedInApp(owner);
  phone.device.setConnected(isConnected);
  await openDocument('Reference');
  return { owner, phone, downloadUrl: `${link.url}/documents/${id}/download` };
}

async function makePrivate(): Promise<void> {
  await pressButton('Edit');
  await pressControl('switch', /Private/);
  await pressButton('Save');
}

it.each([
  [true, 'It will disappear from the links “Stadtwerke”, “Nordbrise”.'],
  [
    false,
    'The links “Stadtwerke”, “Nordbrise” still show it until the deletion reaches the server.',
  ],
])('names the links before deleting, with isConnected %s', async (isConnected, expectedText) => {
  const { phone } = await openSharedDocument({ isConnected });

  await pressButton('Delete');

  expect(phone.dialogs.confirmations[0]?.message).toContain(expectedText);
});

it('deletes the document on the server after the confirmation', async () => {
  const { owner } = await openSharedDocument({ isConnected: true });

  await pressButton('Delete');

  await screen.findByText('Your vault is empty');
  await waitFor(async () => expect((await getSnapshot(owner)).documents).toEqual([]));
});

it('says why the deletion failed', async () => {
  const { phone } = await openSharedDocument({ isConnected: true });
  await screen.findByRole('button', { name: 'Preview of the first page', busy: false });
  phone.disk.setFull(true);

  await pressButton('Delete');

  expect(await screen.findByText(/^Your phone’s storage is full/)).toBeOnTheScreen();
});

it('keeps the document when the confirmation is cancelled', async () => {
  const { phone } = await openSharedDocument({ isConnected: true });
  phone.dialogs.queueAnswer(false);

  await pressButton('Delete');

  expect(screen.getByRole('heading', { name: 'Reference' })).toBeVisible();
});

it.each([
  [['A', 'B', 'C'], /The links “.”, “.”, “.” still show it/],
  [['A', 'B', 'C', 'D'], /The links “.”, “.” and 2 others still show it/],
])('names at most three of the links %j in the notice', async (labels, expectedText) => {
  const owner = await createOwner({ tier: 'pro' });
  const { id } = await createDocument(owner, { title: 'Reference' });
  for (const label of labels) await createLink(owner, { label, documentIds: [id] });
  const phone = await renderSignedInApp(owner);
  phone.device.setConnected(false);
  await openDocument('Reference');

  await pressButton('Delete');

  expect(await screen.findByRole('alert', { name: NOTICE_TITLE })).toHaveTextContent(expectedText);
});

describe.each([
  { change: 'a deletion', saveChange: () => pressButton('Delete') },
  { change: '"make private"', saveChange: makePrivate },
])('while $change is queued offline', ({ saveChange }) => {
  it('says that the links still show the document', async () => {
    await openSharedDocument({ isConnected: false });

    await saveChange();

    expect(await screen.findByRole('alert', { name: NOTICE_TITLE })).toHaveTextContent(
      /links “Stadtwerke”, “Nordbrise” still show it/,
    );
  });

  it('keeps the notice until the server no longer serves the document', async () => {
    const { phone, downloadUrl } = await openSharedDocument({ isConnected: false });
    await saveChange();
    await screen.findByText(NOTICE_TITLE);

    phone.device.setConnected(true);
    await waitForElementToBeRemoved(() => screen.queryByText(NOTICE_TITLE));

    expect((await fetch(downloadUrl)).status).toBe(404);
  });
});
