import type { Link } from '@vault/domain';
import type { InjectOptions, LightMyRequestResponse } from 'fastify';
import { assertSuccess } from '../factories';
import { extractPageTexts } from '../pdf/read-pdf';
import type { TestServer } from '../test-server';

export type TestVisitor = ReturnType<typeof createVisitor>;

export const CONTACT_FORM = { company: 'Nordwerk', name: 'Jane Doe', email: 'jane@example.com' };

/** A browser that keeps the cookie of one link. Paths are relative to the link's URL. */
export function createVisitor(
  server: TestServer,
  { url }: Pick<Link, 'url'>,
  initialHeaders: Record<string, string> = {},
) {
  const headers = { ...initialHeaders };

  async function sendRequest(path: string, options: InjectOptions = {}) {
    const response = await server.app.inject({
      ...options,
      url: new URL(url).pathname + path,
      headers: { ...headers, ...options.headers },
    });
    for (const { name, value } of response.cookies) headers.cookie = `${name}=${value}`;
    return response;
  }

  function postForm(path: string, fields: Record<string, string>) {
    return sendRequest(path, {
      method: 'POST',
      payload: new URLSearchParams(fields).toString(),
      headers: { 'content-type': 'application/x-www-form-urlencoded' },
    });
  }

  async function readPdfTexts(path: string): Promise<string[]> {
    return extractPageTexts(assertSuccess(await sendRequest(path)).rawPayload);
  }

  return {
    headers,
    sendRequest,
    postForm,
    openLink: () => sendRequest(''),
    readPageText: async (path = '') => getPageText(assertSuccess(await sendRequest(path))),
    readPdfTexts,
    readWatermarks: async (path: string) =>
      (await readPdfTexts(path)).map((text) => /Shared with.*/.exec(text)?.[0]),
  };
}

/** The text of the page's main element, with a space for each run of tags. */
export function getPageText({ body }: LightMyRequestResponse): string {
  const main = body.slice(body.indexOf('<main'), body.indexOf('</main>'));
  return main.replace(/ ?(<[^>]*>)+/g, ' ').trim();
}

/** View, its first page image, and Download. */
export function listDocumentPaths(documentId: string): string[] {
  return ['', '/pages/1', '/download'].map((suffix) => `/documents/${documentId}${suffix}`);
}

/** Sends one request to every route that can return the link's content. */
export function requestAllContent(
  visitor: TestVisitor,
  documentId: string,
): Promise<LightMyRequestResponse[]> {
  const paths = ['', ...listDocumentPaths(documentId), '/download'];
  return Promise.all([
    ...paths.map((path) => visitor.sendRequest(path)),
    visitor.postForm('/contacts', {}),
  ]);
}
