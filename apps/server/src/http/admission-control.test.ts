import { EventEmitter, once } from 'node:events';
import { connect } from 'node:net';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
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
