import { expect, it } from 'vitest';
import { getPageText } from '../../../test/recipient/visitor';
import { createTestServer } from '../../../test/test-server';

const server = await createTestServer({
  environment: {
    OPERATOR_NAME: 'Tresor GmbH',
    OPERATOR_ADDRESS: 'Am Wall 1, Bremen',
    OPERATOR_EMAIL: 'legal@tresor.example',
  },
});

it.each([
  ['/imprint', 'en', 'Imprint Operator'],
  ['/privacy', 'en', 'Privacy notice Operator'],
  ['/terms', 'de', 'Nutzungsbedingungen Anbieter'],
])('names the configured operator on %s in %s', async (url, language, headings) => {
  const response = await server.app.inject({ url, headers: { 'accept-language': language } });

  expect(getPageText(response)).toContain(`${headings} Tresor GmbH\nAm Wall 1, Bremen`);
});

it('explains the service at the root of its domain', async () => {
  expect(getPageText(await server.app.inject('/'))).toContain('open the complete link');
});

it.each(['/imprint', '/privacy', 'mailto:legal@tresor.example'])(
  'links to %s on the unavailable page',
  async (url) => {
    expect((await server.app.inject('/s/unknown')).body).toContain(`href="${url}"`);
  },
);
