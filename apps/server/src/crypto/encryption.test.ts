import { randomBytes } from 'node:crypto';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { flipBit } from '../../test/stored-data';
import { decryptChunks, decryptValue, encryptToChunks, encryptValue } from './encryption';

const KEY = Buffer.alloc(32, 1);
const OTHER_KEY = Buffer.alloc(32, 2);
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

    const message = await buffer(encryptToChunks(KEY, 'context', plaintext));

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
