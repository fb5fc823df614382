import { documentInputSchema, documentPatchSchema } from '@vault/domain';
import type { Dependencies } from '../../dependencies';
import type { HttpServer } from '../../http/http-server';
import { idParamsSchema } from '../../http/validation';
import { mutationRouteSchema, replyToMutation } from '../sync/mutation-reply';
import { deleteDocument, patchDocument, saveDocument } from './documents.service';

const routeSchema = { ...mutationRouteSchema, params: idParamsSchema };

export function registerDocumentRoutes(server: HttpServer, dependencies: Dependencies): void {
  server.put(
    '/v1/documents/:id',
    { schema: { ...routeSchema, summary: 'Create a document', body: documentInputSchema } },
    ({ params, body }, reply) =>
      replyToMutation(dependencies, reply, (context) => saveDocument(context, params.id, body)),
  );

  server.patch(
    '/v1/documents/:id',
    { schema: { ...routeSchema, summary: 'Change a document', body: documentPatchSchema } },
    ({ params, body }, reply) =>
      replyToMutation(dependencies, reply, (context) => patchDocument(context, params.id, body)),
  );

  server.delete(
    '/v1/documents/:id',
    { schema: { ...routeSchema, summary: 'Delete a document and its files' } },
    ({ params }, reply) =>
      replyToMutation(dependencies, reply, (context) => deleteDocument(context, params.id)),
  );
}
