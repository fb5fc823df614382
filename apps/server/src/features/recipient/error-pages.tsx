import type { FastifyReply } from 'fastify';
import type { Config } from '../../config';
import { sendJsonError, toApiError } from '../../http/error-handler';
import { MessagePage } from '../../pages/MessagePage';
import { getPageContext } from '../../pages/page-context';
import { sendErrorPage } from '../../pages/page-scope';
import { sendPage } from '../../pages/send-page';
import { getLinkPath } from '../links/link-record';
import {
  DocumentUnavailableError,
  PinRequiredError,
  type LinkRoute,
} from './access/authorize-visit';
import { sendPinPage } from './access/pin.routes';
import { getLockSeconds } from './access/pin.service';
import { RECIPIENT_TEXTS } from './views/texts';

/** The one reply for every link that is not available, whatever the reason. */
export function sendUnavailablePage(reply: FastifyReply, config: Config): FastifyReply {
  const context = getPageContext(reply.request, config);
  const texts = RECIPIENT_TEXTS[context.locale].unavailable;
  return sendPage(reply.status(404), <MessagePage context={context} {...texts} />);
}

export function sendRecipientError(
  reply: FastifyReply<LinkRoute>,
  config: Config,
  error: Error,
): void {
  const context = getPageContext(reply.request, config);
  const texts = RECIPIENT_TEXTS[context.locale];
  const linkPath = getLinkPath(reply.request.params.token);
  const { code } = toApiError(error);

  function sendPageWithBackLink(statusCode: number, message: { heading: string; text: string }) {
    sendPage(
      reply.status(statusCode),
      <MessagePage context={context} {...message}>
        <a class="button" href={linkPath}>
          {texts.back}
        </a>
      </MessagePage>,
    );
  }

  if (error instanceof PinRequiredError) {
    const { link, now } = error.attempt;
    const lockSeconds = getLockSeconds(link.pinLockedUntil, now);
    const isLinkPage = reply.request.routeOptions.url === '/s/:token';
    sendPinPage(reply.status(isLinkPage ? 200 : 403), { context, linkPath, lockSeconds });
  } else if (error instanceof DocumentUnavailableError) {
    sendPageWithBackLink(404, texts.notShared);
  } else if (code === 'merge_limit_exceeded') {
    sendPageWithBackLink(422, texts.mergeLimit);
  } else if (code === 'not_found') {
    sendUnavailablePage(reply, config);
  } else {
    sendErrorPage(reply, context, error);
  }
}

/** For a URL that the router cannot parse, such as a link that a mail client has damaged. */
export function sendUrlError(reply: FastifyReply, config: Config, error: Error): void {
  if (reply.request.url.startsWith('/s/')) sendUnavailablePage(reply, config);
  else sendJsonError(error, reply.request, reply);
}
