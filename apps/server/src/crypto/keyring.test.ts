import { describe, expect, it } from 'vitest';
import { createKeyring } from './keyring';

const KEY = Buffer.alloc(32, 1);
const OTHER_KEY = Buffer.alloc(32, 2);
const SECRET_KEY = Buffer.alloc(32, 3);

describe('keyring', () => {
  const keyring = createKeyring(SECRET_KEY, [KEY]);
  const owner = { id: 'user-a', wrappedDataKey: keyring.generateWrappedDataKey('user-a') };
  const dataKey = keyring.unwrapDataKey(owner);

  it('gives each user another data key', () => {
    const wrappedDataKey = keyring.generateWrappedDataKey('user-b');

    expect(keyring.unwrapDataKey({ id: 'user-b', wrappedDataKey })).not.toEqual(dataKey);
  });

  it('refuses a wrapped key that was copied to another user', () => {
    expect(() => keyring.unwrapDataKey({ ...owner, id: 'user-b' })).toThrow(
      'unable to authenticate',
    );
  });

  it('needs only the new master key after rewrapping', () => {
    const wrappedDataKey = createKeyring(SECRET_KEY, [OTHER_KEY, KEY]).rewrapDataKey(owner);

    const rotatedKeyring = createKeyring(SECRET_KEY, [OTHER_KEY]);

    expect(rotatedKeyring.unwrapDataKey({ ...owner, wrappedDataKey })).toEqual(dataKey);
  });

  it('names the setting when a master key is missing', () => {
    expect(() => createKeyring(SECRET_KEY, [OTHER_KEY]).unwrapDataKey(owner)).toThrow(
      'MASTER_KEYS lacks',
    );
  });

  it.each([
    ['purpose', keyring.computeHmac('oneTimeCode', ['ab', 'c'])],
    ['boundary between values', keyring.computeHmac('pin', ['a', 'bc'])],
    ['secret key', createKeyring(OTHER_KEY, [KEY]).computeHmac('pin', ['ab', 'c'])],
  ])('computes another HMAC for another %s', (_name, hmac) => {
    expect(hmac).not.toEqual(keyring.computeHmac('pin', ['ab', 'c']));
  });
});
