import { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { describe, expect, it } from 'vitest';
import { stampChunks } from './stamp';

const OVERLAY = Buffer.from('ABCD');

function createStream(chunks: string[]): Readable {
  return Readable.from(chunks.map((chunk) => Buffer.from(chunk)));
}

describe('stampChunks', () => {
  it.each([
    { chunks: ['0123456789'], offset: 3, expected: '012ABCD789' },
    { chunks: ['01234', '56789'], offset: 3, expected: '012ABCD789' },
    { chunks: ['012', '3456', '789'], offset: 3, expected: '012ABCD789' },
    { chunks: ['0123', '4', '', '5', '6789'], offset: 3, expected: '012ABCD789' },
    { chunks: ['01234', '56789'], offset: 0, expected: 'ABCD456789' },
    { chunks: ['01234', '56789'], offset: 6, expected: '012345ABCD' },
  ])('writes the overlay at $offset of $chunks', async ({ chunks, offset, expected }) => {
    expect(await text(stampChunks(createStream(chunks), offset, OVERLAY))).toBe(expected);
  });

  it('yields an unaffected chunk without copying it', async () => {
    const chunk = Buffer.from('012');

    const { value } = await stampChunks(Readable.from([chunk, OVERLAY]), 3, OVERLAY).next();

    expect(value).toBe(chunk);
  });

  it('does not modify its input', async () => {
    const chunk = Buffer.from('0123456789');

    await text(stampChunks(Readable.from([chunk]), 3, OVERLAY));

    expect(chunk.toString()).toBe('0123456789');
  });

  it.each(['01', '012345'])('throws if the stream ends after %j', async (chunk) => {
    await expect(text(stampChunks(createStream([chunk]), 3, OVERLAY))).rejects.toThrow(
      'before overlay end 7',
    );
  });
});
