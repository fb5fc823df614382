import { createHeadlessPhone } from '../../test/sync/headless-app';
import { openUserDatabase } from './user-database';

it('gives each account its own key of 64 hexadecimal digits', async () => {
  const phone = await createHeadlessPhone();

  await openUserDatabase(phone, 'first-user');
  await openUserDatabase(phone, 'second-user');

  const [firstKey, secondKey] = phone.secretStore.secrets.values();
  expect(firstKey).toMatch(/^[0-9a-f]{64}$/);
  expect(secondKey).toMatch(/^[0-9a-f]{64}$/);
  expect(secondKey).not.toBe(firstKey);
});
