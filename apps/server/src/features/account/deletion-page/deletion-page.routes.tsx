import { codeCredentialsSchema, codeRequestSchema } from '@vault/domain';
import type { FastifyReply } from 'fastify';
import type { Dependencies } from '../../../dependencies';
import { ApiError } from '../../../http/api-error';
import type { HttpServer } from '../../../http/http-server';
import { parseInput } from '../../../http/validation';
import { getPageContext } from '../../../pages/page-context';
import { registerPageScope } from '../../../pages/page-scope';
import { EMPTY_FORM, parseForm } from '../../../pages/parse-form';
import { sendPage } from '../../../pages/send-page';
import { sendCode } from '../../auth/one-time-codes';
import { deleteAccountWithCode } from '../deletion.service';
import { CodePage } from './CodePage';
import { EmailPage } from './EmailPage';
import { CONFIRMATION_PATH, DELETION_PATH } from './paths';
import { ResultPage } from './ResultPage';
import { DELETION_TEXTS } from './texts';

/** Google Play requires a way to delete an account without the app. */
export function registerDeletionPageRoutes(server: HttpServer, dependencies: Dependencies): void {
  registerPageScope(server, dependencies.config, (scope) => {
    scope.get(DELETION_PATH, (request, reply) => {
      const context = getPageContext(request, dependencies.config);
      return sendPage(reply, <EmailPage context={context} form={EMPTY_FORM} />);
    });
    // A restored tab requests the action of its last form.
    scope.get(CONFIRMATION_PATH, (_request, reply) => reply.redirect(DELETION_PATH, 303));
    scope.post(DELETION_PATH, (_request, reply) => handleEmailForm(dependencies, reply));
    scope.post(CONFIRMATION_PATH, (_request, reply) => handleCodeForm(dependencies, reply));
  });
}

/** Every valid address gets a code, so the reply does not reveal which have an account. */
async function handleEmailForm(dependencies: Dependencies, reply: FastifyReply) {
  const { body, ip } = reply.request;
  const context = getPageContext(reply.request, dependencies.config);
  const { locale } = context;
  const form = parseForm(codeRequestSchema, body, {
    locale,
    labels: DELETION_TEXTS[locale].labels,
  });
  if (!form.data) return sendPage(reply.status(400), <EmailPage context={context} form={form} />);

  const { email } = form.data;
  await sendCode(dependencies, { email, purpose: 'accountDeletion', locale, ip });
  return sendPage(reply, <CodePage context={context} email={email} />);
}

async function handleCodeForm(dependencies: Dependencies, reply: FastifyReply) {
  const { body } = reply.request;
  const context = getPageContext(reply.request, dependencies.config);
  const { labels, codeErrors } = DELETION_TEXTS[context.locale];
  const { email } = parseInput(codeRequestSchema, body);

  function sendCodeError(error: string | undefined): FastifyReply {
    return sendPage(reply.status(400), <CodePage context={context} email={email} error={error} />);
  }

  const form = parseForm(codeCredentialsSchema, body, { locale: context.locale, labels });
  if (!form.data) return sendCodeError(form.errors.code);
  try {
    const isDeleted = await deleteAccountWithCode(dependencies, form.data);
    return await sendPage(reply, <ResultPage context={context} isDeleted={isDeleted} />);
  } catch (error) {
    const code = error instanceof ApiError ? error.code : null;
    if (code === 'invalid_code' || code === 'code_expired') return sendCodeError(codeErrors[code]);
    throw error;
  }
}
