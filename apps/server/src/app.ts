import type { Dependencies } from './dependencies';
import { registerAccessLogRoutes } from './features/access-log/access-log.routes';
import { registerAccountRoutes } from './features/account/account.routes';
import { registerDeletionPageRoutes } from './features/account/deletion-page/deletion-page.routes';
import { registerAuthRoutes } from './features/auth/auth.routes';
import { requireSession } from './features/auth/require-session';
import { registerSignOutRoutes } from './features/auth/sign-out.routes';
import { registerBillingRoutes } from './features/billing/billing.routes';
import { registerStoreNotificationRoute } from './features/billing/store-notifications.routes';
import { registerCertTypeRoutes } from './features/cert-types/cert-types.routes';
import { registerContactRoutes } from './features/contacts/contacts.routes';
import { registerDocumentRoutes } from './features/documents/documents.routes';
import { registerDownloadRoutes } from './features/files/downloads.routes';
import { registerUnlockRoute } from './features/files/unlock.routes';
import { registerUploadRoutes } from './features/files/uploads.routes';
import { registerLegalRoutes } from './features/legal/legal.routes';
import { registerLinkRoutes } from './features/links/links.routes';
import { registerMergeRoute } from './features/merge/merge.routes';
import { registerPositionRoutes } from './features/positions/positions.routes';
import { registerProfileRoutes } from './features/profile/profile.routes';
import { registerPreviewUrlRoute } from './features/recipient/access/owner-preview.routes';
import { sendUrlError } from './features/recipient/error-pages';
import { registerRecipientRoutes } from './features/recipient/recipient.routes';
import { registerSnapshotRoutes } from './features/snapshot/snapshot.routes';
import { registerAdmissionControl } from './http/admission-control';
import { registerHealthRoute } from './http/health';
import { createHttpServer, type HttpServer } from './http/http-server';
import { registerOpenApi } from './http/openapi';
import { registerScope } from './http/scope';

export async function createApp(dependencies: Dependencies): Promise<HttpServer> {
  const { config, logger } = dependencies;
  const server = createHttpServer(logger, config.TRUSTED_PROXIES, (error, reply) =>
    sendUrlError(reply, config, error),
  );
  registerAdmissionControl(server, config.MAX_CONCURRENT_REQUESTS);
  await registerOpenApi(server);

  registerHealthRoute(server, dependencies.database);
  registerAuthRoutes(server, dependencies);
  registerRecipientRoutes(server, dependencies);
  registerLegalRoutes(server, config);
  registerDeletionPageRoutes(server, dependencies);
  registerStoreNotificationRoute(server, dependencies);

  registerScope(server, (ownerScope) => {
    requireSession(ownerScope, dependencies);
    registerSignOutRoutes(ownerScope, dependencies);
    registerSnapshotRoutes(ownerScope, dependencies);
    registerProfileRoutes(ownerScope, dependencies);
    registerPositionRoutes(ownerScope, dependencies);
    registerCertTypeRoutes(ownerScope, dependencies);
    registerDocumentRoutes(ownerScope, dependencies);
    registerUploadRoutes(ownerScope, dependencies);
    registerDownloadRoutes(ownerScope, dependencies);
    registerUnlockRoute(ownerScope, dependencies);
    registerMergeRoute(ownerScope, dependencies);
    registerLinkRoutes(ownerScope, dependencies);
    registerAccountRoutes(ownerScope, dependencies);
    registerPreviewUrlRoute(ownerScope, dependencies);
    registerAccessLogRoutes(ownerScope, dependencies);
    registerContactRoutes(ownerScope, dependencies);
    registerBillingRoutes(ownerScope, dependencies);
  });
  return server;
}
