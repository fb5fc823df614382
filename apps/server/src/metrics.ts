import Fastify, { type FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { Dependencies } from './dependencies';
import type { HttpServer } from './http/http-server';
import { countJobs } from './jobs/job';

const DURATION_BUCKETS_SECONDS = [0.01, 0.05, 0.1, 0.25, 0.5, 1, 2.5, 10, 60];

/** Measures `app`, and returns a separate server that has only `GET /metrics`. */
export function createMetricsServer(app: HttpServer, dependencies: Dependencies): FastifyInstance {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  registerRequestMetrics(registry, app);
  registerSaturationMetrics(registry, dependencies);
  registerJobMetrics(registry, dependencies);

  return Fastify().get('/metrics', async (_request, reply) =>
    reply.type(registry.contentType).send(await registry.metrics()),
  );
}

function registerRequestMetrics(registry: Registry, app: HttpServer): void {
  const durations = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Duration of completed requests.',
    labelNames: ['method', 'route', 'status'],
    buckets: DURATION_BUCKETS_SECONDS,
    registers: [registry],
  });
  app.addHook('onResponse', ({ method, routeOptions }, { statusCode, elapsedTime }, done) => {
    // The route pattern, because URLs hold tokens and ids.
    const route = routeOptions.url ?? 'unmatched';
    durations.observe({ method, route, status: statusCode }, elapsedTime / 1000);
    done();
  });
}

function registerSaturationMetrics(registry: Registry, { memoryBudget, pool }: Dependencies): void {
  new Gauge({
    name: 'vault_database_waiting_queries',
    help: 'Queries that wait for a pooled connection.',
    registers: [registry],
    collect() {
      this.set(pool.waitingCount);
    },
  });
  new Gauge({
    name: 'vault_pdf_buffer_bytes',
    help: 'Reserved part of PDF_BUFFER_MEBIBYTES.',
    registers: [registry],
    collect() {
      this.set(memoryBudget.getReservedBytes());
    },
  });
}

function registerJobMetrics(registry: Registry, { database }: Dependencies): void {
  new Gauge({
    name: 'vault_jobs',
    help: 'Jobs of all instances that are due, or whose last attempt failed.',
    labelNames: ['state'],
    registers: [registry],
    async collect() {
      // The other metrics must stay available while the database is not.
      const counts = await countJobs(database).catch(() => ({ dueCount: NaN, failedCount: NaN }));
      this.set({ state: 'due' }, counts.dueCount);
      this.set({ state: 'failed' }, counts.failedCount);
    },
  });
}
