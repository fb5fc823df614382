import { closeAccount } from '../../src/account/account';
import type { Owner } from '../api-owner';
import type { FakePlatform } from '../fakes/fake-platform';
import { createPhone } from '../render-app';
import { computeSha256, createUniquePdf } from './file-contents';
import { startApp, syncNow, type HeadlessApp } from './headless-app';
import { saveDocument } from './local-edits';

/** Returns a phone whose app was terminated before it could send what `makeEdit` saved. */
export async function createPhoneWithOfflineEdit(
  owner: Owner,
  makeEdit: (app: HeadlessApp) => Promise<unknown>,
): Promise<FakePlatform> {
  const app = await startApp(await createPhone(), owner);
  await syncNow(app);
  app.phone.device.setConnected(false);
  await makeEdit(app);
  await closeAccount(app.account);
  app.phone.device.setConnected(true);
  return app.phone;
}

export async function createPhoneWithQueuedPaySlip(
  owner: Owner,
): Promise<{ phone: FakePlatform; sha256: string }> {
  const pdf = createUniquePdf();
  const phone = await createPhoneWithOfflineEdit(owner, (app) =>
    saveDocument(app, { title: 'Pay slip May', category: 'payslip', pdf }),
  );
  return { phone, sha256: computeSha256(pdf) };
}
