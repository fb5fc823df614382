import { readFile } from 'node:fs/promises';
import { describe, expect, it } from 'vitest';
import { listOperations } from '../../test/openapi';
import { createTestServer } from '../../test/test-server';

const server = await createTestServer();
const operations = await listOperations(server);

describe('OpenAPI', () => {
  const pdfContent = { 'application/pdf': { schema: { type: 'string', format: 'binary' } } };

  function findOperation(method: string, path: string) {
    return operations.find((operation) => operation.method === method && operation.path === path);
  }

  it('gives every operation a summary, a success response and the error response', () => {
    const incompleteOperations = operations.filter(
      ({ summary, responses }) =>
        !summary || !/^2\d\d,.*default$/.test(Object.keys(responses).join()),
    );

    expect(incompleteOperations).toEqual([]);
  });

  it.each([
    ['put', '/v1/uploads/{ticket}'],
    ['post', '/v1/documents/unlock'],
  ])('describes the binary body of %s %s', (method, path) => {
    expect(findOperation(method, path)?.requestBody?.content).toEqual(pdfContent);
  });

  it('describes a binary response', () => {
    expect(findOperation('post', '/v1/documents/merge')?.responses[200]?.content).toEqual(
      pdfContent,
    );
  });

  it('has no route that docs/api.md lacks', async () => {
    const manual = await readFile(new URL('../../../../docs/api.md', import.meta.url), 'utf8');

    const routes = operations.map(({ method, path }) => `${method.toUpperCase()} ${path}`);

    expect(routes.filter((route) => !manual.includes(`\`${route}\``))).toEqual([]);
  });
});
