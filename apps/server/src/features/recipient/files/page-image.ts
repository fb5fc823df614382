import { getClientNetwork } from '../../../http/client-network';
import type { RateLimit } from '../../../http/rate-limiter';
import type { Watermark } from '../../../pdf/watermark';
import { readPlaintext } from '../../../storage/encrypted-files';
import { DocumentUnavailableError, type LinkRequest } from '../access/authorize-visit';
import type { RecipientDependencies } from '../recipient-dependencies';
import { runVisitorPdfWork } from './pdf-work';
import { authorizeFileVisit, openTemplate, type FileVisit } from './shared-file';
import { resolveWatermark, stampPdf } from './stamping';

/** Allows 50 fair visitors behind one address 40 pages each, all with their own watermark. */
const RENDERS_PER_CLIENT: RateLimit = {
  name: 'rendersPerClient',
  maxCount: 2000,
  windowSeconds: 3600,
};

/** Renders a page of the bytes that Download would send. */
export async function getPageImage(
  dependencies: RecipientDependencies,
  request: LinkRequest,
  pageIndex: number,
): Promise<Uint8Array> {
  const { database, pageImageCache, rateLimiter } = dependencies;
  const visit = await authorizeFileVisit(dependencies, request);
  const { link, template } = visit;
  if (!template.pageSizes[pageIndex]) throw new DocumentUnavailableError();

  const watermark = await resolveWatermark(database, visit, visit.visitor.number);
  const rendering = pageImageCache.getOrCompute([template.id, pageIndex, watermark], async () => {
    await rateLimiter.consumeLimit(RENDERS_PER_CLIENT, `${link.id} ${getClientNetwork(request)}`);
    return runVisitorPdfWork(dependencies, link.id, () =>
      renderPage(dependencies, visit, pageIndex, watermark),
    );
  });

  await Promise.allSettled([rendering]);

  // The image or its error counts only if the owner has not changed the link or the file meanwhile.
  const currentVisit = await authorizeFileVisit(dependencies, request);
  if (currentVisit.template.id === template.id) return rendering;
  return getPageImage(dependencies, request, pageIndex);
}

async function renderPage(
  dependencies: RecipientDependencies,
  visit: FileVisit,
  pageIndex: number,
  watermark: Watermark | null,
): Promise<Uint8Array> {
  const file = await openTemplate(dependencies, visit);
  const pdf = stampPdf(dependencies, file, visit.template.placeholder, watermark);
  return dependencies.pdfProcessor.renderPage(await readPlaintext(pdf), pageIndex);
}
