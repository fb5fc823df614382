import { sql } from 'kysely';
import { z } from 'zod';
import type { Database } from '../database/database';
import { ApiError } from './api-error';
import type { HttpServer } from './http-server';

export function registerHealthRoute(server: HttpServer, database: Database): void {
  server.get(
    '/health',
    { schema: { summary: 'Check readiness', response: { 200: z.object({ status: z.string() }) } } },
    async () => {
      try {
        await sql`select 1`.execute(database);
      } catch {
        throw new ApiError('service_unavailable', 'The database is unreachable');
      }
      return { status: 'ready' };
    },
  );
}
