import type { Dependencies } from '../../dependencies';
import type { HttpServer } from '../../http/http-server';
import { registerPageScope } from '../../pages/page-scope';
import { getLinkPath } from '../links/link-record';
import type { LinkRoute } from './access/authorize-visit';
import { registerPreviewRoute } from './access/owner-preview.routes';
import { registerPinRoute } from './access/pin.routes';
import { sendRecipientError, sendUnavailablePage } from './error-pages';
import { registerSharedDownloadRoutes, registerViewRoutes } from './files/files.routes';
import {
  findTokenBeforeSuffix,
  registerContactFormRoute,
  registerLinkPageRoutes,
} from './link-page.routes';
import { createRecipientDependencies } from './recipient-dependencies';
import { limitRequestsPerAddress } from './request-limit';

/** Everything under `/s/`. */
export function registerRecipientRoutes(server: HttpServer, dependencies: Dependencies): void {
  const { config } = dependencies;
  const recipientDependencies = createRecipientDependencies(dependencies);

  registerPageScope(server, config, (scope) => {
    limitRequestsPerAddress(scope, config.RATE_LIMIT_MULTIPLIER);
    scope.setErrorHandler<Error, LinkRoute>((error, _request, reply) =>
      sendRecipientError(reply, config, error),
    );

    registerLinkPageRoutes(scope, recipientDependencies);
    registerContactFormRoute(scope, recipientDependencies);
    registerViewRoutes(scope, recipientDependencies);
    registerSharedDownloadRoutes(scope, recipientDependencies);
    registerPinRoute(scope, recipientDependencies);
    registerPreviewRoute(scope, recipientDependencies);
    for (const url of ['/s', '/s/*']) {
      scope.all<{ Params: { '*'?: string } }>(url, (request, reply) => {
        const token = findTokenBeforeSuffix(request.params['*'] ?? '');
        return token ? reply.redirect(getLinkPath(token), 303) : sendUnavailablePage(reply, config);
      });
    }
  });
}
