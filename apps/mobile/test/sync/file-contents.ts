import { createHash, randomUUID } from 'node:crypto';
import { readSample } from '../fixtures/files';

/** A trailing comment gives each valid PDF its own hash. */
export function createUniquePdf(): Buffer {
  return Buffer.concat([readSample('cv.pdf'), Buffer.from(`%${randomUUID()}\n`)]);
}

export function createInvalidPdf(): Buffer {
  return Buffer.from(`<html>${randomUUID()}</html>`);
}

export function computeSha256(bytes: Uint8Array): string {
  return createHash('sha256').update(bytes).digest('hex');
}
