import { screen, waitFor } from '@testing-library/react-native';
import {
  callApi,
  createDocument,
  createLink,
  createPosition,
  setPurchaseState,
} from '../../../../test/api-owner';
import { decodeQrCode } from '../../../../test/links/decode-qr-code';
import { renderLinkDetail } from '../../../../test/links/link-actions';
import { createFairLink, createNamedOwner, getNewestLink } from '../../../../test/links/link-owner';
import { createRecipient } from '../../../../test/links/recipient';
import { restartApp } from '../../../../test/render-app';
import { openTab, pressButton } from '../../../../test/user-actions';

const WITHDRAW_REQUEST = { path: /\/withdraw$/ };

async function renderActiveLink() {
  const owner = await createNamedOwner('pro');
  const link = await createLink(owner);
  return { owner, link, phone: await renderLinkDetail(owner, link) };
}

it('shows a QR code that decodes to the URL', async () => {
  const { link } = await renderActiveLink();

  expect(await decodeQrCode()).toBe(link.url);
});

it.each([
  ['Copy', 'copiedTexts'],
  ['Share', 'sharedUrls'],
] as const)('passes the URL to the phone on "%s"', async (buttonName, listName) => {
  const { link, phone } = await renderActiveLink();

  await pressButton(buttonName);

  expect(phone.sharing[listName]).toEqual([link.url]);
});

it('opens a preview that shows the recipient page and is not logged', async () => {
  const { owner, link, phone } = await renderActiveLink();
  const { openedUrls } = phone.device.state;

  await pressButton('Preview as recipient');

  await waitFor(() => expect(openedUrls).toHaveLength(1));
  const browser = createRecipient(link);
  await browser.requestPath(String(openedUrls[0]).replace(link.url, ''));
  expect(await browser.readPage()).toContain('Mara Beispiel');
  expect(await callApi(owner, 'GET', `/v1/links/${link.id}/events`)).toMatchObject({ items: [] });
});

it('lists what the link shows', async () => {
  const owner = await createNamedOwner('free');
  const { id: positionId } = await createPosition(owner, { title: 'Electrician' });
  const reference = await createDocument(owner, { title: 'Reference', positionId });
  await createDocument(owner, { title: 'Licence', positionId });

  await renderLinkDetail(
    owner,
    await createLink(owner, { documentIds: [reference.id], hideAge: false }),
  );

  expect(screen.root).toHaveTextContent(/Age shown Gender hidden.*• Electrician.*Reference/);
  expect(screen.queryByText('Licence')).toBeNull();
});

it('names what a downgrade has switched off', async () => {
  const owner = await createNamedOwner('pro');
  const link = await createFairLink(owner, { watermark: true, pin: '004711' });
  await setPurchaseState(owner, 'revoked');

  await renderLinkDetail(owner, link);

  expect(screen.getByRole('status', { name: 'Switched off without Pro' })).toHaveTextContent(
    /Watermark, Fair mode\. The PIN keeps protecting this link\./,
  );
});

describe('Withdraw', () => {
  it('does nothing when the confirmation is cancelled', async () => {
    const { owner, phone } = await renderActiveLink();
    phone.dialogs.queueAnswer(false);

    await pressButton('Withdraw');

    await screen.findByRole('button', { name: 'Withdraw', busy: false });
    expect((await getNewestLink(owner)).state).toBe('active');
  });

  it('keeps showing the link as active when the request is lost', async () => {
    const { phone } = await renderActiveLink();
    phone.network.loseRequest(WITHDRAW_REQUEST);

    await pressButton('Withdraw');

    expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
    expect(screen.getByText('Active')).toBeOnTheScreen();
  });

  it('says that the link may still work when the request is lost', async () => {
    const { phone } = await renderActiveLink();
    phone.network.loseRequest(WITHDRAW_REQUEST);

    await pressButton('Withdraw');

    expect(await screen.findByText('The link may still work.')).toBeOnTheScreen();
  });

  it('shows the withdrawal when only the response is lost', async () => {
    const { phone } = await renderActiveLink();
    phone.network.loseResponse(WITHDRAW_REQUEST);

    await pressButton('Withdraw');

    expect(await screen.findByText('Withdrawn')).toBeOnTheScreen();
  });

  it('shows the withdrawal after a restart although no sync has succeeded since', async () => {
    const { phone } = await renderActiveLink();
    phone.network.loseRequest({ path: '/v1/snapshot', count: Infinity });
    await pressButton('Withdraw');
    await screen.findByText('Withdrawn');

    await restartApp(phone);
    await openTab('Links');

    expect(await screen.findByText('Withdrawn')).toBeOnTheScreen();
  });

  it('is not undone by a snapshot response that predates it', async () => {
    const { phone } = await renderActiveLink();
    const outdatedSnapshot = phone.network.holdResponse({ path: '/v1/snapshot' });
    phone.device.setAppState('active');
    await outdatedSnapshot.arrival;
    await pressButton('Withdraw');
    await screen.findByText('Withdrawn');
    const nextSnapshot = phone.network.holdRequest({ path: '/v1/snapshot' });

    outdatedSnapshot.release();
    await nextSnapshot.arrival;

    expect(screen.getByText('Withdrawn')).toBeOnTheScreen();
  });
});
