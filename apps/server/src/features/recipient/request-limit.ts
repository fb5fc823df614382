import { RateLimiterMemory } from 'rate-limiter-flexible';
import { ApiError } from '../../http/api-error';
import { getClientNetwork } from '../../http/client-network';
import type { HttpServer } from '../../http/http-server';

/** Allows 50 fair visitors behind one address a request per second each. */
const MAX_REQUEST_COUNT = 3000;
const WINDOW_SECONDS = 60;

/** Counts in this process, because a counter in the database would cost a commit per request. */
export function limitRequestsPerAddress(scope: HttpServer, multiplier: number): void {
  const counter = new RateLimiterMemory({
    points: MAX_REQUEST_COUNT * multiplier,
    duration: WINDOW_SECONDS,
  });

  scope.addHook('onRequest', async (request) => {
    await counter.consume(getClientNetwork(request)).catch(() => {
      throw new ApiError('rate_limited', 'The address has exceeded MAX_REQUEST_COUNT', {
        retryAfterSeconds: WINDOW_SECONDS,
      });
    });
  });
}
