import { screen } from '@testing-library/react-native';
import {
  callApi,
  createDocument,
  createOwner,
  getSnapshot,
  uploadFile,
  type Owner,
} from '../../../../test/api-owner';
import type { FakePlatform } from '../../../../test/fakes/fake-platform';
import { createTesseractTextRecognizer } from '../../../../test/fakes/tesseract-text-recognizer';
import { createPdf, readSample } from '../../../../test/fixtures/files';
import { submitLink } from '../../../../test/links/link-actions';
import { getNewestLink } from '../../../../test/links/link-owner';
import { readPageTexts } from '../../../../test/links/read-page-texts';
import { downloadAsRecipient } from '../../../../test/links/recipient';
import { LOWER_BOX, PERSONAL_PAGE, SALUTATION_BOX } from '../../../../test/redaction/fixtures';
import { createRedactedDocument } from '../../../../test/redaction/redaction-actions';
import {
  createSignedInPhone,
  renderApp,
  renderWithRecognizedPage,
} from '../../../../test/render-app';
import { enterText, openTab, pressButton, pressControl } from '../../../../test/user-actions';
import { recognizePage } from '../../../indexing/page-images';

let owner: Owner;

beforeEach(async () => {
  owner = await createOwner();
  await callApi(owner, 'PATCH', '/v1/profile', {
    displayName: 'Mara Lindqvist',
    hideAgeByDefault: false,
    hideGenderByDefault: false,
  });
});

async function startLinkWithAllDocuments(switchName: RegExp): Promise<void> {
  await openTab('Links');
  await pressButton('New link');
  await pressButton('Select all');
  await pressControl('switch', switchName);
}

async function redactAllAndCreateLink(): Promise<void> {
  await pressButton('Black out in all');
  await screen.findByText(/^Nothing left to black out/);
  await enterText('Label', 'Nordwerk');
  await submitLink('Create link');
}

/** Returns the first page's text layer, followed by the text that OCR finds in its pixels. */
async function readAllText(phone: FakePlatform, bytes: Uint8Array): Promise<string> {
  const textRecognizer = createTesseractTextRecognizer(phone.disk);
  const path = phone.disk.createFile('download.pdf', bytes);
  const { lines } = await recognizePage({ ...phone, textRecognizer }, path, 0);
  return [...(await readPageTexts(bytes)), ...lines.map(({ text }) => text)].join('\n');
}

it('removes the birth date of the employer reference from the download of a recipient', async () => {
  const { id } = await createDocument(owner, { pdf: readSample('employer-reference.pdf') });
  const phone = await createSignedInPhone(owner);
  await renderApp({ ...phone, textRecognizer: createTesseractTextRecognizer(phone.disk) });
  await startLinkWithAllDocuments(/Hide age/);

  await redactAllAndCreateLink();

  const response = await downloadAsRecipient(await getNewestLink(owner), id);
  const text = await readAllText(phone, new Uint8Array(await response.arrayBuffer()));
  expect(text).toContain('30.06.2022');
  expect(text).not.toMatch(/23\.08|1994/);
});

it('adds a box to every affected document and keeps its other boxes', async () => {
  const pdf = await createPdf();
  await createRedactedDocument(owner, { pdf, redactions: [LOWER_BOX] });
  await createDocument(owner, { pdf });
  await renderWithRecognizedPage(owner, PERSONAL_PAGE);
  await startLinkWithAllDocuments(/Hide gender/);

  await redactAllAndCreateLink();

  const { documents } = await getSnapshot(owner);
  expect(documents.map(({ redactions }) => redactions)).toEqual([
    [SALUTATION_BOX],
    [LOWER_BOX, SALUTATION_BOX],
  ]);
});

it.each([
  [/Hide age/, 'Shows “23.08.1994”'],
  [/Hide gender/, 'Shows “Frau”'],
])('names the document that contradicts %s', async (switchName, reason) => {
  await createDocument(owner, { title: 'Diploma' });
  await renderWithRecognizedPage(owner, PERSONAL_PAGE);

  await startLinkWithAllDocuments(switchName);

  expect(await screen.findByRole('button', { name: reason })).toHaveTextContent(/^Diploma/);
});

it('lists a document as not yet checked until its text is recognised', async () => {
  await createDocument(owner);
  const phone = await createSignedInPhone(owner);
  phone.textRecognizer.setNextPages([PERSONAL_PAGE]);
  const releaseResults = phone.textRecognizer.holdResults();
  await renderApp(phone);
  await startLinkWithAllDocuments(/Hide age/);
  await screen.findByText('Not yet checked');

  releaseResults();

  await screen.findByText('Shows “23.08.1994”');
  expect(screen.queryByText('Not yet checked')).not.toBeOnTheScreen();
});

it('does not offer to add boxes to a replaced file whose boxes are unconfirmed', async () => {
  const { id } = await createRedactedDocument(owner, { redactions: [LOWER_BOX] });
  await uploadFile(owner, id, await createPdf());
  await renderWithRecognizedPage(owner, PERSONAL_PAGE);

  await startLinkWithAllDocuments(/Hide age/);

  await screen.findByText('The file was replaced. Check its boxes.');
  expect(screen.queryByText('Black out in all')).not.toBeOnTheScreen();
});
