import type { FastifyInstance } from 'fastify';
import { createJobQueuePool } from './database/pool';
import { closeDependencies, type Dependencies } from './dependencies';
import type { HttpServer } from './http/http-server';
import { createJobHandlers } from './job-handlers';
import { runJobs } from './jobs/job-runner';
import { createMetricsServer } from './metrics';
import { StartupError } from './startup-error';

const IDLE_CONNECTION_CHECK_INTERVAL_MS = 100;

/** Serves requests and runs jobs. On SIGINT or SIGTERM, finishes those in progress and exits. */
export async function startServer(app: HttpServer, dependencies: Dependencies): Promise<void> {
  const { config, logger } = dependencies;
  if (config.METRICS_PORT !== undefined) {
    const metricsServer = createMetricsServer(app, dependencies);
    await startListening(metricsServer, config.METRICS_HOST, config.METRICS_PORT);
  }
  await startListening(app, config.HOST, config.PORT);

  const jobQueuePool = createJobQueuePool(config, logger);
  const jobController = new AbortController();
  const jobs = runJobs(jobQueuePool, logger, createJobHandlers(dependencies), jobController.signal);

  function exitAtDeadline(): void {
    logger.error(`Shutdown exceeded SHUTDOWN_TIMEOUT_SECONDS ${config.SHUTDOWN_TIMEOUT_SECONDS}`);
    process.exit(1);
  }

  async function stopServer(): Promise<void> {
    setTimeout(exitAtDeadline, config.SHUTDOWN_TIMEOUT_SECONDS * 1000);
    // close() ends only the keep-alive connections that are idle when it is called.
    setInterval(() => app.server.closeIdleConnections(), IDLE_CONNECTION_CHECK_INTERVAL_MS);
    jobController.abort();
    await Promise.all([app.close(), jobs]);
    await Promise.all([jobQueuePool.end(), closeDependencies(dependencies)]);
    process.exit(0);
  }
  const stopSignal = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  void stopSignal.then(stopServer);
}

async function startListening(server: FastifyInstance, host: string, port: number): Promise<void> {
  await server.ready();
  await server.listen({ host, port }).catch((error: unknown) => {
    throw new StartupError(`Cannot listen on host ${host} and port ${port} (${String(error)}).`);
  });
}
