import type { Readable, Writable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { DefaultDeserializer, DefaultSerializer } from 'node:v8';

// Node's IPC channel copies a whole message several times without yielding to the event loop. Here,
// a byte array is written without a copy, and is read chunk by chunk into its final buffer.
//
// A message is a frame for each of its byte arrays, then a frame with everything else.

const BYTES_FRAME = 0;
const VALUE_FRAME = 1;
/** The frame's type as one byte, and its length as four. */
const HEADER_LENGTH = 5;

class ValueSerializer extends DefaultSerializer {
  readonly byteArrays: Uint8Array[] = [];

  _writeHostObject(bytes: Uint8Array): void {
    this.byteArrays.push(bytes);
  }
}

class ValueDeserializer extends DefaultDeserializer {
  constructor(
    frame: Buffer,
    private readonly byteArrays: Buffer[],
  ) {
    super(frame);
  }

  _readHostObject(): Buffer | undefined {
    return this.byteArrays.shift();
  }
}

/** The only typed arrays in `message` are `Uint8Array`s, which must not change afterwards. */
export function writeMessage(stream: Writable, message: object): void {
  const serializer = new ValueSerializer();
  serializer.writeHeader();
  serializer.writeValue(message);

  stream.cork();
  for (const bytes of serializer.byteArrays) writeFrame(stream, BYTES_FRAME, bytes);
  writeFrame(stream, VALUE_FRAME, serializer.releaseBuffer());
  stream.uncork();
}

function writeFrame(stream: Writable, frameType: number, content: Uint8Array): void {
  const header = Buffer.alloc(HEADER_LENGTH);
  header.writeUInt8(frameType, 0);
  header.writeUInt32BE(content.length, 1);
  stream.write(header);
  stream.write(content);
}

/** Ends with `stream`, and drops a message that is incomplete by then. */
export async function* readMessages<Message>(stream: Readable): AsyncGenerator<Message> {
  const readBytes = createByteReader(stream);
  const byteArrays: Buffer[] = [];
  for (;;) {
    const header = await readBytes(HEADER_LENGTH);
    const content = header && (await readBytes(header.readUInt32BE(1)));
    if (!content) return;

    if (header.readUInt8(0) === BYTES_FRAME) {
      byteArrays.push(content);
    } else {
      const deserializer = new ValueDeserializer(content, byteArrays.splice(0));
      deserializer.readHeader();
      yield deserializer.readValue() as Message;
    }
  }
}

/** The returned function resolves to exactly `length` bytes, or to `null` if `stream` ends first. */
function createByteReader(stream: AsyncIterable<Buffer>) {
  const chunks = stream[Symbol.asyncIterator]();
  let unreadBytes: Buffer = Buffer.alloc(0);

  return async function readBytes(length: number): Promise<Buffer | null> {
    const bytes = Buffer.allocUnsafeSlow(length);
    for (let offset = 0; offset < length;) {
      if (unreadBytes.length === 0) {
        // Otherwise the socket delivers 2 MB in each turn of the event loop.
        await setImmediate();
        const chunk = await chunks.next();
        if (chunk.done) return null;
        unreadBytes = chunk.value;
      }
      const copiedLength = unreadBytes.copy(bytes, offset);
      unreadBytes = unreadBytes.subarray(copiedLength);
      offset += copiedLength;
    }
    return bytes;
  };
}
