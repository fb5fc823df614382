import { pinSchema } from '@vault/domain';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import type { HttpServer } from '../../../http/http-server';
import { getPageContext } from '../../../pages/page-context';
import { parseForm } from '../../../pages/parse-form';
import { sendPage } from '../../../pages/send-page';
import type { RecipientDependencies } from '../recipient-dependencies';
import { PinPage, type PinPageProps } from '../views/PinPage';
import { RECIPIENT_TEXTS } from '../views/texts';
import { getVisitAttempt, type LinkRoute } from './authorize-visit';
import { getLockSeconds, verifyPin } from './pin.service';
import { setVisitorCookie, signVisitor } from './visitor-cookie';

const pinFormSchema = z.object({ pin: pinSchema });

export function registerPinRoute(server: HttpServer, dependencies: RecipientDependencies): void {
  const { config, keyring } = dependencies;

  server.post<LinkRoute>('/s/:token/pin', async (request, reply) => {
    const attempt = await getVisitAttempt(dependencies, request);
    const { link, linkPath, visitor, now } = attempt;
    const hasPreviewGrant = visitor.isOwnerPreview && visitor.hasPinGrant;
    if (link.pinHash === null || hasPreviewGrant) return reply.redirect(linkPath, 303);

    const context = getPageContext(request, config);
    const texts = RECIPIENT_TEXTS[context.locale].pin;
    const page = { context, linkPath, lockSeconds: getLockSeconds(link.pinLockedUntil, now) };
    const form = parseForm(pinFormSchema, request.body, { ...context, labels: texts.labels });
    if (!form.data || page.lockSeconds > 0) {
      return sendPinPage(reply.status(400), { ...page, error: form.errors.pin });
    }

    const { isAccepted, lockSeconds, visitorNumber } = await verifyPin(
      dependencies,
      attempt,
      form.data.pin,
    );
    const hasPinGrant = isAccepted || visitor.hasPinGrant;
    const cookieValue = signVisitor(keyring, link, { number: visitorNumber, hasPinGrant });
    setVisitorCookie(reply, config, linkPath, cookieValue);
    if (isAccepted) return reply.redirect(linkPath, 303);
    return sendPinPage(reply.status(403), { ...page, lockSeconds, error: texts.incorrect });
  });
}

export function sendPinPage(reply: FastifyReply, page: PinPageProps): FastifyReply {
  if (page.lockSeconds > 0) reply.status(429).header('retry-after', page.lockSeconds);
  return sendPage(reply, <PinPage {...page} />);
}
