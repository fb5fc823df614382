import type { ErrorBody } from '@vault/domain';

interface Response {
  statusCode: number;
  body: string;
}

/** Returns the status code, followed by the error code of a refusal: "204" or "404 not_found". */
export function getOutcome({ statusCode, body }: Response): string {
  if (statusCode < 400) return String(statusCode);
  return `${statusCode} ${(JSON.parse(body) as ErrorBody).code}`;
}

/** Sends `requestCount` requests concurrently and counts each `getOutcome`. */
export async function countOutcomes(
  requestCount: number,
  sendRequest: (index: number) => Promise<Response>,
): Promise<Record<string, number>> {
  const requests = Array.from({ length: requestCount }, (_, index) => sendRequest(index));
  const counts: Record<string, number> = {};
  for (const outcome of (await Promise.all(requests)).map(getOutcome)) {
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}
