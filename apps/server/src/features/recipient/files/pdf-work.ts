import type { Dependencies } from '../../../dependencies';
import type { ConcurrencyLimit } from '../../../concurrency/concurrency-limiter';

const PDF_WORK_PER_LINK: ConcurrencyLimit = { name: 'pdfWorkPerLink', maxCount: 2 };

/** Leaves one PDF process for uploads, and keeps one link from filling the queue of all links. */
export function runVisitorPdfWork<Result>(
  { concurrencyLimiter, config }: Dependencies,
  linkId: string,
  operation: () => Promise<Result>,
): Promise<Result> {
  const totalLimit = {
    name: 'visitorPdfWork',
    maxCount: Math.max(config.PDF_PROCESS_COUNT - 1, 1),
  };
  return concurrencyLimiter.runWithLimit(PDF_WORK_PER_LINK, linkId, () =>
    concurrencyLimiter.runWithLimit(totalLimit, 'allLinks', operation),
  );
}
