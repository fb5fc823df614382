import { fireEventAsync, screen, waitFor, within } from '@testing-library/react-native';
import { Image, RefreshControl } from 'react-native';
import { createDocument as createRecord } from '../../../../../packages/domain/test/factories';
import { createDocument, createOwner } from '../../../test/api-owner';
import { renderSignedInApp } from '../../../test/render-app';
import { enterText, openTab, pressButton } from '../../../test/user-actions';
import { generateVault } from '../../../test/vault/generated-vault';
import { findRows, trackRowRenders } from '../../../test/vault/rendered-rows';
import { findRow, renderOfflineVault } from '../../../test/vault/vault-actions';

const PAY_SLIP = createRecord({ id: 'payslip', title: 'March', category: 'payslip' });
const REFERENCE = createRecord({
  id: 'reference',
  title: 'Reference',
  positionId: 'position',
  fileSha256: 'scan',
});
const TEXTS = new Map([
  ['current', 'Lohnsteuer'],
  ['scan', 'Frau Müller'],
]);

it('explains an empty vault', async () => {
  await renderOfflineVault({ documents: [] });

  expect(screen.getByText('Your vault is empty')).toBeVisible();
});

it.each([
  ['free', '1/3 documents'],
  ['pro', '1 document'],
] as const)('counts on the %s tier as "%s"', async (tier, expectedText) => {
  const owner = await createOwner({ tier });
  await createDocument(owner);
  await renderSignedInApp(owner);

  await openTab('Vault');

  expect(screen.getByText(expectedText)).toBeVisible();
});

it('shows a document from another phone after a pull to refresh', async () => {
  const owner = await createOwner();
  await renderSignedInApp(owner);
  await openTab('Vault');
  await createDocument(owner, { title: 'Reference' });

  const list = screen.getByTestId('document-list');
  await fireEventAsync(within(list).UNSAFE_getByType(RefreshControl), 'refresh');

  expect(await findRow('Reference')).toBeVisible();
});

it.each([
  ['Scan document', 'Scan pages'],
  ['Application PDF', 'Select all except private'],
])('opens from "%s" the screen with "%s"', async (buttonName, expectedButtonName) => {
  await renderOfflineVault({});

  await pressButton(buttonName);

  expect(await screen.findByRole('button', { name: expectedButtonName })).toBeVisible();
});

describe('a row', () => {
  it('has a thumbnail unless its document is private', async () => {
    await renderOfflineVault({ documents: [PAY_SLIP, REFERENCE] }, TEXTS);
    const rows = [await findRow('March'), await findRow('Reference')];

    await waitFor(() => expect(rows.map((row) => row.findAllByType(Image).length)).toEqual([0, 1]));
  });

  it('has a labelled icon once its document is backed up', async () => {
    await renderOfflineVault({ documents: [REFERENCE] }, TEXTS);

    expect(within(await findRow('Reference')).getByLabelText('Backed up')).toBeVisible();
  });

  it.each([
    [{ isPrivate: true }, 'CertificatePrivate'],
    [{ validUntil: '2027-01-06' }, 'CertificateExpired'],
    [{ validUntil: '2027-01-07' }, 'CertificateValid until 7 Jan 2027'],
    [{ validUntil: '2027-04-08' }, 'Certificate'],
    [{ fileSha256: null }, 'CertificateWaiting for its file'],
  ])('for %j reads "%s"', async (fields, expectedText) => {
    await renderOfflineVault({ documents: [createRecord(fields)] });

    expect(await findRow('Certificate')).toHaveTextContent(expectedText);
  });
});

it('marks a certificate that expired while the app was in the background', async () => {
  const phone = await renderOfflineVault({
    documents: [createRecord({ validUntil: '2027-01-07' })],
  });

  phone.clock.setNow('2027-01-08T08:00:00+01:00');
  phone.device.setAppState('active');

  expect(await screen.findByText('Expired')).toBeVisible();
});

describe('search and filters', () => {
  it('finds a document by its recognised text', async () => {
    await renderOfflineVault({ documents: [PAY_SLIP, REFERENCE] }, TEXTS);

    await enterText('Search titles and text', 'Mueller');

    expect(await findRow('Reference')).toBeVisible();
    expect(screen.queryByText('March')).toBeNull();
  });

  it('applies a selected filter', async () => {
    await renderOfflineVault({ documents: [PAY_SLIP, REFERENCE] }, TEXTS);

    await pressButton('Unlinked');

    expect(await findRow('March')).toBeVisible();
    expect(screen.queryByText('Reference')).toBeNull();
  });

  it('removes a filter that is pressed again', async () => {
    await renderOfflineVault({ documents: [REFERENCE] }, TEXTS);
    await pressButton('Expiring');

    await pressButton('Expiring');

    expect(await findRow('Reference')).toBeVisible();
  });

  it('resets the query and the filters when nothing matches', async () => {
    await renderOfflineVault({ documents: [REFERENCE] }, TEXTS);
    await enterText('Search titles and text', 'passport');
    await pressButton('Expiring');

    await pressButton('Show all documents');

    expect(await findRow('Reference')).toBeVisible();
    expect(screen.getByRole('searchbox')).toHaveDisplayValue('');
  });
});

describe('a large vault', () => {
  it.each([200, 2000])('mounts 10 rows per tab with %i documents', async (documentCount) => {
    const { snapshot, textsBySha256 } = generateVault(1, documentCount);

    await renderOfflineVault(snapshot, textsBySha256);

    expect(findRows(screen.UNSAFE_root)).toHaveLength(20);
  });

  it('renders no row again for a keystroke that keeps the matches', async () => {
    const { snapshot, textsBySha256 } = generateVault(1, 200);
    const documents = snapshot.documents.map((document) => ({ ...document, issuer: 'Voltwerk' }));
    await renderOfflineVault({ ...snapshot, documents }, textsBySha256);
    await enterText('Search titles and text', 'vol');
    const countRenderedRows = trackRowRenders(screen.UNSAFE_root);

    await enterText('Search titles and text', 'volt');

    expect(countRenderedRows()).toBe(0);
  });

  it('renders one row again after an edit', async () => {
    const { snapshot, textsBySha256 } = generateVault(1, 2000);
    const documents = [createRecord({ title: 'Reference' }), ...snapshot.documents];
    await renderOfflineVault({ ...snapshot, documents }, textsBySha256);
    await pressButton('Reference');
    await pressButton('Edit');
    await enterText('Title', 'Renamed');
    const countRenderedRows = trackRowRenders(screen.UNSAFE_root);

    await pressButton('Save');
    await screen.findByRole('heading', { name: 'Renamed' });

    expect(countRenderedRows()).toBe(1);
  });
});
