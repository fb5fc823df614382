import { act, screen, waitFor } from '@testing-library/react-native';
import type { RecognizedPage, Redaction } from '@vault/domain';
import { createOwner, updateDocument, uploadFile } from '../../../../test/api-owner';
import type { FakePlatform } from '../../../../test/fakes/fake-platform';
import { createPdf } from '../../../../test/fixtures/files';
import {
  dragOnPage,
  layOutCanvas,
  performGesture,
  tapOnPage,
} from '../../../../test/redaction/canvas-actions';
import {
  EMPTY_PAGE,
  LOWER_BOX,
  PERSONAL_PAGE,
  TEXT_BOX,
} from '../../../../test/redaction/fixtures';
import { inspectFirstPage } from '../../../../test/redaction/inspect-first-page';
import { matchNumbers } from '../../../../test/redaction/match-numbers';
import { createRedactedDocument } from '../../../../test/redaction/redaction-actions';
import { renderWithRecognizedPage } from '../../../../test/render-app';
import { createRecognizedPage } from '../../../../test/scanner/recognized-pages';
import { leaveScreen, pressButton, pressControl } from '../../../../test/user-actions';
import { openDocument, waitForDocumentRequest } from '../../../../test/vault/vault-actions';

interface EditorOptions {
  redactions?: Redaction[];
  page?: RecognizedPage;
}

/** Opens a document with two pages. */
async function openEditor({ redactions = [], page = EMPTY_PAGE }: EditorOptions = {}) {
  const owner = await createOwner();
  const pdf = await createPdf({ pageCount: 2, text: 'Secret' });
  const document = await createRedactedDocument(owner, { title: 'Diploma', pdf, redactions });
  const phone = await renderWithRecognizedPage(owner, page);
  await openDocument('Diploma');
  await pressButton('Black out');
  await layOutCanvas();
  return { owner, document, phone };
}

async function saveAndGetBoxes(phone: FakePlatform): Promise<Redaction[]> {
  await pressButton('Save');
  return ((await waitForDocumentRequest(phone, 'PATCH')) as { redactions: Redaction[] }).redactions;
}

describe('by touch', () => {
  it('draws a box on the current page', async () => {
    const { phone } = await openEditor();

    await pressButton('Next page');
    await dragOnPage([0.2, 0.3], [0.7, 0.35]);

    expect(await saveAndGetBoxes(phone)).toEqual([
      matchNumbers({ pageIndex: 1, left: 0.2, top: 0.3, width: 0.5, height: 0.05 }),
    ]);
  });

  it('draws in page coordinates after a pinch to zoom 4', async () => {
    const { phone } = await openEditor();

    await performGesture(
      [
        [0.4, 0.5],
        [0.6, 0.5],
      ],
      [
        [0.1, 0.5],
        [0.9, 0.5],
      ],
    );
    await dragOnPage([0.1, 0.5], [0.9, 0.58]);

    expect(await saveAndGetBoxes(phone)).toEqual([
      matchNumbers({ left: 0.4, top: 0.5, width: 0.2, height: 0.02 }),
    ]);
  });

  it('moves the selected box', async () => {
    const { phone } = await openEditor({ redactions: [LOWER_BOX] });

    await tapOnPage([0.4, 0.65]);
    await dragOnPage([0.4, 0.65], [0.5, 0.45]);

    expect(await saveAndGetBoxes(phone)).toEqual([
      matchNumbers({ left: 0.3, top: 0.4, width: 0.4, height: 0.1 }),
    ]);
  });

  it('resizes the selected box by its handle', async () => {
    const { phone } = await openEditor({ redactions: [LOWER_BOX] });

    await tapOnPage([0.4, 0.65]);
    await dragOnPage([0.62, 0.72], [0.82, 0.82]);

    expect(await saveAndGetBoxes(phone)).toEqual([
      matchNumbers({ left: 0.2, top: 0.6, width: 0.6, height: 0.2 }),
    ]);
  });

  it('does not move a box that is not selected', async () => {
    const { phone } = await openEditor({ redactions: [LOWER_BOX] });

    await dragOnPage([0.4, 0.65], [0.5, 0.45]);

    expect(await saveAndGetBoxes(phone)).toContainEqual(LOWER_BOX);
  });

  it('removes the selected box', async () => {
    const { phone } = await openEditor({ redactions: [TEXT_BOX, LOWER_BOX] });

    await tapOnPage([0.4, 0.65]);
    await pressButton('Remove box');

    expect(await saveAndGetBoxes(phone)).toEqual([TEXT_BOX]);
  });

  it('covers a recognised line with one tap', async () => {
    const { phone } = await openEditor({ page: PERSONAL_PAGE });
    await screen.findByText('Black out “23.08.1994”');

    await tapOnPage([0.15, 0.07]);

    expect(await saveAndGetBoxes(phone)).toEqual([
      matchNumbers({ left: 0.085, top: 0.06, width: 0.181, height: 0.026 }),
    ]);
  });

  it('undoes only the last edit', async () => {
    const { phone } = await openEditor();
    await dragOnPage([0.2, 0.3], [0.7, 0.35]);
    await dragOnPage([0.2, 0.8], [0.7, 0.85]);

    await pressButton('Undo');

    expect(await saveAndGetBoxes(phone)).toEqual([matchNumbers({ top: 0.3 })]);
  });

  it('covers the birth date on all pages with one tap', async () => {
    const { phone } = await openEditor({ page: PERSONAL_PAGE });

    await pressButton('Black out “23.08.1994”');

    expect(await saveAndGetBoxes(phone)).toEqual([
      matchNumbers({ pageIndex: 0, top: 0.188 }),
      matchNumbers({ pageIndex: 1, top: 0.188 }),
    ]);
  });

  it('quotes only the first spelling of the birth date in its chip', async () => {
    const page = createRecognizedPage('geboren am 23.08.1994', 'geboren am 23. August 1994');

    await openEditor({ page });

    expect(await screen.findByText('Black out “23.08.1994”, …')).toBeOnTheScreen();
  });
});

