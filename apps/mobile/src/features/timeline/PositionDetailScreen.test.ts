import { screen, waitFor } from '@testing-library/react-native';
import { createDocument, createOwner, createPosition, getSnapshot } from '../../../test/api-owner';
import { renderSignedInApp } from '../../../test/render-app';
import { pressButton } from '../../../test/user-actions';

async function openPosition() {
  const owner = await createOwner();
  const { id } = await createPosition(owner, { title: 'Electrician', organisation: 'Voltwerk' });
  await createDocument(owner, { title: 'Employer reference', positionId: id });
  await createDocument(owner, { title: 'School report' });
  const phone = await renderSignedInApp(owner);
  await pressButton(/Electrician/);
  await screen.findByText('Job · Voltwerk');
  return { owner, phone };
}

it('lists only the documents of the position', async () => {
  await openPosition();

  expect(screen.getByText('Employer reference')).toBeOnTheScreen();
  expect(screen.queryByText('School report')).toBeNull();
});

it('unlinks the documents of a deleted position and keeps them', async () => {
  const { owner } = await openPosition();

  await pressButton('Delete position');

  expect(await screen.findByText('Add first position')).toBeOnTheScreen();
  await waitFor(async () =>
    expect(await getSnapshot(owner)).toMatchObject({
      positions: [],
      documents: [{ positionId: null }, { positionId: null }],
    }),
  );
});

it('keeps the position when the deletion is cancelled', async () => {
  const { phone } = await openPosition();
  phone.dialogs.queueAnswer(false);

  await pressButton('Delete position');

  expect(phone.dialogs.confirmations).toMatchObject([{ title: 'Delete this position?' }]);
  expect(screen.getByText('Job · Voltwerk')).toBeOnTheScreen();
});
