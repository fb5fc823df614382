import type { Config } from '../../config';
import type { HttpServer } from '../../http/http-server';
import { MessagePage } from '../../pages/MessagePage';
import { getPageContext } from '../../pages/page-context';
import { registerPageScope } from '../../pages/page-scope';
import { sendPage } from '../../pages/send-page';
import { PAGE_TEXTS } from '../../pages/texts';
import { IMPRINT } from './imprint';
import { LegalPage } from './LegalPage';
import { PRIVACY_NOTICE } from './privacy-notice';
import { TERMS } from './terms';

const LEGAL_PAGES = [
  { name: 'imprint', sections: IMPRINT },
  { name: 'privacy', sections: PRIVACY_NOTICE },
  { name: 'terms', sections: TERMS },
] as const;

export function registerLegalRoutes(server: HttpServer, config: Config): void {
  registerPageScope(server, config, (scope) => {
    scope.get('/', (request, reply) => {
      const context = getPageContext(request, config);
      const { home, terms } = PAGE_TEXTS[context.locale];
      return sendPage(
        reply,
        <MessagePage context={context} {...home}>
          <a href="/terms">{terms}</a>
        </MessagePage>,
      );
    });

    for (const { name, sections } of LEGAL_PAGES) {
      scope.get(`/${name}`, (request, reply) => {
        const context = getPageContext(request, config);
        const title = PAGE_TEXTS[context.locale][name];
        return sendPage(
          reply,
          <LegalPage context={context} title={title} sections={sections[context.locale]} />,
        );
      });
    }
  });
}
