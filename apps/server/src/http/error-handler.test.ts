import { expect, it } from 'vitest';
import { toApiError } from './error-handler';

it("treats a client's aborted body as the client's fault", () => {
  const error = Object.assign(new Error('aborted'), { code: 'ECONNRESET', statusCode: 400 });

  expect(toApiError(error).code).toBe('invalid_request');
});

it('treats a reset database connection as temporary', () => {
  const error = Object.assign(new Error('read ECONNRESET'), { code: 'ECONNRESET' });

  expect(toApiError(error).code).toBe('service_unavailable');
});
