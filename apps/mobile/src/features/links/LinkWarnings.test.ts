import { screen, waitFor } from '@testing-library/react-native';
import { createDocument } from '../../../test/api-owner';
import { createFairLink, createNamedOwner } from '../../../test/links/link-owner';
import { PERSONAL_PAGE } from '../../../test/redaction/fixtures';
import { renderWithRecognizedPage } from '../../../test/render-app';
import { openTab, pressButton } from '../../../test/user-actions';
import { openDocument } from '../../../test/vault/vault-actions';

const EXPOSURE_WARNING = '1 document still shows your age and gender.';
const QUEUE_WARNING = /Recipients still see the previous state/;

async function renderSharedDocument() {
  const owner = await createNamedOwner('pro');
  const { id } = await createDocument(owner, { title: 'Diploma' });
  await createFairLink(owner, { documentIds: [id] });
  return renderWithRecognizedPage(owner, PERSONAL_PAGE);
}

describe.each([
  ['Link Detail', 'Job Fair'],
  ['Fair Mode', 'Fair mode'],
])('%s', (_screenName, buttonName) => {
  async function openScreen(): Promise<void> {
    await openTab('Links');
    await pressButton(buttonName);
  }

  it('warns of boxes that were added offline until the server has them', async () => {
    const phone = await renderSharedDocument();
    await openScreen();
    await screen.findByText(EXPOSURE_WARNING);
    phone.device.setConnected(false);
    await pressButton('Black out');
    await screen.findByText(QUEUE_WARNING);

    phone.device.setConnected(true);

    await waitFor(() => expect(screen.queryByText(QUEUE_WARNING)).not.toBeOnTheScreen());
  });

  it('warns of a document that was deleted offline', async () => {
    const phone = await renderSharedDocument();
    await openDocument('Diploma');
    phone.device.setConnected(false);
    await pressButton(/^Delete/);

    await openScreen();

    expect(await screen.findByText(QUEUE_WARNING)).toBeOnTheScreen();
  });
});
