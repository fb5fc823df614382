import { MessagePage } from '../../../pages/MessagePage';
import type { PageContext } from '../../../pages/page-context';
import { DELETION_PATH } from './paths';
import { DELETION_TEXTS } from './texts';

export function ResultPage({ context, isDeleted }: { context: PageContext; isDeleted: boolean }) {
  const texts = DELETION_TEXTS[context.locale];
  if (isDeleted) {
    return (
      <MessagePage context={context} {...texts.deleted}>
        <p>{texts.subscriptionAdvice}</p>
      </MessagePage>
    );
  }
  return (
    <MessagePage context={context} {...texts.noAccount}>
      <a class="button" href={DELETION_PATH}>
        {texts.tryOtherEmail}
      </a>
    </MessagePage>
  );
}
