import { EventEmitter, once } from 'node:events';
import { connect } from 'node:net';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import {
  createDocument,
  createUser,
  sendRequest,
  updateDocument,
  uploadFile,
} from '../../test/factories';
import { createTextPdf } from '../../test/pdf/create-pdf';
import { getOutcome } from '../../test/responses';
import { createTestServer } from '../../test/test-server';

const server = await createTestServer({ environment: { MAX_CONCURRENT_REQUESTS: '8' } });
const events = new EventEmitter();
server.app.get('/blocked', () => once(events, 'unblock'));
const origin = new URL(await server.app.listen({ host: '127.0.0.1', port: 0 }));

function unblockAll(): void {
  events.emit('unblock');
}

describe('requests in progress', () => {
  const EIGHT_ADDRESSES = Array.from({ length: 8 }, (_, index) => `192.0.2.${index}`);

  async function waitUntilBlocked(requestCount: number): Promise<void> {
    onTestFinished(unblockAll);
    await vi.waitUntil(() => events.listenerCount('unblock') === requestCount, 30_000);
  }

  it.each([
    [EIGHT_ADDRESSES, '192.0.2.9', '503 service_unavailable', '5'],
    [EIGHT_ADDRESSES.slice(1), '192.0.2.9', '200', undefined],
    [['2001:db8::1', '2001:db8::2'], '2001:db8::3', '429 rate_limited', '1'],
    [['2001:db8::1', '2001:db8::2'], '2001:db8:0:1::1', '200', undefined],
  ])('from %j give %s a %s', async (addresses, remoteAddress, outcome, retryAfter) => {
    const blockedRequests = Promise.all(
      addresses.map((address) => server.app.inject({ url: '/blocked', remoteAddress: address })),
    );
    await waitUntilBlocked(addresses.length);

    const response = await server.app.inject({ url: '/health', remoteAddress });
    unblockAll();
    await blockedRequests;

    expect([getOutcome(response), response.headers['retry-after']]).toEqual([outcome, retryAfter]);
  });

  it('stop counting when their client disconnects, also if they are pipelined', async () => {
    for (let round = 0; round < 3; round += 1) {
      const socket = connect(Number(origin.port), origin.hostname);
      socket.write('GET /blocked HTTP/1.1\r\nHost: localhost\r\n\r\n'.repeat(2));
      await waitUntilBlocked(2 * (round + 1));
      socket.destroy();

      await expect
        .poll(async () => getOutcome(await server.app.inject('/health')), { timeout: 30_000 })
        .toBe('200');
    }
  });
});

describe('a full PDF buffer', async () => {
  const owner = await createUser(server);
  const { id } = await createDocument(owner);
  const pdf = await createTextPdf(['Replacement']);

  async function requestRedactedFile() {
    const box = { pageIndex: 0, left: 0, top: 0, width: 0.5, height: 0.5 };
    await updateDocument(owner, id, { redactions: [box] });
    return sendRequest(owner, 'GET', `/v1/documents/${id}/redacted-file`);
  }

  it.each([
    ['an upload', () => uploadFile(owner, id, pdf)],
    ['a merge', () => sendRequest(owner, 'POST', '/v1/documents/merge', { documentIds: [id] })],
    ['a redaction', requestRedactedFile],
  ])('refuses %s until it has room again', async (_name, sendPdfRequest) => {
    const { memoryBudget } = server.dependencies;
    const reservation = memoryBudget.runWithReservation(400 * 2 ** 20, () =>
      once(events, 'unblock'),
    );

    const refusal = await sendPdfRequest();
    unblockAll();
    await reservation;

    expect([refusal, await sendPdfRequest()].map(getOutcome)).toEqual([
      '503 service_unavailable',
      '200',
    ]);
  });

  it('gets back the reservation of a failed upload', async () => {
    await uploadFile(owner, id, Buffer.from('Not a PDF'));

    expect(server.dependencies.memoryBudget.getReservedBytes()).toBe(0);
  });
});
