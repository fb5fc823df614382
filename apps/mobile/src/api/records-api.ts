import { getMutationRequest, snapshotSchema, type Mutation, type Snapshot } from '@vault/domain';
import type { AxiosInstance } from 'axios';
import { assertStatus, parseResponse } from './http-client';

// The timeout covers the whole response, which is about 1 MB for 2,000 documents.
const SNAPSHOT_TIMEOUT_MS = 60_000;

export async function sendMutation(
  api: AxiosInstance,
  idempotencyKey: string,
  mutation: Mutation,
): Promise<void> {
  const { method, url, body } = getMutationRequest(mutation);
  const response = await api.request({
    method,
    url,
    data: body,
    headers: { 'Idempotency-Key': idempotencyKey },
  });
  assertStatus(response, 204);
}

/** Resolves to `null` when the snapshot still has `etag`. */
export async function fetchSnapshot(
  api: AxiosInstance,
  etag: string | undefined,
): Promise<{ snapshot: Snapshot; etag: string } | null> {
  const response = await api.get('/v1/snapshot', {
    headers: { 'If-None-Match': etag },
    timeout: SNAPSHOT_TIMEOUT_MS,
    validateStatus: (status) => status === 200 || status === 304,
  });
  if (response.status === 304) return null;
  return { snapshot: parseResponse(snapshotSchema, response), etag: String(response.headers.etag) };
}
