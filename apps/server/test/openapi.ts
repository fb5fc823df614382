import { z } from 'zod';
import type { TestServer } from './test-server';

const methodSchema = z.enum(['get', 'post', 'put', 'patch', 'delete']);
const jsonSchemaSchema = z.custom<JsonSchema>();
const bodySchema = z.object({
  content: z.record(z.string(), z.object({ schema: jsonSchemaSchema })).optional(),
});
const operationSchema = z.object({
  summary: z.string().optional(),
  security: z.array(z.unknown()).optional(),
  parameters: z
    .array(z.object({ in: z.string(), name: z.string(), schema: jsonSchemaSchema }))
    .default([]),
  requestBody: bodySchema.optional(),
  responses: z.record(z.string(), bodySchema),
});
const openApiSchema = z.object({
  paths: z.record(z.string(), z.record(z.string(), operationSchema)),
});

export interface JsonSchema {
  type?: string | string[];
  format?: string;
  enum?: unknown[];
  anyOf?: JsonSchema[];
  properties?: Record<string, JsonSchema>;
  required?: string[];
  items?: JsonSchema;
  minimum?: number;
  maximum?: number;
  maxLength?: number;
}

export type Operation = Awaited<ReturnType<typeof listOperations>>[number];

/** Tests that iterate over the result cover each new route without being changed. */
export async function listOperations({ app }: TestServer) {
  const { paths } = openApiSchema.parse((await app.inject('/openapi.json')).json());
  return Object.entries(paths).flatMap(([path, operationsByMethod]) =>
    Object.entries(operationsByMethod).map(([method, operation]) => ({
      ...operation,
      path,
      method: methodSchema.parse(method),
    })),
  );
}
