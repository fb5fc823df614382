import type { HttpServer } from './http-server';

/** Hooks, parsers and handlers that `configureScope` adds apply only to the routes that it adds. */
export function registerScope(
  server: HttpServer,
  configureScope: (scope: HttpServer) => void,
): void {
  server.register((scope: HttpServer, _options, done) => {
    configureScope(scope);
    done();
  });
}
