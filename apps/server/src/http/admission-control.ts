import { ApiError } from './api-error';
import { getClientNetwork } from './client-network';
import type { HttpServer } from './http-server';
import { addCloseListener } from './reply-close';

const MAX_SHARE_PER_CLIENT = 0.25;

/** Refuses a request, before it costs memory or a query, under overload and during shutdown. */
export function registerAdmissionControl(server: HttpServer, maxRequestCount: number): void {
  const maxClientRequestCount = Math.ceil(maxRequestCount * MAX_SHARE_PER_CLIENT);
  const requestCountsByClient = new Map<string, number>();
  let requestCount = 0;
  let isClosing = false;

  function assertCapacity(client: string): void {
    if (isClosing) throw new ApiError('service_unavailable', 'The instance is shutting down');
    if (requestCount >= maxRequestCount) {
      throw new ApiError(
        'service_unavailable',
        `requestCount has reached MAX_CONCURRENT_REQUESTS ${maxRequestCount}`,
      );
    }
    if ((requestCountsByClient.get(client) ?? 0) >= maxClientRequestCount) {
      throw new ApiError(
        'rate_limited',
        `The address has reached maxClientRequestCount ${maxClientRequestCount}`,
        { retryAfterSeconds: 1 },
      );
    }
  }

  function changeCounts(client: string, difference: 1 | -1): void {
    requestCount += difference;
    const clientRequestCount = (requestCountsByClient.get(client) ?? 0) + difference;
    if (clientRequestCount === 0) requestCountsByClient.delete(client);
    else requestCountsByClient.set(client, clientRequestCount);
  }

  server.addHook('onRequest', (request, reply, done) => {
    const client = getClientNetwork(request);
    assertCapacity(client);
    changeCounts(client, 1);
    addCloseListener(reply, () => changeCounts(client, -1));
    done();
  });

  server.addHook('preClose', (done) => {
    isClosing = true;
    done();
  });
}
