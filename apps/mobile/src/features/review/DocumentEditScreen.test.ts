import { screen } from '@testing-library/react-native';
import type { DocumentPatch } from '@vault/domain';
import { createDocument, createLink, createOwner, createPosition } from '../../../test/api-owner';
import type { FakePlatform } from '../../../test/fakes/fake-platform';
import { renderSignedInApp } from '../../../test/render-app';
import { enterText, pressButton, selectOption } from '../../../test/user-actions';
import { openDocument, waitForDocumentRequest } from '../../../test/vault/vault-actions';

async function editDocument(fields: DocumentPatch) {
  const owner = await createOwner();
  const position = await createPosition(owner, { title: 'Technician' });
  const link = await createLink(owner, { positionIds: [position.id] });
  await createDocument(owner, { title: 'Original', ...fields });
  const phone = await renderSignedInApp(owner);
  await openDocument('Original');
  await pressButton(/^Edit/);
  return { phone, position, link };
}

async function saveAndGetPatch(phone: FakePlatform): Promise<unknown> {
  await pressButton('Save');
  return waitForDocumentRequest(phone, 'PATCH');
}

it.each<DocumentPatch>([
  { category: 'payslip', isPrivate: false },
  { certType: 'first_aid', issueDate: '2024-04-12' },
  { certType: 'first_aid', issueDate: '2024-04-12', validUntil: null },
  { certType: 'first_aid', issueDate: '2024-04-12', validUntil: '2030-01-01' },
])('sends only the changed title of %j', async (fields) => {
  const { phone } = await editDocument(fields);

  await enterText('Title', ' Renamed ');

  expect(await saveAndGetPatch(phone)).toEqual({ title: 'Renamed' });
});

it('requires a title', async () => {
  await editDocument({});

  await enterText('Title', ' ');
  await pressButton('Save');

  expect(await screen.findByText('Fill in this field.')).toBeOnTheScreen();
});

it('keeps a pay slip private when only its category is changed', async () => {
  const { phone } = await editDocument({ category: 'payslip', isPrivate: false });

  await selectOption('Category', 'Other');

  expect(await saveAndGetPatch(phone)).toEqual({ category: 'other', isPrivate: true });
});

it('names the live links that take a moved certificate', async () => {
  const { phone, position, link } = await editDocument({ category: 'certificate' });

  await selectOption('Position', /Technician/);

  expect(await saveAndGetPatch(phone)).toEqual({ positionId: position.id, linkIds: [link.id] });
});

it('keeps a moved document of unknown category out of live links', async () => {
  const { phone, position } = await editDocument({ category: 'other' });

  await selectOption('Position', /Technician/);

  expect(await saveAndGetPatch(phone)).toEqual({ positionId: position.id, linkIds: [] });
});
