import { screen, waitFor } from '@testing-library/react-native';
import type { DocumentPatch, Tier } from '@vault/domain';
import type { NotificationPermission } from '../../src/platform/notifications';
import { createDocument, createOwner } from '../api-owner';
import type { FakePlatform } from '../fakes/fake-platform';
import { createPhone, renderApp, storeSession } from '../render-app';

interface AppOptions {
  tier?: Tier;
  permission?: NotificationPermission;
}

/** Starts the app on 2027-01-07 in Europe/Berlin, with one certificate titled "First aid". */
export async function renderAppWithCertificate(
  fields: DocumentPatch,
  { tier = 'pro', permission = 'undetermined' }: AppOptions = {},
) {
  const owner = await createOwner({ tier });
  const certificate = await createDocument(owner, { title: 'First aid', ...fields });
  const phone = await createPhone();
  phone.clock.setNow('2027-01-07T12:00:00+01:00');
  phone.notifications.setPermission(permission);
  await storeSession(phone, owner);
  await renderApp(phone);
  await screen.findByTestId('tab-Reminders');
  return { owner, certificate, phone };
}

/** Waits until exactly the notifications with `expectedTimestamps` are scheduled. */
export async function expectScheduledTimes(
  phone: FakePlatform,
  expectedTimestamps: string[],
): Promise<void> {
  await waitFor(() =>
    expect(phone.notifications.listScheduled().map(({ notifyAt }) => notifyAt)).toEqual(
      expectedTimestamps.map((timestamp) => new Date(timestamp)),
    ),
  );
}
