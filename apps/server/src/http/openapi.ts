import fastifySwagger from '@fastify/swagger';
import { errorBodySchema, PDF_MIME_TYPE } from '@vault/domain';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import type { HttpServer } from './http-server';
import { binarySchema } from './send-pdf';

/** Documents the routes that are registered afterwards, at `GET /openapi.json`. */
export async function registerOpenApi(server: HttpServer): Promise<void> {
  await server.register(fastifySwagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Career Document Vault API', version: '1' },
      components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform(route) {
      const schema = { ...route.schema };
      schema.response = Object.assign({ default: errorBodySchema }, schema.response);
      if (schema.consumes?.includes(PDF_MIME_TYPE)) schema.body = binarySchema;
      return jsonSchemaTransform({ ...route, schema });
    },
  });
  server.get('/openapi.json', { schema: { hide: true } }, () => server.swagger());
}
