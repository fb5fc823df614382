import { screen, waitFor } from '@testing-library/react-native';
import type { Redaction } from '@vault/domain';
import {
  createLink,
  createOwner,
  getSnapshot,
  updateDocument,
  type Owner,
} from '../../../test/api-owner';
import { createPdf } from '../../../test/fixtures/files';
import { downloadAsRecipient } from '../../../test/links/recipient';
import { dragOnPage, layOutCanvas, tapOnPage } from '../../../test/redaction/canvas-actions';
import { EMPTY_PAGE, LOWER_BOX, PERSONAL_PAGE, TEXT_BOX } from '../../../test/redaction/fixtures';
import { matchNumbers } from '../../../test/redaction/match-numbers';
import {
  createRedactedDocument,
  setConnected,
  waitForRedactedDocument,
} from '../../../test/redaction/redaction-actions';
import { renderSignedInApp, renderWithRecognizedPage } from '../../../test/render-app';
import { importPdf } from '../../../test/scanner/scanner-actions';
import { leaveScreen, pressButton } from '../../../test/user-actions';
import { openDocument } from '../../../test/vault/vault-actions';

let owner: Owner;

beforeEach(async () => {
  owner = await createOwner();
});

describe('with queued boxes', () => {
  async function addBoxOffline(redactions: Redaction[], isShared: boolean) {
    const { id } = await createRedactedDocument(owner, { title: 'Diploma', redactions });
    await createLink(owner, { documentIds: isShared ? [id] : [] });
    const phone = await renderSignedInApp(owner);
    await openDocument('Diploma');
    await pressButton('Black out');
    await dragOnPage([0.2, 0.3], [0.7, 0.35]);
    setConnected(phone, false);
    await pressButton('Save');
    return { id, phone };
  }

  it.each([
    ['The boxes are not backed up yet: links still show the unredacted file.', [], true],
    ['The boxes are not backed up yet: links still use the previous ones.', [LOWER_BOX], true],
    ['The boxes are not backed up yet.', [], false],
  ])('says "%s"', async (expected, redactions, isShared) => {
    await addBoxOffline(redactions, isShared);

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  it('keeps a box that another phone has added meanwhile', async () => {
    const { id, phone } = await addBoxOffline([], false);
    await updateDocument(owner, id, { redactions: [LOWER_BOX] });

    setConnected(phone, true);

    await waitFor(async () =>
      expect((await getSnapshot(owner)).documents).toMatchObject([
        { redactions: [LOWER_BOX, matchNumbers({ top: 0.3 })] },
      ]),
    );
  });

  it('removes a box although a later save only adds one', async () => {
    await createRedactedDocument(owner, { title: 'Diploma', redactions: [LOWER_BOX] });
    const phone = await renderSignedInApp(owner);
    await openDocument('Diploma');
    await pressButton('Black out');
    await tapOnPage([0.4, 0.65]);
    await pressButton('Remove box');
    setConnected(phone, false);
    await pressButton('Save');
    await pressButton('Black out');
    await dragOnPage([0.2, 0.3], [0.7, 0.35]);
    await pressButton('Save');
    await screen.findByText('The boxes are not backed up yet.');

    setConnected(phone, true);

    await waitFor(async () =>
      expect((await getSnapshot(owner)).documents).toMatchObject([
        { redactions: [matchNumbers({ top: 0.3 })] },
      ]),
    );
  });

  it('drops the warning once the server has them', async () => {
    const { phone } = await addBoxOffline([], true);
    await screen.findByText(/links still show/);

    setConnected(phone, true);

    await waitFor(() => expect(screen.queryByText(/links still show/)).not.toBeOnTheScreen());
  });
});

describe('after Replace with a one-page file', () => {
  async function replaceFile(redactions: Redaction[], page = EMPTY_PAGE) {
    const pdf = await createPdf({ pageCount: 2 });
    const { id } = await createRedactedDocument(owner, { title: 'Diploma', pdf, redactions });
    const link = await createLink(owner, { documentIds: [id] });
    const phone = await renderWithRecognizedPage(owner, page);
    await openDocument('Diploma');
    await pressButton(/^Replace/);
    await importPdf(phone, await createPdf());
    await pressButton('Replace file');
    await layOutCanvas();
    await waitFor(async () =>
      expect((await getSnapshot(owner)).documents).toMatchObject([{ fileVersion: 2 }]),
    );
    return { phone, getRecipientStatus: async () => (await downloadAsRecipient(link, id)).status };
  }

  it('hides the file from recipients while the boxes are unconfirmed', async () => {
    const { getRecipientStatus } = await replaceFile([TEXT_BOX]);

    expect(await getRecipientStatus()).toBe(404);
  });

  it('serves the file once the boxes are confirmed', async () => {
    const { getRecipientStatus } = await replaceFile([TEXT_BOX]);

    await pressButton('Confirm boxes');
    await waitForRedactedDocument(owner);

    expect(await getRecipientStatus()).toBe(200);
  });

  it('drops the boxes of pages that no longer exist', async () => {
    await replaceFile([TEXT_BOX, { ...TEXT_BOX, pageIndex: 1 }]);

    await pressButton('Confirm boxes');

    expect((await waitForRedactedDocument(owner)).redactions).toEqual([TEXT_BOX]);
  });

  it('asks before it confirms boxes that miss the birth date', async () => {
    const { phone } = await replaceFile([LOWER_BOX], PERSONAL_PAGE);
    await screen.findByText('Black out “23.08.1994”');
    phone.dialogs.queueAnswer(false);

    await pressButton('Confirm boxes');

    await screen.findByRole('button', { name: 'Confirm boxes', busy: false });
    expect(phone.dialogs.confirmations).toMatchObject([
      { message: 'The new file still shows “23.08.1994”, “Frau”.' },
    ]);
  });

  it('asks for a check when the editor is left unconfirmed', async () => {
    await replaceFile([TEXT_BOX]);

    await leaveScreen('Confirm boxes');

    expect(await screen.findByText(/^The file was replaced\. Links hide it/)).toBeOnTheScreen();
  });

  it('says above the links that recipients do not get the unconfirmed file', async () => {
    await replaceFile([TEXT_BOX]);

    await leaveScreen('Confirm boxes');

    expect(await screen.findByText(/^Recipients get the new file only after/)).toBeOnTheScreen();
  });
});
