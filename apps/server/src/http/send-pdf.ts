import { Readable } from 'node:stream';
import { createFileName, PDF_MIME_TYPE } from '@vault/domain';
import anyAscii from 'any-ascii';
import { create as createContentDisposition } from 'content-disposition';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import type { PlaintextStream } from '../storage/encrypted-files';
import { addCloseListener } from './reply-close';

export const binarySchema = z.unknown().meta({ type: 'string', format: 'binary' });

export const pdfResponse = {
  200: { description: 'The PDF', content: { [PDF_MIME_TYPE]: { schema: binarySchema } } },
};

export function setDownloadName(reply: FastifyReply, title: string, extension: string): void {
  const fallback = createFileName(anyAscii(title), extension);
  reply.header(
    'content-disposition',
    createContentDisposition(createFileName(title, extension), { fallback }),
  );
}

export function sendPdfStream(
  reply: FastifyReply,
  title: string,
  pdf: PlaintextStream,
): FastifyReply {
  const stream = Readable.from(pdf.chunks, { objectMode: false }).once('close', pdf.close);
  setDownloadName(reply, title, 'pdf');
  return reply.type(PDF_MIME_TYPE).header('content-length', pdf.sizeBytes).send(stream);
}

/** Resolves when the response no longer holds `pdf`, because it is sent or the client has left. */
export async function sendPdfBytes(
  reply: FastifyReply,
  title: string,
  pdf: Uint8Array,
): Promise<void> {
  setDownloadName(reply, title, 'pdf');
  reply.type(PDF_MIME_TYPE).send(pdf);
  if (reply.request.socket.destroyed) return;
  await new Promise<void>((resolve) => addCloseListener(reply, resolve));
}
