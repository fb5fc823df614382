import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createValueArbitrary, extremeText, malformedBody } from '../test/arbitrary-input';
import { createEmail, createPosition, requestUploadUrl, sendRequest } from '../test/factories';
import { runDueJobs } from '../test/jobs';
import { listOperations, type Operation } from '../test/openapi';
import { shareDocument, type Share } from '../test/recipient/share';
import { CONTACT_FORM, requestAllContent } from '../test/recipient/visitor';
import { createTestServer } from '../test/test-server';

const RUN_OPTIONS = {
  seed: Number(process.env.PROPERTY_SEED ?? 1),
  numRuns: Number(process.env.PROPERTY_RUN_COUNT ?? 60),
  endOnFailure: true,
};

type Route = Pick<Operation, 'method' | 'path'> & Partial<Pick<Operation, 'parameters'>>;
type BodyArbitrary = fc.Arbitrary<{ payload: string | Buffer; contentType: string }>;

const server = await createTestServer({ environment: { RATE_LIMIT_MULTIPLIER: '1000' } });
const operations = await listOperations(server);

/** Unlike `encodeURIComponent`, accepts a lone surrogate. */
function encodeText(text: string): string {
  return encodeURIComponent(Buffer.from(text).toString());
}

function createTextArbitrary(validText: string): fc.Arbitrary<string> {
  return fc.oneof({ weight: 3, arbitrary: fc.constant(validText) }, extremeText);
}

function createPathArbitrary(path: string, validParameters: Record<string, string>) {
  const segments = path.split('/').map((segment) => {
    if (!segment.startsWith('{')) return fc.constant(segment);
    return createTextArbitrary(validParameters[segment.slice(1, -1)] ?? randomUUID()).map(
      encodeText,
    );
  });
  return fc.tuple(...segments).map((parts) => parts.join('/'));
}

function createFieldsArbitrary(names: string[]): fc.Arbitrary<Record<string, string>> {
  return fc.dictionary(fc.constantFrom(...names), extremeText.map(encodeText), { maxKeys: 2 });
}

async function assertNoServerError(
  { owner }: Share,
  { method, path, parameters = [] }: Route,
  validParameters: Record<string, string>,
  wellFormedBody: BodyArbitrary,
): Promise<void> {
  const listNames = (location: string) =>
    parameters.filter((parameter) => parameter.in === location).map(({ name }) => name);
  const requests = fc.record({
    pathname: createPathArbitrary(path, validParameters),
    query: createFieldsArbitrary([...listNames('query'), 'grant', 'lang']),
    headers: createFieldsArbitrary([...listNames('header'), 'accept-language', 'cookie', 'range']),
    body: fc.oneof({ weight: 5, arbitrary: wellFormedBody }, malformedBody),
  });

  const property = fc.asyncProperty(requests, async ({ pathname, query, headers, body }) => {
    const url = `${pathname}?${Object.entries(query)
      .map((entry) => entry.join('='))
      .join('&')}`;
    const allHeaders = { ...headers, 'content-type': body.contentType };
    const { statusCode } = await sendRequest(owner, method, url, body.payload, allHeaders);

    expect(statusCode, server.logLines.slice(-2).join('')).toBeLessThan(500);
  });
  await fc.assert(property, RUN_OPTIONS);
}

/** An extreme value that was accepted must not break the jobs and routes that read it. */
async function assertStoredDataReadable({ owner, visitor, document, link }: Share): Promise<void> {
  await runDueJobs(server);
  const paths = [
    'snapshot',
    'account/export',
    `links/${link.id}/events`,
    `links/${link.id}/contacts`,
  ];
  const responses = [
    ...(await requestAllContent(visitor, document.id)),
    ...(await Promise.all(paths.map((path) => sendRequest(owner, 'GET', `/v1/${path}`)))),
  ];

  expect(
    responses.filter(({ statusCode }) => statusCode >= 500).map(({ raw }) => raw.req.url),
  ).toEqual([]);
}

describe('malformed and extreme input gets no 5xx', () => {
  it.each(operations)('from $method $path', async (operation) => {
    const share = await shareDocument(server);
    const { owner, document, link } = share;
    const position = await createPosition(owner);
    const ticket = (await requestUploadUrl(owner, document.id, { sizeBytes: 8 })).slice(-32);
    const records = { positions: position, documents: document, links: link };
    const record = Object.entries(records).find(([name]) => operation.path.includes(name))?.[1];
    const schema = operation.requestBody?.content?.['application/json']?.schema ?? {};
    const values = createValueArbitrary(schema, {
      email: createEmail(),
      contactEmail: owner.email,
      code: '123456',
      pin: '123456',
      refreshToken: owner.refreshToken,
      requestId: randomUUID(),
      id: randomUUID(),
      positionId: position.id,
      positionIds: [position.id, position.id],
      documentIds: [document.id, document.id],
      linkIds: [link.id, link.id],
      startMonth: '2019-03',
      timeZone: 'Pacific/Kiritimati',
    });
    const body = values.map((value) => ({
      payload: JSON.stringify(value),
      contentType: 'application/json',
    }));
    const validParameters = { id: record?.id ?? '', ticket, billingProvider: 'apple' };

    await assertNoServerError(share, operation, validParameters, body);
    await assertStoredDataReadable(share);
  });

  it.each([
    ['get', '/s/{token}', {}, {}],
    ['get', '/s/{token}/preview', {}, {}],
    ['get', '/s/{token}/download', {}, {}],
    ['get', '/s/{token}/documents/{id}', {}, {}],
    ['get', '/s/{token}/documents/{id}/download', {}, {}],
    ['get', '/s/{token}/documents/{id}/pages/{page}', {}, {}],
    ['post', '/s/{token}/pin', { pin: '048291' }, { pin: '048291' }],
    ['post', '/s/{token}/contacts', { isFair: true }, { ...CONTACT_FORM, note: 'Stand 12' }],
    ['post', '/account/delete', {}, { email: 'mara@example.org' }],
    ['post', '/account/delete/confirm', {}, { email: 'mara@example.org', code: '123456' }],
  ] as const)('from %s %s', async (method, path, linkFields, validForm) => {
    const share = await shareDocument(server, linkFields);
    const fields = Object.entries<string>(validForm).map(([name, validText]) =>
      createTextArbitrary(validText).map((text) => `${name}=${encodeText(text)}`),
    );
    const body = fc.tuple(...fields).map((pairs) => ({
      payload: pairs.join('&'),
      contentType: 'application/x-www-form-urlencoded',
    }));
    const validParameters = { token: share.link.url.slice(-32), id: share.document.id, page: '1' };

    await assertNoServerError(share, { method, path }, validParameters, body);
    await assertStoredDataReadable(share);
  });
});
