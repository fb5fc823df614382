import { screen } from '@testing-library/react-native';
import { createDocument, createLink, createOwner, getSnapshot } from '../../../../test/api-owner';
import { createPdf } from '../../../../test/fixtures/files';
import {
  findPlansScreen,
  renderLinkDetail,
  renderNewLinkEditor,
  submitLink,
} from '../../../../test/links/link-actions';
import { createNamedOwner, getNewestLink } from '../../../../test/links/link-owner';
import { lockApp, toggleAppLock } from '../../../../test/lock/lock-actions';
import { PERSONAL_PAGE } from '../../../../test/redaction/fixtures';
import {
  renderSignedInApp,
  renderWithRecognizedPage,
  restartApp,
} from '../../../../test/render-app';
import { enterText, openTab, pressButton, pressControl } from '../../../../test/user-actions';

const REFUSAL = { code: 'invalid_request', message: 'Refused' };
const CREATE_REQUEST = { method: 'POST', path: '/v1/links' };

it('disables "Create link" and says "Needs connection" while offline', async () => {
  const phone = await renderNewLinkEditor(await createNamedOwner('free'));

  phone.device.setConnected(false);

  await screen.findByText('Needs connection');
  expect(screen.getByRole('button', { name: 'Create link' })).toBeDisabled();
});

it('saves the same form after reconnecting', async () => {
  const owner = await createNamedOwner('free');
  const phone = await renderNewLinkEditor(owner);
  phone.device.setConnected(false);
  await screen.findByText('Needs connection');

  phone.device.setConnected(true);
  await submitLink('Create link');

  expect((await getNewestLink(owner)).label).toBe('Application');
});

it.each(['free', 'pro'] as const)(
  'creates one link with the latest input when a save is repeated after a lost response (%s)',
  async (tier) => {
    const owner = await createNamedOwner(tier);
    const phone = await renderNewLinkEditor(owner);
    phone.network.loseResponse(CREATE_REQUEST);
    await pressButton('Create link');
    await screen.findByText('Needs connection');

    await enterText('Label', 'Nordwerk');
    await submitLink('Create link');

    expect((await getSnapshot(owner)).links).toMatchObject([{ label: 'Nordwerk' }]);
  },
);

it('shows the new link when the following sync fails', async () => {
  const owner = await createNamedOwner('free');
  const phone = await renderNewLinkEditor(owner);
  const request = phone.network.holdRequest(CREATE_REQUEST);
  await pressButton('Create link');
  await request.arrival;

  phone.network.loseRequest({ path: '/v1/snapshot', count: Infinity });
  request.release();

  expect(await screen.findByText(/\/s\//)).toHaveTextContent((await getNewestLink(owner)).url);
});

it('opens no share sheet when the app locks during the save', async () => {
  const phone = await renderSignedInApp(await createNamedOwner('free'));
  await toggleAppLock();
  await openTab('Links');
  await pressButton('New link');
  await enterText('Label', 'Nordwerk');
  const request = phone.network.holdRequest(CREATE_REQUEST);
  await pressButton('Create link');
  await request.arrival;

  await lockApp(phone);
  request.release();

  await screen.findByText('Duplicate', { includeHiddenElements: true });
  expect(phone.sharing.sharedUrls).toEqual([]);
});

it('sends a field that was reverted after an edit whose response was lost', async () => {
  const owner = await createNamedOwner('free');
  const phone = await renderLinkDetail(owner, await createLink(owner, { hideAge: true }));
  await pressButton('Edit');
  phone.network.loseResponse({ method: 'PATCH', path: '/v1/links' });
  await pressControl('switch', 'Hide age');
  await pressButton('Save');
  await screen.findByText('Needs connection');

  await pressControl('switch', 'Hide age');
  await submitLink('Save');

  expect((await getNewestLink(owner)).hideAge).toBe(true);
});

it('creates no link while the server refuses the profile edit', async () => {
  const owner = await createOwner();
  const phone = await renderNewLinkEditor(owner);
  phone.network.respondWithStatus({ path: '/v1/profile', count: Infinity }, 400, REFUSAL);
  await enterText('Your name', 'Olena Koval');

  await pressButton('Create link');

  expect(await screen.findByText(/has a change that is not backed up yet/)).toBeOnTheScreen();
  expect((await getSnapshot(owner)).links).toEqual([]);
});

it('creates no link while the server refuses a selected document', async () => {
  const owner = await createNamedOwner('free');
  const phone = await renderSignedInApp(owner);
  phone.network.respondWithStatus({ method: 'PUT', path: '/v1/documents' }, 400, REFUSAL);
  phone.pdfSource.receivePdf({ fileName: 'scan.pdf', bytes: await createPdf() });
  await enterText('Title', 'Reference');
  await pressButton('Save');
  await screen.findByText(/These details were not accepted/);
  await restartApp(phone);
  await openTab('Links');
  await pressButton('New link');
  await enterText('Label', 'Nordwerk');
  await pressControl('checkbox', 'Reference');

  await pressButton('Create link');

  expect(await screen.findByText(/has a change that is not backed up yet/)).toBeOnTheScreen();
  expect((await getSnapshot(owner)).links).toEqual([]);
});

it('adds no document to a link while the server refuses its boxes', async () => {
  const owner = await createNamedOwner('free');
  await createDocument(owner, { title: 'Reference' });
  await createLink(owner, { label: 'Nordwerk' });
  const phone = await renderWithRecognizedPage(owner, PERSONAL_PAGE);
  phone.network.respondWithStatus({ method: 'PATCH', path: '/v1/documents' }, 400, REFUSAL);
  await openTab('Links');
  await pressButton('Nordwerk');
  await pressButton('Edit');
  await pressControl('checkbox', 'Reference');
  await pressButton('Black out in all');
  await screen.findByText(/^Nothing left to black out/);

  await pressButton('Save');

  expect(await screen.findByText(/has a change that is not backed up yet/)).toBeOnTheScreen();
  expect((await getNewestLink(owner)).documentIds).toEqual([]);
});

it('opens the plans screen when another phone has used the free link meanwhile', async () => {
  const owner = await createNamedOwner('free');
  await renderNewLinkEditor(owner);
  await createLink(owner);

  await pressButton('Create link');

  expect(await findPlansScreen()).toBeOnTheScreen();
});
