import { screen, waitFor } from '@testing-library/react-native';
import { startServerProcess, type ServerProcess } from '../../../server/test/server-process';
import { captureMailedCode } from '../../../server/test/test-api';
import {
  callApi,
  createApiSession,
  createDocument,
  createEmail,
  createOwner,
} from '../../test/api-owner';
import { signInWithCode } from '../../test/auth/sign-in';
import { renderApp, restartApp } from '../../test/render-app';
import { hashServerFiles } from '../../test/sync/inspection';
import { createPhoneWithQueuedPaySlip } from '../../test/sync/offline-phones';
import { createBackup } from '../../test/sync/server-backup';
import { openTab } from '../../test/user-actions';

// A restore affects every account, so this file has a server of its own.
let server: ServerProcess;

beforeAll(async () => {
  server = await startServerProcess();
  process.env.TEST_API_URL = server.url;
});
afterAll(() => server.stop());

async function expectServerFiles(email: string, sha256s: (string | null)[]): Promise<void> {
  // The app's sign-in must be the one that creates the account.
  await screen.findByTestId('tab-Vault');
  const owner = await createApiSession(email);
  await waitFor(async () =>
    expect(new Set(await hashServerFiles(owner))).toEqual(new Set(sha256s)),
  );
}

describe('an account that was created after the restored backup', () => {
  let restoreBackup: () => Promise<void>;

  beforeEach(async () => {
    restoreBackup = await createBackup(server);
  });

  it('uploads its stored and queued files again after a restart and a sign-in', async () => {
    const owner = await createOwner();
    const { fileSha256 } = await createDocument(owner);
    const { phone, sha256 } = await createPhoneWithQueuedPaySlip(owner);
    await restoreBackup();
    await renderApp(phone);
    await screen.findByText(/Your documents are still on this phone/);
    await restartApp(phone);

    await signInWithCode(owner.email);

    await expectServerFiles(owner.email, [fileSha256, sha256]);
  });

  it('returns under the address to which it was changed', async () => {
    const owner = await createOwner();
    const email = createEmail();
    const code = await captureMailedCode(email, () =>
      callApi(owner, 'POST', '/v1/account/email-codes', { email }),
    );
    await callApi(owner, 'PUT', '/v1/account/email', { email, code });
    const { phone, sha256 } = await createPhoneWithQueuedPaySlip({ ...owner, email });
    await restoreBackup();
    await renderApp(phone);

    await signInWithCode(email);

    await expectServerFiles(email, [sha256]);
  });

  it('shows nothing to a new account with another address', async () => {
    const { phone } = await createPhoneWithQueuedPaySlip(await createOwner());
    await restoreBackup();
    await renderApp(phone);

    await signInWithCode(createEmail());
    await openTab('Vault');

    expect(await screen.findByText(/0\/3/)).toBeOnTheScreen();
  });
});
