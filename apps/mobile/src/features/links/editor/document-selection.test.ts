import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { callApi, createDocument, createPosition, getSnapshot } from '../../../../test/api-owner';
import { renderNewLinkEditor, submitLink } from '../../../../test/links/link-actions';
import { createNamedOwner, getNewestLink } from '../../../../test/links/link-owner';
import { pressButton, pressControl } from '../../../../test/user-actions';

async function renderEditorWithPosition() {
  const owner = await createNamedOwner('free');
  const { id: positionId } = await createPosition(owner, { title: 'Electrician' });
  const reference = await createDocument(owner, { title: 'Reference', positionId });
  const licence = await createDocument(owner, { title: 'Licence', positionId });
  const phone = await renderNewLinkEditor(owner);
  return { owner, phone, positionId, reference, licence };
}

it('groups documents by position from the newest, with unlinked ones last', async () => {
  const owner = await createNamedOwner('free');
  const position = await createPosition(owner, { title: 'Apprentice', startMonth: '2015-08' });
  await createPosition(owner, { title: 'Foreman', startMonth: '2023-01' });
  await createDocument(owner, { title: 'Diploma', positionId: position.id });
  await createDocument(owner, { title: 'CV' });

  await renderNewLinkEditor(owner);

  expect(screen.root).toHaveTextContent(/Select all.*Foreman.*Apprentice.*Diploma.*Unlinked.*CV/);
});

it('shares a checked document and its position, but no other document', async () => {
  const { owner, positionId, reference } = await renderEditorWithPosition();

  await pressControl('checkbox', 'Reference');
  await submitLink('Create link');

  expect(await getNewestLink(owner)).toMatchObject({
    documentIds: [reference.id],
    positionIds: [positionId],
  });
});

it('checks the position of a checked document', async () => {
  await renderEditorWithPosition();

  await pressControl('checkbox', 'Reference');

  expect(screen.getByRole('checkbox', { name: 'Electrician' })).toBeChecked();
});

it('leads to the Scanner when there is no document to share', async () => {
  await renderNewLinkEditor(await createNamedOwner('free'));

  await pressButton('Add document');

  expect(await screen.findByRole('button', { name: 'Import PDF' })).toBeOnTheScreen();
});

it('selects the documents of a checked position', async () => {
  await renderEditorWithPosition();

  await pressControl('checkbox', 'Electrician');

  expect(screen.getByText(/^2 of 2 selected/)).toBeOnTheScreen();
});

it('deselects the documents of an unchecked position', async () => {
  await renderEditorWithPosition();
  await pressControl('checkbox', 'Reference');

  await pressControl('checkbox', 'Electrician');

  expect(screen.queryAllByRole('checkbox', { checked: true })).toHaveLength(0);
});

it('shares a position that has no document', async () => {
  const owner = await createNamedOwner('free');
  const position = await createPosition(owner, { title: 'Electrician' });
  await renderNewLinkEditor(owner);

  await pressControl('checkbox', 'Electrician');
  await submitLink('Create link');

  expect((await getNewestLink(owner)).positionIds).toEqual([position.id]);
});

it('undoes "Select all" with "Deselect all"', async () => {
  await renderEditorWithPosition();
  await pressButton('Select all');

  await pressButton('Deselect all');

  expect(screen.queryAllByRole('checkbox', { checked: true })).toHaveLength(0);
});

it.each([{ isPrivate: true }, { category: 'id' as const }])(
  'does not offer a document with %j',
  async (fields) => {
    const owner = await createNamedOwner('free');
    await createDocument(owner, fields);

    await renderNewLinkEditor(owner);

    expect(screen.queryAllByRole('checkbox')).toHaveLength(0);
  },
);

it('marks only the document whose file is not uploaded', async () => {
  const owner = await createNamedOwner('free');
  await createDocument(owner, { title: 'Reference' });
  await callApi(owner, 'PUT', `/v1/documents/${randomUUID()}`, { title: 'CV', category: 'cv' });

  await renderNewLinkEditor(owner);

  expect(screen.getByRole('checkbox', { name: 'Not uploaded yet' })).toHaveTextContent(/^CV/);
});

it('omits a selected document that another phone made private before the save', async () => {
  const { owner, reference, licence } = await renderEditorWithPosition();
  await pressButton('Select all');
  await callApi(owner, 'PATCH', `/v1/documents/${licence.id}`, { isPrivate: true });

  await submitLink('Create link');

  expect((await getNewestLink(owner)).documentIds).toEqual([reference.id]);
});

it('creates no link without documents when the owner declines the question', async () => {
  const { owner, phone } = await renderEditorWithPosition();
  phone.dialogs.queueAnswer(false);

  await pressButton('Create link');

  await screen.findByRole('button', { name: 'Create link', busy: false });
  expect(phone.dialogs.confirmations).toMatchObject([
    { title: 'Create a link without documents?' },
  ]);
  expect((await getSnapshot(owner)).links).toEqual([]);
});

it('keeps the selection while a long list is hidden', async () => {
  const owner = await createNamedOwner('pro');
  for (let index = 0; index < 13; index += 1) {
    await callApi(owner, 'PUT', `/v1/documents/${randomUUID()}`, { title: 'CV', category: 'cv' });
  }
  await renderNewLinkEditor(owner);
  await pressButton('Select all');

  await pressButton('Hide list');

  expect(screen.queryAllByRole('checkbox')).toHaveLength(0);
  expect(screen.getByText(/^13 of 13 selected/)).toBeOnTheScreen();
});
