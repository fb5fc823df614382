import type { ErrorBody } from '@vault/domain';
import {
  forwardRequest,
  forwardTruncatedRequest,
  type BufferedRequest,
  type BufferedResponse,
} from './api-forwarder';
import { createDeferred } from './deferred';

/** An omitted `method` or `path` matches every request. */
interface RequestMatcher {
  method?: string;
  /** A string matches as a prefix. */
  path?: string | RegExp;
  /** How many requests the fault applies to. The default is 1. */
  count?: number;
}

interface HeldRequest {
  /** Resolves when the app has sent the request. */
  arrival: Promise<void>;
  release: () => void;
}

export interface NetworkFaults {
  /** Answers without contacting the API. */
  respondWithStatus: (matcher: RequestMatcher, status: number, body?: ErrorBody) => void;
  /** The API never receives the request. */
  loseRequest: (matcher: RequestMatcher) => void;
  /** The API processes the request, and the app gets a network error. */
  loseResponse: (matcher: RequestMatcher) => void;
  /** The API receives half of the body, and the app gets a network error. */
  abortUpload: (matcher: RequestMatcher) => void;
  /** The API receives the request only after `release`. */
  holdRequest: (matcher: RequestMatcher) => HeldRequest;
  /** The API processes the request before `arrival`, and the app gets the response on `release`. */
  holdResponse: (matcher: RequestMatcher) => HeldRequest;
  /** `handler` takes the place of the API. */
  interceptRequest: (matcher: RequestMatcher, handler: RequestHandler) => void;
  clearFaults: () => void;
}

/** Resolves to `null` to close the connection without a response. */
type RequestHandler = (request: BufferedRequest) => Promise<BufferedResponse | null>;

function matchesRequest({ method, path = '' }: RequestMatcher, request: BufferedRequest): boolean {
  if (method && method !== request.method) return false;
  return typeof path === 'string' ? request.path.startsWith(path) : path.test(request.path);
}

function createResponse(status: number, body: ErrorBody | undefined): BufferedResponse {
  if (!body) return { status, headers: {}, body: Buffer.alloc(0) };
  const headers = { 'content-type': 'application/json' };
  return { status, headers, body: Buffer.from(JSON.stringify(body)) };
}

export function createNetworkFaults(
  apiUrl: string,
): NetworkFaults & { handleRequest: RequestHandler } {
  let faults: { matcher: RequestMatcher; handler: RequestHandler; remainingCount: number }[] = [];
  const callApi = (request: BufferedRequest) => forwardRequest(apiUrl, request);

  function addFault(matcher: RequestMatcher, handler: RequestHandler): void {
    faults.push({ matcher, handler, remainingCount: matcher.count ?? 1 });
  }

  return {
    handleRequest(request) {
      const fault = faults.find(
        ({ matcher, remainingCount }) => remainingCount > 0 && matchesRequest(matcher, request),
      );
      if (!fault) return callApi(request);
      fault.remainingCount -= 1;
      return fault.handler(request);
    },
    respondWithStatus: (matcher, status, body) =>
      addFault(matcher, () => Promise.resolve(createResponse(status, body))),
    loseRequest: (matcher) => addFault(matcher, () => Promise.resolve(null)),
    loseResponse: (matcher) => addFault(matcher, (request) => callApi(request).then(() => null)),
    abortUpload: (matcher) =>
      addFault(matcher, (request) => forwardTruncatedRequest(apiUrl, request).then(() => null)),
    holdRequest(matcher) {
      const arrival = createDeferred();
      const release = createDeferred();
      addFault(matcher, async (request) => {
        arrival.resolve();
        await release.promise;
        return callApi(request);
      });
      return { arrival: arrival.promise, release: release.resolve };
    },
    holdResponse(matcher) {
      const arrival = createDeferred();
      const release = createDeferred();
      addFault(matcher, async (request) => {
        const response = await callApi(request);
        arrival.resolve();
        await release.promise;
        return response;
      });
      return { arrival: arrival.promise, release: release.resolve };
    },
    interceptRequest: addFault,
    clearFaults() {
      faults = [];
    },
  };
}
