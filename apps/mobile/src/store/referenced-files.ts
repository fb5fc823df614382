import { applyMutations } from '@vault/domain';
import type { LocalData } from '../database/local-data';

/** Keeps the files that an upload or a document refers to. A queued deletion ends the reference. */
export function removeUnreferencedFiles(data: LocalData): LocalData {
  if (!data.server) return data;
  const { documents } = applyMutations(data.server.snapshot, data.outbox);
  const referencedSha256s = new Set([
    ...documents.map(({ fileSha256 }) => fileSha256),
    ...data.uploads.map(({ file }) => file.fileSha256),
  ]);
  return {
    ...data,
    fileSha256s: data.fileSha256s.filter((sha256) => referencedSha256s.has(sha256)),
  };
}
