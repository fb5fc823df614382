import { contactInputSchema } from '@vault/domain';
import type { Database } from '../../database/database';
import { getClientNetwork } from '../../http/client-network';
import type { HttpServer } from '../../http/http-server';
import type { RateLimit } from '../../http/rate-limiter';
import { getPageContext } from '../../pages/page-context';
import { EMPTY_FORM, parseForm } from '../../pages/parse-form';
import { sendPage } from '../../pages/send-page';
import { findContactLabel, saveContact } from '../contacts/contacts.repository';
import { getLinkPath } from '../links/link-record';
import {
  authorizeVisit,
  createUnavailableError,
  getVisitAttempt,
  type LinkRoute,
  type Visit,
} from './access/authorize-visit';
import type { RecipientDependencies } from './recipient-dependencies';
import { ensureVisitorNumber, recordAccess } from './record-access';
import { LinkPage } from './views/LinkPage';
import { RECIPIENT_TEXTS } from './views/texts';
import { toLinkView } from './views/view-model';

/** All visitors of a fair can share the address of its Wi-Fi. */
const CONTACTS_PER_CLIENT: RateLimit = {
  name: 'contactsPerClient',
  maxCount: 120,
  windowSeconds: 3600,
};

/** A link that was pasted with what followed it in a sentence, such as "." or "/)". */
const TOKEN_WITH_SUFFIX = /^([A-Za-z\d]{32})(?!\/[A-Za-z\d])[^A-Za-z\d]/;

/** `path` is what follows `/s/` in the URL. */
export function findTokenBeforeSuffix(path: string): string | undefined {
  return TOKEN_WITH_SUFFIX.exec(path)?.[1];
}

export function registerLinkPageRoutes(
  server: HttpServer,
  dependencies: RecipientDependencies,
): void {
  const { config, database } = dependencies;

  server.get<LinkRoute>('/s/:token', async (request, reply) => {
    const token = findTokenBeforeSuffix(request.params.token);
    if (token) return reply.redirect(getLinkPath(token), 303);

    const visit = await authorizeVisit(dependencies, request);
    await recordAccess(dependencies, reply, visit, 'open');
    const form = (await hasSentContact(database, visit)) ? 'sent' : EMPTY_FORM;
    const context = getPageContext(request, config);
    return sendPage(
      reply,
      <LinkPage context={context} link={toLinkView(visit)} contactForm={form} />,
    );
  });

  // After a form error, the address bar holds the form's action, which a restored tab requests.
  for (const url of ['/s/:token/pin', '/s/:token/contacts']) {
    server.get<LinkRoute>(url, async (request, reply) => {
      const { linkPath } = await getVisitAttempt(dependencies, request);
      return reply.redirect(linkPath, 303);
    });
  }
}

export function registerContactFormRoute(
  server: HttpServer,
  dependencies: RecipientDependencies,
): void {
  const { config, database, rateLimiter } = dependencies;

  server.post<LinkRoute>('/s/:token/contacts', async (request, reply) => {
    const visit = await authorizeVisit(dependencies, request);
    const { link, linkPath, visitor, now } = visit;
    if (!link.isFair) throw createUnavailableError();

    const context = getPageContext(request, config);
    const { labels } = RECIPIENT_TEXTS[context.locale].contact;
    const form = parseForm(contactInputSchema, request.body, { ...context, labels });
    if (!form.data) {
      const page = <LinkPage context={context} link={toLinkView(visit)} contactForm={form} />;
      return sendPage(reply.status(400), page);
    }

    if (!visitor.isOwnerPreview) {
      await rateLimiter.consumeLimit(
        CONTACTS_PER_CLIENT,
        `${link.id} ${getClientNetwork(request)}`,
      );
      const visitorNumber = await ensureVisitorNumber(dependencies, reply, visit);
      await saveContact(database, { linkId: link.id, visitorNumber }, { ...form.data, at: now });
    }
    return reply.redirect(linkPath, 303);
  });
}

async function hasSentContact(database: Database, { link, visitor }: Visit): Promise<boolean> {
  if (!link.isFair || visitor.number === null) return false;
  const label = await findContactLabel(database, {
    linkId: link.id,
    visitorNumber: visitor.number,
  });
  return label !== undefined;
}
