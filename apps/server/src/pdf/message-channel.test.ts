import { PassThrough, Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { expect, it } from 'vitest';
import { readMessages, writeMessage } from './message-channel';

const MESSAGES = [
  { parts: [{ bytes: Buffer.from('first') }, { bytes: Buffer.from('second') }], limit: Infinity },
  { bytes: Buffer.alloc(0) },
  { type: 'progress' },
];

function encodeMessages(messages: object[]): Promise<Buffer> {
  const stream = new PassThrough();
  for (const message of messages) writeMessage(stream, message);
  return buffer(stream.end());
}

function decodeMessages(bytes: Buffer, chunkLength: number): Promise<unknown[]> {
  const chunks = Array.from({ length: Math.ceil(bytes.length / chunkLength) }, (_, index) =>
    bytes.subarray(index * chunkLength, (index + 1) * chunkLength),
  );
  return Readable.from(readMessages(Readable.from(chunks))).toArray();
}

it.each([1, 7, 10_000])('reads messages that arrive in chunks of %i bytes', async (chunkLength) => {
  const bytes = await encodeMessages(MESSAGES);

  expect(await decodeMessages(bytes, chunkLength)).toEqual(MESSAGES);
});

it('reads a byte array that a message holds twice', async () => {
  const part = Buffer.from('part');
  const bytes = await encodeMessages([[part, part, Buffer.from('last')]]);

  expect(await decodeMessages(bytes, 100)).toEqual([[part, part, Buffer.from('last')]]);
});

it('writes only the viewed range of a larger buffer', async () => {
  const bytes = await encodeMessages([{ bytes: Buffer.from('public secret').subarray(0, 6) }]);

  expect(bytes.includes('secret')).toBe(false);
});

it('drops a message that the stream truncates', async () => {
  const bytes = await encodeMessages([{ index: 0 }, { index: 1 }]);

  expect(await decodeMessages(bytes.subarray(0, -1), 100)).toEqual([{ index: 0 }]);
});
