/** Replaces the bytes at `offset` with `overlay`. No input chunk is copied or modified. */
export async function* stampChunks(
  chunks: AsyncIterable<Buffer>,
  offset: number,
  overlay: Buffer,
): AsyncGenerator<Buffer, void> {
  const overlayEnd = offset + overlay.length;
  let chunkStart = 0;
  for await (const chunk of chunks) {
    const chunkEnd = chunkStart + chunk.length;
    if (chunkEnd <= offset || chunkStart >= overlayEnd) {
      yield chunk;
    } else {
      if (chunkStart < offset) yield chunk.subarray(0, offset - chunkStart);
      yield overlay.subarray(Math.max(chunkStart - offset, 0), chunkEnd - offset);
      if (chunkEnd > overlayEnd) yield chunk.subarray(overlayEnd - chunkStart);
    }
    chunkStart = chunkEnd;
  }
  if (chunkStart < overlayEnd) {
    throw new Error(`stream ended at byte ${chunkStart}, before overlay end ${overlayEnd}`);
  }
}