describe('in the list of lines', () => {
  async function openLineList(options: EditorOptions): Promise<FakePlatform> {
    const { phone } = await openEditor(options);
    await pressControl('radio', 'Text lines');
    return phone;
  }

  it('covers the lines that remain checked', async () => {
    const phone = await openLineList({ page: PERSONAL_PAGE });

    await pressControl('checkbox', 'Arbeitszeugnis');
    await pressControl('checkbox', 'Frau Mara Lindqvist');
    await pressControl('checkbox', 'Arbeitszeugnis');

    expect(await saveAndGetBoxes(phone)).toEqual([matchNumbers({ top: 0.124, width: 0.242 })]);
  });

  it('accepts a suggestion', async () => {
    const phone = await openLineList({ page: PERSONAL_PAGE });

    await pressButton(/^Black out “.*23\.08\.1994”/);

    expect(await saveAndGetBoxes(phone)).toEqual([matchNumbers({ pageIndex: 0, top: 0.188 })]);
  });

  it('removes a drawn box', async () => {
    const phone = await openLineList({ redactions: [TEXT_BOX, LOWER_BOX] });

    await pressButton('Remove box 1');

    expect(await saveAndGetBoxes(phone)).toEqual([LOWER_BOX]);
  });

  it('disables a line that a larger box covers', async () => {
    const redactions = [{ pageIndex: 0, left: 0, top: 0, width: 1, height: 0.5 }];
    await openLineList({ page: PERSONAL_PAGE, redactions });

    expect(
      await screen.findByRole('checkbox', { name: 'Arbeitszeugnis', checked: true }),
    ).toBeDisabled();
  });

  it('mounts a new list for the next page, which resets the scroll offset', async () => {
    await openLineList({ page: PERSONAL_PAGE });
    const firstPageHeading = await screen.findByText('Suggestions');

    await pressButton('Next page');

    expect(firstPageHeading).not.toBeOnTheScreen();
    expect(screen.getByText('Suggestions')).toBeOnTheScreen();
  });

  it('says when a page has no recognised text', async () => {
    await openLineList({ page: EMPTY_PAGE });

    expect(screen.getByText(/^No text has been recognised on this page/)).toBeOnTheScreen();
  });
});

it('asks before it discards unsaved boxes', async () => {
  const { phone } = await openEditor();
  await dragOnPage([0.2, 0.3], [0.7, 0.35]);

  await leaveScreen('Text lines');

  expect(phone.dialogs.confirmations).toMatchObject([{ title: 'Discard your changes?' }]);
});

it('keeps a box that another phone adds during editing', async () => {
  const { owner, document, phone } = await openEditor();
  await dragOnPage([0.2, 0.3], [0.7, 0.35]);

  await updateDocument(owner, document.id, { redactions: [LOWER_BOX] });
  act(() => phone.device.setAppState('active'));
  await screen.findByText('1 black box', { includeHiddenElements: true });

  expect(await saveAndGetBoxes(phone)).toEqual([matchNumbers({ top: 0.3 }), LOWER_BOX]);
});

it('discards unsaved boxes when another phone replaces the file', async () => {
  const { owner, document, phone } = await openEditor();
  await dragOnPage([0.2, 0.3], [0.7, 0.35]);

  await uploadFile(owner, document.id, await createPdf({ text: 'Replacement' }));
  phone.device.setAppState('active');

  await waitFor(() => expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled());
});

it('saves the boxes before it shows the copy of the server', async () => {
  const { phone } = await openEditor();
  await dragOnPage([0.05, 0.05], [0.9, 0.15]);

  await pressButton('View redacted copy');

  const [path] = (await screen.findByTestId('pdf-view')).children;
  expect(await inspectFirstPage(phone, phone.disk.readFile(path as string))).toEqual({
    text: '',
    isBlackedOut: true,
  });
});

it('leaves no plaintext file behind', async () => {
  const { phone } = await openEditor({ redactions: [TEXT_BOX] });
  await pressButton('View redacted copy');
  const [path] = (await screen.findByTestId('pdf-view')).children;

  await leaveScreen(path as string);
  await pressButton('Save');

  await waitFor(() => expect(phone.disk.listFiles()).toEqual([]));
});
