import type { AccessAction } from '@vault/domain';
import type { FastifyReply, FastifyRequest } from 'fastify';
import {
  buildVisitorCountIncrement,
  type NewAccessEvent,
} from '../access-log/access-log.repository';
import { markFirstAccess } from '../access-log/first-access';
import type { VisitAttempt } from './access/authorize-visit';
import { setVisitorCookie, signVisitor } from './access/visitor-cookie';
import type { RecipientDependencies } from './recipient-dependencies';

// A general bot list would also match HTTP libraries and headless browsers, whose opens count.
const LINK_PREVIEW_USER_AGENT =
  /^WhatsApp|Slackbot|Slack-ImgProxy|facebookexternalhit|Twitterbot|LinkedInBot|XING-contenttabreceiver|TelegramBot|Discordbot|SkypeUriPreview|MicrosoftPreview|Google-PageRenderer|GoogleMessages|Applebot|Mattermost-Bot|^Synapse/i;

export function createAccessEvent(
  { link, visitor, now }: VisitAttempt,
  action: AccessAction,
  documentId: string | null,
): NewAccessEvent {
  const viewerLabel = link.isFair ? null : (link.recipientName ?? link.label);
  return { action, documentId, at: now, visitorNumber: visitor.number, viewerLabel };
}

/** Logs the event and sets a new visitor's cookie. Resolves to the visitor's number, if any. */
export async function recordAccess(
  dependencies: RecipientDependencies,
  reply: FastifyReply,
  visit: VisitAttempt & { document?: { id: string } },
  action: 'open' | 'view' | 'download',
): Promise<number | null> {
  const { link, visitor, now } = visit;
  if (visitor.isOwnerPreview || isAutomatedRequest(reply.request, action)) return visitor.number;

  const event = createAccessEvent(visit, action, visit.document?.id ?? null);
  const visitorNumber = await dependencies.writeAccessEvent(link.id, event);
  if (visitor.number === null) storeVisitorNumber(dependencies, reply, visit, visitorNumber);
  if (action !== 'open' && link.firstAccessAt === null) {
    await markFirstAccess(dependencies.database, link, now);
  }
  return visitorNumber;
}

/** Numbers a visitor who has no event yet. */
export async function ensureVisitorNumber(
  dependencies: RecipientDependencies,
  reply: FastifyReply,
  visit: VisitAttempt,
): Promise<number> {
  if (visit.visitor.number !== null) return visit.visitor.number;
  const increment = buildVisitorCountIncrement(dependencies.database, visit.link.id, 1);
  const { visitorCount } = await increment.executeTakeFirstOrThrow();
  storeVisitorNumber(dependencies, reply, visit, visitorCount);
  return visitorCount;
}

function storeVisitorNumber(
  { config, keyring }: RecipientDependencies,
  reply: FastifyReply,
  { link, linkPath, visitor }: VisitAttempt,
  number: number,
): void {
  setVisitorCookie(reply, config, linkPath, signVisitor(keyring, link, { ...visitor, number }));
}

function isAutomatedRequest({ method, headers }: FastifyRequest, action: AccessAction): boolean {
  if (method === 'HEAD') return true;
  return action === 'open' && LINK_PREVIEW_USER_AGENT.test(headers['user-agent'] ?? '');
}
