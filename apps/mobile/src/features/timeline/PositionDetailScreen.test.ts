import { screen, waitFor } from '@testing-library/react-native';
import { createDocument, createOwner, createPosition, getSnapshot } from '../../../test/api-owner';
import { renderSignedInApp } from '../../../test/render-app';
import { pressButton } from '../../../test/user-actions';
import { waitForDocumentRequest } from '../../../test/vault/vault-actions';

async function openPosition() {
  const owner = await createOwner();
  const { id } = await createPosition(owner, { title: 'Electrician', organisation: 'Voltwerk' });
  await createDocument(owner, { title: 'Employer reference', positionId: id });
  await createDocument(owner, { title: 'School report', issueDate: '2010-07-01' });
  await createDocument(owner, { title: 'Contract', issuer: 'Voltwerk GmbH' });
  const phone = await renderSignedInApp(owner);
  await pressButton(/Electrician/);
  await screen.findByText('Delete position');
  return { owner, phone, positionId: id };
}

it('lists the documents of the position and no unrelated one', async () => {
  await openPosition();

  expect(screen.getByText('Employer reference')).toBeOnTheScreen();
  expect(screen.queryByText('School report')).toBeNull();
});

it('adds a suggested document to the position', async () => {
  const { phone, positionId } = await openPosition();

  await pressButton('Add to this position');
  await pressButton('Save');

  expect(await waitForDocumentRequest(phone, 'PATCH')).toEqual({ positionId, linkIds: [] });
});

it('unlinks the documents of a deleted position and keeps them', async () => {
  const { owner } = await openPosition();

  await pressButton('Delete position');

  expect(await screen.findByText('Add first position')).toBeOnTheScreen();
  await waitFor(async () =>
    expect(await getSnapshot(owner)).toMatchObject({
      positions: [],
      documents: Array(3).fill({ positionId: null }),
    }),
  );
});

it('says why the deletion failed', async () => {
  const { phone } = await openPosition();
  phone.disk.setFull(true);

  await pressButton('Delete position');

  expect(await screen.findByText(/^Your phone’s storage is full/)).toBeOnTheScreen();
});

it('keeps the position when the deletion is cancelled', async () => {
  const { phone } = await openPosition();
  phone.dialogs.queueAnswer(false);

  await pressButton('Delete position');

  expect(phone.dialogs.confirmations).toMatchObject([{ title: 'Delete this position?' }]);
  expect(screen.getByRole('heading', { name: 'Electrician' })).toBeOnTheScreen();
});
