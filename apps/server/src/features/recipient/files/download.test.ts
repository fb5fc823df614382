import { PDF } from '@libpdf/core';
import { parse as parseContentDisposition } from 'content-disposition';
import { describe, expect, it } from 'vitest';
import {
  createDocument,
  createLink,
  createPosition,
  createProUser,
  sendFakeReceipt,
  updateDocument,
  uploadFile,
} from '../../../../test/factories';
import { createTextPdf } from '../../../../test/pdf/create-pdf';
import { readPdf } from '../../../../test/pdf/read-pdf';
import { shareDocument, updateLink } from '../../../../test/recipient/share';
import { createVisitor, getPageText } from '../../../../test/recipient/visitor';
import { createTestServer } from '../../../../test/test-server';
import { createApp } from '../../../app';

const server = await createTestServer();

describe.each([
  ['Download PDF', (documentId: string) => `/documents/${documentId}/download`],
  ['Download all', () => '/download'],
])('%s', (_, getPath) => {
  it.each(['Jane Doe', 'Yılmaz', 'Łukasz', 'Олена'])(
    'stamps %s on every page',
    async (recipientName) => {
      const pdf = await createTextPdf(['One', 'Two']);
      const { document, visitor } = await shareDocument(server, { recipientName }, { pdf });

      expect(await visitor.readWatermarks(getPath(document.id))).toEqual([
        `Shared with ${recipientName} · 2027-01-07`,
        `Shared with ${recipientName} · 2027-01-07`,
      ]);
    },
  );

  it.each(['محمد علي', '山田太郎'])('stamps the file for %s', async (recipientName) => {
    const { document, visitor } = await shareDocument(server, { recipientName });

    expect((await visitor.readPdfTexts(getPath(document.id)))[0]).toContain('Shared with');
  });

  it("stamps the label of a link without a recipient, and the date in the owner's time zone", async () => {
    const { document, visitor } = await shareDocument(server, { label: 'Nordwerk' });
    await visitor.sendRequest(getPath(document.id));
    server.clock.setNow('2027-01-07T23:00:00Z');

    expect(await visitor.readWatermarks(getPath(document.id))).toEqual([
      'Shared with Nordwerk · 2027-01-08',
    ]);
  });

  it('has no watermark after a downgrade', async () => {
    const { owner, document, visitor } = await shareDocument(server, { watermark: true });
    await visitor.sendRequest(getPath(document.id));
    await sendFakeReceipt(owner, 'revoked');

    expect(await visitor.readPdfTexts(getPath(document.id))).toEqual(['Certificate']);
  });

  it('sends the new file after Replace', async () => {
    const { owner, document, visitor } = await shareDocument(server, { watermark: false });
    await visitor.sendRequest(getPath(document.id));
    await uploadFile(owner, document.id, await createTextPdf(['Renewed']));

    expect(await visitor.readPdfTexts(getPath(document.id))).toEqual(['Renewed']);
  });

  it('sends a copy without the author and attachments', async () => {
    const original = await PDF.load(await createTextPdf(['Certificate']));
    original.setAuthor('Hidden Author');
    original.addAttachment('salary.txt', Buffer.from('52000'));
    const { document, visitor } = await shareDocument(
      server,
      {},
      { pdf: Buffer.from(await original.save()) },
    );

    const { rawPayload } = await visitor.sendRequest(getPath(document.id));

    expect(await readPdf(rawPayload, (pdf) => pdf.getMetadata())).not.toHaveProperty('info.Author');
    expect(await readPdf<unknown>(rawPayload, (pdf) => pdf.getAttachments())).toBeNull();
  });

  it('sends an error page when stamping fails', async () => {
    const { document, link } = await shareDocument(server, { watermark: true });
    function createOverlay(): Buffer {
      throw new Error('Simulated failure');
    }
    const app = await createApp({ ...server.dependencies, watermarker: { createOverlay } });

    const response = await createVisitor({ ...server, app }, link).sendRequest(
      getPath(document.id),
    );

    expect(response.statusCode).toBe(500);
    expect(getPageText(response)).toContain('Something went wrong');
  });
});

it.each([
  ['Prüfung, "Teil 1/2"', 'Prüfung, Teil 1-2.pdf'],
  ['Диплом', 'Диплом.pdf'],
  ['First\r\naid', 'First aid.pdf'],
])('downloads the title %j as %j', async (title, fileName) => {
  const { visitor, downloadPath } = await shareDocument(server, {}, { title });

  const { headers } = await visitor.sendRequest(downloadPath);

  expect(parseContentDisposition(String(headers['content-disposition'])).parameters.filename).toBe(
    fileName,
  );
});

describe('the merged PDF', () => {
  it('has the CV, then positions from the newest, then other documents', async () => {
    const owner = await createProUser(server);
    const oldJob = await createPosition(owner, { startMonth: '2015-01' });
    const newJob = await createPosition(owner, { startMonth: '2023-01' });
    const documents = [
      await createDocument(owner, { pdf: await createTextPdf(['Other']) }),
      await createDocument(owner, { pdf: await createTextPdf(['Old']), positionId: oldJob.id }),
      await createDocument(owner, { pdf: await createTextPdf(['New']), positionId: newJob.id }),
      await createDocument(owner, { pdf: await createTextPdf(['CV']), category: 'cv' }),
    ];
    const link = await createLink(owner, {
      documentIds: documents.map(({ id }) => id),
      watermark: false,
    });

    expect(await createVisitor(server, link).readPdfTexts('/download')).toEqual([
      'CV',
      'New',
      'Old',
      'Other',
    ]);
  });

  it('loses a document that became private after the last merge', async () => {
    const { owner, link, document, visitor } = await shareDocument(server, { watermark: false });
    const { id } = await createDocument(owner, { pdf: await createTextPdf(['Salary']) });
    await updateLink(owner, link, { documentIds: [document.id, id] });
    await visitor.sendRequest('/download');
    await updateDocument(owner, id, { isPrivate: true });

    expect(await visitor.readPdfTexts('/download')).toEqual(['Certificate']);
  });

  it('is refused with a reason for 270 pages', async () => {
    const { owner, link, visitor } = await shareDocument(server);
    const pdf = await createTextPdf(Array<string>(30).fill('Page'));
    const documents = await Promise.all(
      Array.from({ length: 9 }, () => createDocument(owner, { pdf })),
    );
    await updateLink(owner, link, { documentIds: documents.map(({ id }) => id) });

    expect(getPageText(await visitor.sendRequest('/download'))).toContain('Too large for one PDF');
    expect(await visitor.readPageText()).not.toContain('Download all');
  });
});
