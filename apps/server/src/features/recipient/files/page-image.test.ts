import { describe, expect, it } from 'vitest';
import { createTextPdf } from '../../../../test/pdf/create-pdf';
import { shareDocument, updateLink } from '../../../../test/recipient/share';
import { getPageText } from '../../../../test/recipient/visitor';
import { setRateLimitCount } from '../../../../test/stored-data';
import { createTestServer } from '../../../../test/test-server';

const server = await createTestServer();
const pdf = await createTextPdf(['One', 'Two']);

describe('a page image', () => {
  it('has a reserved size, and loads lazily after the first', async () => {
    const { visitor, viewPath } = await shareDocument(server, {}, { pdf });

    const { body } = await visitor.sendRequest(viewPath);

    expect(body.match(/width="\d+" height="\d+" loading="\w+"/g)).toEqual([
      'width="595" height="842" loading="eager"',
      'width="595" height="842" loading="lazy"',
    ]);
  });

  it('shows the bytes of the download, also after the watermark has changed', async () => {
    const { owner, link, visitor, viewPath, downloadPath } = await shareDocument(
      server,
      { recipientName: 'Jane Doe' },
      { pdf },
    );
    await visitor.sendRequest(`${viewPath}/pages/2`);
    await updateLink(owner, link, { recipientName: 'John Roe' });
    const download = await visitor.sendRequest(downloadPath);
    const expectedImage = await server.dependencies.pdfProcessor.renderPage(download.rawPayload, 1);

    const { rawPayload } = await visitor.sendRequest(`${viewPath}/pages/2`);

    expect(rawPayload.equals(expectedImage)).toBe(true);
  });

  it.each(['0', '3', '1.5', 'length'])('is not found for page %s of 2', async (pageNumber) => {
    const { visitor, viewPath } = await shareDocument(server, {}, { pdf });

    expect((await visitor.sendRequest(`${viewPath}/pages/${pageNumber}`)).statusCode).toBe(404);
  });

  it('is served only from the cache after the rendering limit', async () => {
    const { visitor, viewPath, imagePath } = await shareDocument(server, {}, { pdf });
    await visitor.sendRequest(imagePath);
    await setRateLimitCount(server, 'rendersPerClient', 2000);

    expect((await visitor.sendRequest(imagePath)).statusCode).toBe(200);
    expect(getPageText(await visitor.sendRequest(`${viewPath}/pages/2`))).toContain(
      'Too many requests',
    );
  });
});
