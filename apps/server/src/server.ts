import { closeDependencies, type Dependencies } from './dependencies';
import type { HttpServer } from './http/http-server';
import { createJobHandlers } from './job-handlers';
import { startJobRunner } from './jobs/job-runner';
import { StartupError } from './startup-error';

/** Serves requests and runs jobs. On SIGINT or SIGTERM, finishes those in progress and exits. */
export async function startServer(app: HttpServer, dependencies: Dependencies): Promise<void> {
  const { config, logger, pool } = dependencies;
  const jobRunner = await startJobRunner(pool, logger, createJobHandlers(dependencies));
  await app.ready();
  await app.listen({ host: config.HOST, port: config.PORT }).catch((error: unknown) => {
    throw new StartupError(
      `Cannot listen on HOST ${config.HOST} and PORT ${config.PORT} (${String(error)}).`,
    );
  });

  async function stopServer(): Promise<void> {
    await Promise.all([app.close(), jobRunner.stop()]);
    await closeDependencies(dependencies);
    process.exit(0);
  }
  const stopSignal = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  void stopSignal.then(stopServer);
}
