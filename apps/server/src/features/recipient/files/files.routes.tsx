import { Readable } from 'node:stream';
import type { HttpServer } from '../../../http/http-server';
import { sendPdfStream } from '../../../http/send-pdf';
import { PAGE_IMAGE_MIME_TYPE } from '../../../pdf/pdf-processor';
import { getRequestLocale } from '../../../http/request-locale';
import { getPageContext } from '../../../pages/page-context';
import { sendPage } from '../../../pages/send-page';
import type { PlaintextStream } from '../../../storage/encrypted-files';
import { authorizeVisit, type LinkRoute } from '../access/authorize-visit';
import type { RecipientDependencies } from '../recipient-dependencies';
import { recordAccess } from '../record-access';
import { DocumentPage } from '../views/DocumentPage';
import { RECIPIENT_TEXTS } from '../views/texts';
import { toDocumentView, toLinkView } from '../views/view-model';
import { getMergedPdf } from './merged-pdf';
import { getPageImage } from './page-image';
import { authorizeFileVisit, openSharedFile } from './shared-file';
import { resolveWatermark, stampPdf } from './stamping';

export function registerViewRoutes(server: HttpServer, dependencies: RecipientDependencies): void {
  server.get<LinkRoute>('/s/:token/documents/:documentId', async (request, reply) => {
    const visit = await authorizeFileVisit(dependencies, request);
    const link = toLinkView(await authorizeVisit(dependencies, request));
    await recordAccess(dependencies, reply, visit, 'view');
    return sendPage(
      reply,
      <DocumentPage
        context={getPageContext(request, dependencies.config)}
        link={link}
        document={toDocumentView(visit, visit.document)}
        pageSizes={visit.template.pageSizes}
      />,
    );
  });

  server.get<LinkRoute & { Params: { pageNumber: string } }>(
    '/s/:token/documents/:documentId/pages/:pageNumber',
    async (request, reply) => {
      const pageIndex = Number(request.params.pageNumber) - 1;
      const image = await getPageImage(dependencies, request, pageIndex);
      return reply.type(PAGE_IMAGE_MIME_TYPE).send(image);
    },
  );
}

export function registerSharedDownloadRoutes(
  server: HttpServer,
  dependencies: RecipientDependencies,
): void {
  const { database } = dependencies;

  server.get<LinkRoute>('/s/:token/documents/:documentId/download', async (request, reply) => {
    const { visit, file } = await openSharedFile(dependencies, request);
    try {
      const visitorNumber = await recordAccess(dependencies, reply, visit, 'download');
      const watermark = await resolveWatermark(database, visit, visitorNumber);
      const pdf = stampPdf(dependencies, file, visit.template.placeholder, watermark);
      return await sendPdfStream(reply, visit.document.title, pdf);
    } catch (error) {
      file.close();
      throw error;
    }
  });

  server.get<LinkRoute>('/s/:token/download', async (request, reply) => {
    const { visit, template } = await getMergedPdf(dependencies, request);
    const visitorNumber = await recordAccess(dependencies, reply, visit, 'download');
    const watermark = await resolveWatermark(database, visit, visitorNumber);
    const pdf = stampPdf(dependencies, toStream(template.bytes), template.placeholder, watermark);
    const { title } = RECIPIENT_TEXTS[getRequestLocale(request)];
    return sendPdfStream(reply, `${title} ${visit.link.displayName ?? ''}`, pdf);
  });
}

function toStream({ buffer, byteOffset, length }: Uint8Array): PlaintextStream {
  const chunks = Readable.from(Buffer.from(buffer, byteOffset, length));
  return { chunks, sizeBytes: length, close: () => chunks.destroy() };
}
