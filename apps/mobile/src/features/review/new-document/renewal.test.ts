import { screen, waitFor } from '@testing-library/react-native';
import type { RecognizedPage } from '@vault/domain';
import {
  createDocument,
  createLink,
  createOwner,
  getSnapshot,
  type Owner,
} from '../../../../test/api-owner';
import type { FakePlatform } from '../../../../test/fakes/fake-platform';
import { renderWithRecognizedPage } from '../../../../test/render-app';
import { FIRST_AID_PAGE } from '../../../../test/scanner/recognized-pages';
import { createJpegs, scanImages, waitForUpload } from '../../../../test/scanner/scanner-actions';
import { openTab, pressButton, pressControl } from '../../../../test/user-actions';

let owner: Owner;
let oldDocumentId: string;
let phone: FakePlatform;
let finishRecognition: () => void;

beforeEach(async () => {
  owner = await createOwner({ tier: 'pro' });
  const oldDocument = await createDocument(owner, {
    title: 'First aid course',
    certType: 'first_aid',
    issueDate: '2022-05-01',
    reminderLeadDays: 14,
  });
  oldDocumentId = oldDocument.id;
  await createLink(owner, { documentIds: [oldDocumentId] });
  const page = new Promise<RecognizedPage>((resolve) => {
    finishRecognition = () => resolve(FIRST_AID_PAGE);
  });
  phone = await renderWithRecognizedPage(owner, page);
  await openTab('Reminders');
  await pressButton(/Add renewal/);
  await scanImages(phone, await createJpegs(1));
  await pressButton('Continue');
});

async function saveRenewal(): Promise<void> {
  finishRecognition();
  await pressButton('Save');
  await screen.findByText('Shared in');
}

async function getSharedDocumentIds(): Promise<string[]> {
  return (await getSnapshot(owner)).links.flatMap(({ documentIds }) => documentIds);
}

it('cannot be saved before its text is read', async () => {
  expect(await screen.findByRole('button', { name: 'Save' })).toBeDisabled();
});

it("takes the old certificate's title and lead time, with the new dates", async () => {
  await saveRenewal();

  expect(await waitForUpload(owner, 2)).toMatchObject({
    title: 'First aid course',
    reminderLeadDays: 14,
    validUntil: '2026-04-12',
  });
});

it("dismisses the old certificate's reminder", async () => {
  await saveRenewal();

  await waitFor(async () => {
    const { reminders } = await getSnapshot(owner);
    expect(reminders.find(({ documentId }) => documentId === oldDocumentId)?.state).toBe(
      'dismissed',
    );
  });
});

it('swaps the certificates in the link when the user agrees', async () => {
  await saveRenewal();

  const newDocument = await waitForUpload(owner, 2);
  expect(await getSharedDocumentIds()).toEqual([newDocument.id]);
});

it('leaves the link unchanged when the user declines', async () => {
  phone.dialogs.queueAnswer(false);

  await saveRenewal();

  expect(await getSharedDocumentIds()).toEqual([oldDocumentId]);
});

it('does not offer to swap in a private renewal', async () => {
  await pressControl('switch', /^Private/);
  phone.dialogs.queueAnswer(false);

  await saveRenewal();

  expect(phone.dialogs.confirmations).toMatchObject([{ title: 'Protect your private documents?' }]);
});

it('saves offline and says that the links still show the old certificate', async () => {
  phone.device.setConnected(false);
  phone.dialogs.queueAnswer(true);
  phone.dialogs.queueAnswer(false);

  await saveRenewal();

  expect(phone.dialogs.confirmations.map(({ title }) => title)).toEqual([
    'Show the new certificate in your links?',
    'Saved, but your links still show the old certificate',
  ]);
});
