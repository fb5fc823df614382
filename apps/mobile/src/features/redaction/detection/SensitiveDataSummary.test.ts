import { screen } from '@testing-library/react-native';
import { callApi, createDocument, createOwner, type Owner } from '../../../../test/api-owner';
import { BIRTH_DATE_BOX, EMPTY_PAGE, PERSONAL_PAGE } from '../../../../test/redaction/fixtures';
import { waitForRedactedDocument } from '../../../../test/redaction/redaction-actions';
import { renderWithRecognizedPage } from '../../../../test/render-app';
import { openTab, pressButton } from '../../../../test/user-actions';

let owner: Owner;

beforeEach(async () => {
  owner = await createOwner();
  await callApi(owner, 'PATCH', '/v1/profile', {
    hideAgeByDefault: true,
    hideGenderByDefault: false,
  });
  await createDocument(owner);
});

describe.each([
  ['Link Editor', 'Links', ['New link', 'Select all']],
  ['the application PDF', 'Vault', ['Application PDF', 'Select all except private', 'Continue']],
] as const)('in %s', (_screenName, tabName, buttonNames) => {
  async function selectDocument(): Promise<void> {
    await openTab(tabName);
    for (const buttonName of buttonNames) await pressButton(buttonName);
  }

  it('counts the documents that print what the owner hides', async () => {
    await renderWithRecognizedPage(owner, PERSONAL_PAGE);

    await selectDocument();

    expect(await screen.findByText('1 document still shows your age.')).toBeOnTheScreen();
  });

  it('covers only what the owner hides', async () => {
    await renderWithRecognizedPage(owner, PERSONAL_PAGE);
    await selectDocument();

    await pressButton('Black out');

    expect((await waitForRedactedDocument(owner)).redactions).toEqual([BIRTH_DATE_BOX]);
  });

  it('opens the editor for a document without recognised text', async () => {
    await renderWithRecognizedPage(owner, EMPTY_PAGE);
    await selectDocument();

    await pressButton('Check now');

    expect(await screen.findByRole('radio', { name: 'Text lines' })).toBeOnTheScreen();
  });

  it('counts the documents without recognised text', async () => {
    await renderWithRecognizedPage(owner, EMPTY_PAGE);

    await selectDocument();

    expect(await screen.findByText('1 document is not fully checked.')).toBeOnTheScreen();
  });
});
