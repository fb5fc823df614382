import { expect } from 'vitest';
import { extractPageTexts } from '../pdf/read-pdf';
import { RetryableError, sendRequestTo } from './client';
import type { AcknowledgedLink } from './owner-workload';

/** Downloads through `link`, and checks the reply against its state at the start of the request. */
export async function verifyDownload(
  origin: string,
  link: AcknowledgedLink,
  kind: 'document' | 'merged',
): Promise<'served' | 'refused' | 'failed'> {
  const stateAtStart = link.state;
  const path = `${link.path}${kind === 'document' ? `/documents/${link.documentId}` : ''}/download`;
  const reply = await sendRequestTo(origin, { method: 'GET', path }).catch((error: unknown) => {
    if (error instanceof RetryableError) return null;
    throw error;
  });
  if (!reply) return 'failed';

  if (stateAtStart === 'withdrawn' || reply.status !== 200) {
    expect(reply.status, `The status for a link that is ${stateAtStart}`).toBe(404);
    expect(link.state, 'The state of a link that returned 404').not.toBe('active');
    return 'refused';
  }
  if (!reply.isComplete) return 'failed';
  expect(reply.body.subarray(-8).toString(), 'The end of a download').toContain('%%EOF');
  expect(await extractPageTexts(reply.body)).toEqual([expect.stringContaining(link.documentId)]);
  return 'served';
}
