import { randomBytes } from 'node:crypto';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { flipBit } from '../../test/stored-data';
import { decryptChunks, decryptValue, encryptToChunks, encryptValue } from './encryption';
import { createKeyring } from './keyring';
import { generateToken } from './tokens';

const KEY = Buffer.alloc(32, 1);
const OTHER_KEY = Buffer.alloc(32, 2);
const SECRET_KEY = Buffer.alloc(32, 3);
const PLAINTEXT = Buffer.from('Gehaltsabrechnung');
const MESSAGE = encryptValue(KEY, 'context', PLAINTEXT);

function decryptInChunks(message: Buffer, splitOffsets: number[]): AsyncGenerator<Buffer> {
  const offsets = [0, ...splitOffsets.toSorted((left, right) => left - right)];
  const chunks = offsets.map((offset, index) => message.subarray(offset, offsets[index + 1]));
  return decryptChunks(KEY, 'context', { chunks: Readable.from(chunks), length: message.length });
}

describe('encryption', () => {
  it('restores any plaintext from any chunking', async () => {
    const property = fc.asyncProperty(
      fc.uint8Array({ maxLength: 68, size: 'max' }),
      fc.array(fc.nat(100)),
      async (plaintext, splitOffsets) => {
        const message = encryptValue(KEY, 'context', plaintext);
        expect(await buffer(decryptInChunks(message, splitOffsets))).toEqual(
          Buffer.from(plaintext),
        );
      },
    );
    await fc.assert(property, { seed: 1, numRuns: 500 });
  });

  it('encrypts a plaintext of several chunks in the format of a value', async () => {
    const plaintext = randomBytes(2 * 1024 * 1024 + 1);

    const message = Buffer.concat(await encryptToChunks(KEY, 'context', plaintext));

    expect(decryptValue(KEY, 'context', message).equals(plaintext)).toBe(true);
  });

  it('uses a new nonce for each message', () => {
    expect(encryptValue(KEY, 'context', PLAINTEXT)).not.toEqual(MESSAGE);
  });

  it.each([
    ['key', OTHER_KEY, 'context'],
    ['context', KEY, 'other context'],
  ])('refuses another %s', (_name, key, context) => {
    expect(() => decryptValue(key, context, MESSAGE)).toThrow('unable to authenticate');
  });

  it.each([
    ['modified', (offset: number) => flipBit(MESSAGE, offset)],
    ['truncated', (offset: number) => MESSAGE.subarray(0, offset)],
  ])(
    'fails before the last byte of a message that is %s at any offset',
    async (_name, damageMessage) => {
      for (const offset of MESSAGE.keys()) {
        let receivedLength = 0;
        const chunks = Readable.from(decryptInChunks(damageMessage(offset), [...MESSAGE.keys()]));

        const reading = chunks.forEach((chunk: Buffer) => {
          receivedLength += chunk.length;
        });

        await expect(reading).rejects.toThrow(/unable to authenticate|Unknown format prefix/);
        expect(receivedLength).toBeLessThan(PLAINTEXT.length);
      }
    },
  );
});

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

it('generates distinct tokens of 32 URL-safe characters', () => {
  const tokens = Array.from({ length: 1000 }, generateToken);

  expect(new Set(tokens.filter((token) => /^[\w-]{32}$/.test(token))).size).toBe(1000);
});
