import { screen, waitFor } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import {
  callApi,
  createDocument,
  createLink,
  createPosition,
  getSnapshot,
  setPurchaseState,
} from '../../../../test/api-owner';
import {
  expireLinkOnPhone,
  findPlansScreen,
  renderLinkDetail,
  submitLink,
} from '../../../../test/links/link-actions';
import { createNamedOwner, getNewestLink } from '../../../../test/links/link-owner';
import { PERSONAL_PAGE } from '../../../../test/redaction/fixtures';
import { renderWithRecognizedPage } from '../../../../test/render-app';
import { enterText, openTab, pressButton, pressControl } from '../../../../test/user-actions';

describe('Edit', () => {
  it('sends only the changed field', async () => {
    const owner = await createNamedOwner('pro');
    const { id: positionId } = await createPosition(owner);
    const document = await createDocument(owner, { positionId });
    const link = await createLink(owner, { documentIds: [document.id], pin: '004711' });
    const phone = await renderLinkDetail(owner, link);
    await pressButton('Edit');

    await enterText('Recipient name', 'Jane Doe');
    await submitLink('Save');

    const requests = phone.network.requests.filter(({ path }) => path === `/v1/links/${link.id}`);
    expect(requests.map(({ body }) => String(body))).toEqual(['{"recipientName":"Jane Doe"}']);
  });

  it('does not restore a document that another phone deselected meanwhile', async () => {
    const owner = await createNamedOwner('free');
    const reference = await createDocument(owner, { title: 'Reference' });
    const licence = await createDocument(owner, { title: 'Licence' });
    const link = await createLink(owner, { documentIds: [reference.id] });
    await renderLinkDetail(owner, link);
    await pressButton('Edit');
    await pressControl('checkbox', 'Licence');
    await callApi(owner, 'PATCH', `/v1/links/${link.id}`, { documentIds: [] });

    await submitLink('Save');

    expect((await getNewestLink(owner)).documentIds).toEqual([licence.id]);
  });

  it('scrolls Link Detail to the notice of a new PIN', async () => {
    const owner = await createNamedOwner('pro');
    await renderLinkDetail(owner, await createLink(owner));
    await pressButton('Edit');
    await pressControl('switch', 'PIN protection');
    // In React Native's Jest preset, `getScrollResponder` returns `undefined`.
    jest.spyOn(ScrollView.prototype, 'getScrollResponder').mockReturnThis();
    const scrollTo = jest.spyOn(ScrollView.prototype, 'scrollTo').mockClear();

    await submitLink('Save');

    await waitFor(() => expect(scrollTo).toHaveBeenCalledWith({ y: 0, animated: false }));
  });

  it('saves an expired link without extending it', async () => {
    const owner = await createNamedOwner('free');
    const link = await createLink(owner);
    expireLinkOnPhone(await renderLinkDetail(owner, link), link);
    await pressButton('Edit');

    await enterText('Label', 'Nordwerk');
    await submitLink('Save');

    expect(await getNewestLink(owner)).toMatchObject({ label: 'Nordwerk', lastDay: link.lastDay });
  });
});

describe('Edit of a link with a PIN after a downgrade', () => {
  async function renderDowngradedEditor() {
    const owner = await createNamedOwner('pro');
    const link = await createLink(owner, { pin: '004711' });
    await setPurchaseState(owner, 'revoked');
    await renderLinkDetail(owner, link);
    await pressButton('Edit');
    await screen.findByRole('switch', { name: 'PIN protection' });
    return owner;
  }

  it('offers no new PIN', async () => {
    await renderDowngradedEditor();

    expect(screen.queryByLabelText('New PIN')).toBeNull();
  });

  it('removes the PIN', async () => {
    const owner = await renderDowngradedEditor();

    await pressControl('switch', 'PIN protection');
    await submitLink('Save');

    expect((await getNewestLink(owner)).hasPin).toBe(false);
  });
});

describe('Duplicate', () => {
  it('copies the selection and options, but not the recipient or message', async () => {
    const owner = await createNamedOwner('pro');
    const documentIds = [(await createDocument(owner)).id];
    const link = await createLink(owner, {
      documentIds,
      hideAge: false,
      pin: '004711',
      recipientName: 'Jane Doe',
      message: 'Dear Ms Doe',
    });
    await renderLinkDetail(owner, link);

    await pressButton('Duplicate');
    await enterText('Label', 'Südwerk');
    await submitLink('Create link');

    expect((await getSnapshot(owner)).links).toMatchObject([
      {
        label: 'Südwerk',
        documentIds,
        hideAge: false,
        hasPin: true,
        recipientName: null,
        message: null,
      },
      link,
    ]);
  });

  it('opens the plans screen at the free limit', async () => {
    const owner = await createNamedOwner('free');
    await renderLinkDetail(owner, await createLink(owner));

    await pressButton('Duplicate');

    expect(await findPlansScreen()).toBeOnTheScreen();
  });
});

describe('Extend expiry', () => {
  it('makes an expired link active under the same URL', async () => {
    const owner = await createNamedOwner('free');
    const link = await createLink(owner);
    expireLinkOnPhone(await renderLinkDetail(owner, link), link);
    await screen.findByText('Expired');

    await pressButton('Extend expiry');
    await submitLink('Save');

    expect(await screen.findByText('Active')).toBeOnTheScreen();
    expect(screen.getByText(link.url)).toBeOnTheScreen();
  });

  it('warns of a printed birth date before an expired link becomes active', async () => {
    const owner = await createNamedOwner('free');
    const link = await createLink(owner, { documentIds: [(await createDocument(owner)).id] });
    const phone = await renderWithRecognizedPage(owner, PERSONAL_PAGE);
    await openTab('Links');
    await pressButton(link.label);
    expireLinkOnPhone(phone, link);
    await screen.findByText('Expired');

    await pressButton('Extend expiry');

    expect(await screen.findByText(/^1 document still shows your age/)).toBeOnTheScreen();
  });
});
