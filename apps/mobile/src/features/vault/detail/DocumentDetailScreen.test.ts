import { screen, waitFor } from '@testing-library/react-native';
import { createDocument, createLink } from '../../../../../../packages/domain/test/factories';
import { leaveScreen, pressButton } from '../../../../test/user-actions';
import { renderOfflineVault, waitForPreview } from '../../../../test/vault/vault-actions';

describe('the fields', () => {
  it('are shown with their labels', async () => {
    const document = createDocument({
      issuer: 'Red Cross',
      issueDate: '2026-04-12',
      certType: 'first_aid',
      validUntil: '2028-04-12',
      positionId: 'position',
    });
    await renderOfflineVault({ documents: [document] });

    await pressButton('Certificate');

    expect(screen.root).toHaveTextContent(
      /IssuerRed CrossIssue date12 Apr 2026Certificate typeFirst aid.*Valid until12 Apr 2028PositionElectrician/,
    );
  });

  it.each([
    { isSigned: true, noticeCount: 1 },
    { isSigned: false, noticeCount: 0 },
  ])(
    'come with $noticeCount signature notices for isSigned $isSigned',
    async ({ isSigned, noticeCount }) => {
      await renderOfflineVault({ documents: [createDocument({ isSigned })] });

      await pressButton('Certificate');

      expect(screen.queryAllByText(/without the digital signature.*Send PDF/)).toHaveLength(
        noticeCount,
      );
    },
  );
});

describe('"Add renewal"', () => {
  it('opens the Scanner for an expiring document', async () => {
    await renderOfflineVault({ documents: [createDocument({ validUntil: '2027-04-07' })] });
    await pressButton('Certificate');

    await pressButton('Add renewal');

    expect(await screen.findByText('Renews “Certificate”.')).toBeOnTheScreen();
  });

  it.each([
    { validUntil: null },
    { validUntil: '2027-04-08' },
    { validUntil: '2027-01-01', reminderDismissedFor: '2027-01-01' },
  ])('is not offered for %j', async (fields) => {
    await renderOfflineVault({ documents: [createDocument(fields)] });

    await pressButton('Certificate');

    await screen.findByText('Shared in');
    expect(screen.queryByText('Add renewal')).toBeNull();
  });
});

describe('"Shared in"', () => {
  it('lists the links that select the document and are not withdrawn', async () => {
    await renderOfflineVault({
      links: [
        createLink({ id: '1', label: 'Firm active' }),
        createLink({ id: '2', label: 'Firm expired', expiresAt: '2026-01-01T00:00:00Z' }),
        createLink({ id: '3', label: 'Firm withdrawn', state: 'withdrawn' }),
        createLink({ id: '4', label: 'Firm unselected', documentIds: [] }),
      ],
    });

    await pressButton('Certificate');

    const labels = screen.getAllByText(/^Firm/).flatMap(({ children }) => children);
    expect(labels).toEqual(['Firm active', 'Firm expired']);
  });

  it('shows the sixth link on request', async () => {
    const links = ['1', '2', '3', '4', '5', '6'].map((id) =>
      createLink({ id, label: `Firm ${id}` }),
    );
    await renderOfflineVault({ links });
    await pressButton('Certificate');

    await pressButton('Show all 6 links');

    expect(screen.getByText('Firm 6')).toBeVisible();
  });

  it.each([
    [false, 'No link shows this document.'],
    [true, 'Private documents never appear in a link.'],
  ])('without links and with isPrivate %s reads "%s"', async (isPrivate, expectedText) => {
    await renderOfflineVault({ documents: [createDocument({ isPrivate })], links: [] });

    await pressButton('Certificate');

    expect(screen.getByText(expectedText)).toBeVisible();
  });
});

describe('the preview', () => {
  it('appears offline and leaves no plaintext file', async () => {
    const phone = await renderOfflineVault({});

    await pressButton('Certificate');
    await waitForPreview();

    expect(phone.disk.listFiles()).toEqual([]);
  });

  it('opens the only plaintext file in the zoomable view', async () => {
    const phone = await renderOfflineVault({});
    await pressButton('Certificate');
    await waitForPreview();

    await pressButton('View pages');

    expect((await screen.findByTestId('pdf-view')).children).toEqual(phone.disk.listFiles());
  });

  it('deletes the plaintext file when the zoomable view closes', async () => {
    const phone = await renderOfflineVault({});
    await pressButton('Certificate');
    await waitForPreview();
    await pressButton('View pages');
    await screen.findByTestId('pdf-view');

    await leaveScreen(phone.disk.listFiles().join());

    await waitFor(() => expect(phone.disk.listFiles()).toEqual([]));
  });

  it('says when another phone has not uploaded the file yet', async () => {
    await renderOfflineVault({ documents: [createDocument({ fileSha256: null })] });

    await pressButton('Certificate');

    expect(await screen.findByText(/still on the phone that added this document/)).toBeVisible();
  });

  it('says when the file cannot be downloaded', async () => {
    await renderOfflineVault({ documents: [createDocument({ fileSha256: 'not-downloaded' })] });

    await pressButton('Certificate');

    expect(await screen.findByText('The file is not on this phone yet')).toBeVisible();
  });

  it('can be retried after a full disk', async () => {
    const phone = await renderOfflineVault({});
    phone.disk.setFull(true);
    await pressButton('Certificate');
    await screen.findByText(/storage is full/);
    phone.disk.setFull(false);

    await pressButton('Retry');

    expect(await waitForPreview()).toBeVisible();
  });
});
