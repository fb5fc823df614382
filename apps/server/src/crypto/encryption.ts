import { createCipheriv, createDecipheriv, randomBytes, type DecipherGCM } from 'node:crypto';
import { splitIntoChunks } from './chunks';

// A message is FORMAT_PREFIX, nonce, AES-256-GCM ciphertext and tag. `context` is authenticated as
// additional data, so a message that is moved to another file or row does not decrypt.
const FORMAT_PREFIX = Buffer.from('CDV1');
const ALGORITHM = 'aes-256-gcm';
const NONCE_LENGTH = 12;
const HEADER_LENGTH = FORMAT_PREFIX.length + NONCE_LENGTH;
const TAG_LENGTH = 16;

export const KEY_LENGTH = 32;
export const ENCRYPTION_OVERHEAD_BYTES = HEADER_LENGTH + TAG_LENGTH;

function createCipher(key: Buffer, context: string) {
  const nonce = randomBytes(NONCE_LENGTH);
  return {
    header: Buffer.concat([FORMAT_PREFIX, nonce]),
    cipher: createCipheriv(ALGORITHM, key, nonce).setAAD(Buffer.from(context)),
  };
}

function createDecipher(key: Buffer, context: string, header: Buffer): DecipherGCM {
  const prefix = header.subarray(0, FORMAT_PREFIX.length);
  if (!prefix.equals(FORMAT_PREFIX)) {
    throw new Error(`Unknown format prefix 0x${prefix.toString('hex')} in context ${context}`);
  }
  const nonce = header.subarray(FORMAT_PREFIX.length);
  return createDecipheriv(ALGORITHM, key, nonce, { authTagLength: TAG_LENGTH }).setAAD(
    Buffer.from(context),
  );
}

export function encryptValue(key: Buffer, context: string, plaintext: Uint8Array): Buffer {
  const { header, cipher } = createCipher(key, context);
  return Buffer.concat([header, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]);
}

export function decryptValue(key: Buffer, context: string, message: Buffer): Buffer {
  const decipher = createDecipher(key, context, message.subarray(0, HEADER_LENGTH));
  decipher.setAuthTag(message.subarray(-TAG_LENGTH));
  return Buffer.concat([
    decipher.update(message.subarray(HEADER_LENGTH, -TAG_LENGTH)),
    decipher.final(),
  ]);
}

/** Like `encryptValue`, but holds only one chunk of the message at a time. */
export async function* encryptToChunks(
  key: Buffer,
  context: string,
  plaintext: Uint8Array,
): AsyncGenerator<Buffer> {
  const { header, cipher } = createCipher(key, context);
  yield header;
  for await (const chunk of splitIntoChunks(plaintext)) yield cipher.update(chunk);
  cipher.final();
  yield cipher.getAuthTag();
}

/** Withholds the last chunk until the tag verifies, so a modified message never arrives complete. */
export async function* decryptChunks(
  key: Buffer,
  context: string,
  message: { chunks: AsyncIterable<Buffer>; length: number },
): AsyncGenerator<Buffer> {
  const header = Buffer.alloc(HEADER_LENGTH);
  const tag = Buffer.alloc(TAG_LENGTH);
  const tagOffset = message.length - TAG_LENGTH;
  let decipher: DecipherGCM | undefined;
  let withheldChunk: Buffer | undefined;
  let offset = 0;

  for await (const chunk of message.chunks) {
    const ciphertextStart = Math.max(HEADER_LENGTH - offset, 0);
    const ciphertextEnd = Math.max(tagOffset - offset, 0);
    chunk.subarray(0, ciphertextStart).copy(header, offset);
    chunk.subarray(ciphertextEnd).copy(tag, Math.max(offset - tagOffset, 0));
    offset += chunk.length;

    const ciphertext = chunk.subarray(ciphertextStart, ciphertextEnd);
    if (ciphertext.length === 0) continue;
    if (withheldChunk) yield withheldChunk;
    decipher ??= createDecipher(key, context, header);
    withheldChunk = decipher.update(ciphertext);
  }

  decipher ??= createDecipher(key, context, header);
  decipher.setAuthTag(tag).final();
  if (withheldChunk) yield withheldChunk;
}
