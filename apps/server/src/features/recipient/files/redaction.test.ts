import { PDF, rgb } from '@libpdf/core';
import { describe, expect, it } from 'vitest';
import { assertSuccess, updateDocument, uploadFile } from '../../../../test/factories';
import { A4_SIZE, createTextPdf } from '../../../../test/pdf/create-pdf';
import { decodeImage, findColorPoints } from '../../../../test/pdf/pixels';
import { renderPagePixels } from '../../../../test/pdf/read-pdf';
import { shareDocument, withdrawLink, type Share } from '../../../../test/recipient/share';
import { createVisitor, type TestVisitor } from '../../../../test/recipient/visitor';
import { createTestServer } from '../../../../test/test-server';
import { createApp } from '../../../app';
import type { PdfProcessor } from '../../../pdf/pdf-processor';

const server = await createTestServer();
const { pdfProcessor } = server.dependencies;

/** Shares a page whose top half has a birth date in red. */
async function shareBirthDate(): Promise<Share> {
  const pdf = PDF.create();
  pdf.addPage(A4_SIZE).drawText('03.05.1988', { x: 72, y: 700, size: 60, color: rgb(1, 0, 0) });
  return shareDocument(server, { watermark: false }, { pdf: Buffer.from(await pdf.save()) });
}

function redactTopHalf({ owner, document }: Share): Promise<void> {
  return updateDocument(owner, document.id, {
    redactions: [{ pageIndex: 0, left: 0, top: 0, width: 1, height: 0.5 }],
  });
}

async function showsBirthDate(visitor: TestVisitor, path: string): Promise<boolean> {
  const { headers, rawPayload } = assertSuccess(await visitor.sendRequest(path));
  const isPdf = headers['content-type'] === 'application/pdf';
  const pixels = await (isPdf ? renderPagePixels(rawPayload, 0) : decodeImage(rawPayload));
  return findColorPoints(pixels, [255, 0, 0]).length > 0;
}

/** A visitor of a second API instance, which runs `interrupt` during its first PDF task. */
async function createInterruptedVisitor({ link }: Share, interrupt: () => Promise<unknown>) {
  let interruption: Promise<unknown> | undefined;
  const runInterruption = () => (interruption ??= interrupt());
  const interruptedProcessor: PdfProcessor = {
    ...pdfProcessor,
    preparePdf: (...input) => runInterruption().then(() => pdfProcessor.preparePdf(...input)),
    renderPage: (...input) => runInterruption().then(() => pdfProcessor.renderPage(...input)),
    mergePdfs: (...input) => runInterruption().then(() => pdfProcessor.mergePdfs(...input)),
  };
  const app = await createApp({ ...server.dependencies, pdfProcessor: interruptedProcessor });
  return createVisitor({ ...server, app }, link);
}

describe.each(['imagePath', 'downloadPath', 'mergePath'] as const)('the route at %s', (route) => {
  it('loses the covered pixels as soon as the server has the boxes', async () => {
    const share = await shareBirthDate();
    expect(await showsBirthDate(share.visitor, share[route])).toBe(true);

    await redactTopHalf(share);

    expect(await showsBirthDate(share.visitor, share[route])).toBe(false);
  });

  it('answers 500 when the boxes cannot be applied', async () => {
    const share = await shareBirthDate();
    await redactTopHalf(share);
    const visitor = await createInterruptedVisitor(share, () =>
      Promise.reject(new Error('Simulated failure')),
    );

    expect((await visitor.sendRequest(share[route])).statusCode).toBe(500);
  });

  it('answers 404 when the document becomes private while the boxes are applied', async () => {
    const share = await shareBirthDate();
    await redactTopHalf(share);
    const visitor = await createInterruptedVisitor(share, () =>
      updateDocument(share.owner, share.document.id, { isPrivate: true }),
    );

    expect((await visitor.sendRequest(share[route])).statusCode).toBe(404);
  });

  it('answers 404 after a redacted file is replaced', async () => {
    const share = await shareBirthDate();
    await redactTopHalf(share);
    await uploadFile(share.owner, share.document.id, await createTextPdf(['Born 03.05.1988']));

    expect((await share.visitor.sendRequest(share[route])).statusCode).toBe(404);
  });
});

it.each(['downloadPath', 'mergePath'] as const)('removes the covered text at %s', async (route) => {
  const share = await shareBirthDate();
  expect(await share.visitor.readPdfTexts(share[route])).toEqual(['03.05.1988']);

  await redactTopHalf(share);

  expect(await share.visitor.readPdfTexts(share[route])).toEqual(['']);
});

describe('during a PDF task', () => {
  it.each(['imagePath', 'mergePath'] as const)('applies new boxes at %s', async (route) => {
    const share = await shareBirthDate();
    const visitor = await createInterruptedVisitor(share, () => redactTopHalf(share));

    expect(await showsBirthDate(visitor, share[route])).toBe(false);
  });

  it.each(['imagePath', 'mergePath'] as const)('answers 404 at %s on withdrawal', async (route) => {
    const share = await shareBirthDate();
    const visitor = await createInterruptedVisitor(share, () =>
      withdrawLink(share.owner, share.link),
    );

    expect((await visitor.sendRequest(share[route])).statusCode).toBe(404);
  });
});
