import { cleanupAsync, configure, renderAsync, screen } from '@testing-library/react-native';
import type { RecognizedPage } from '@vault/domain';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { getTestApiUrl } from '../../server/test/test-api';
import { App } from '../src/app/App';
import { openUserDatabase } from '../src/database/user-database';
import type { Platform } from '../src/platform/platform';
import { writeStoredSession } from '../src/session/stored-session';
import { createApiSession, type Owner } from './api-owner';
import { createFakePlatform, type FakePlatform } from './fakes/fake-platform';

const WINDOW_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

const phones: FakePlatform[] = [];

configure({ asyncUtilTimeout: 30_000 });

afterEach(async () => {
  await cleanupAsync();
  for (const phone of phones.splice(0)) await phone.dispose();
});

export async function createPhone(): Promise<FakePlatform> {
  const phone = await createFakePlatform({ apiUrl: getTestApiUrl() });
  phones.push(phone);
  return phone;
}

/** Gives `phone` its own session of `owner`, without the sign-in screens. */
export async function storeSession(phone: Platform, owner: Owner): Promise<void> {
  await writeStoredSession(phone.secretStore, {
    ...(await createApiSession(owner.email)),
    requestId: null,
  });
  const connection = await openUserDatabase(phone, owner.userId);
  await connection.close();
}

export async function createSignedInPhone(owner: Owner): Promise<FakePlatform> {
  const phone = await createPhone();
  await storeSession(phone, owner);
  return phone;
}

export async function renderApp(phone: Platform): Promise<void> {
  await renderAsync(
    <SafeAreaProvider initialMetrics={WINDOW_METRICS}>
      <App platform={phone} />
    </SafeAreaProvider>,
  );
}

export async function restartApp(phone: Platform): Promise<void> {
  await screen.unmountAsync();
  await renderApp(phone);
}

/** Resolves when the Timeline tab is shown. */
export async function renderSignedInApp(owner: Owner): Promise<FakePlatform> {
  const phone = await createSignedInPhone(owner);
  await renderApp(phone);
  await screen.findByTestId('tab-Timeline');
  return phone;
}

/** Signs in on a phone that recognises `page` in every image. */
export async function renderWithRecognizedPage(
  owner: Owner,
  page: RecognizedPage | Promise<RecognizedPage>,
): Promise<FakePlatform> {
  const phone = await createSignedInPhone(owner);
  await renderApp({ ...phone, textRecognizer: { recognizeText: () => Promise.resolve(page) } });
  return phone;
}
