import { FormField } from '../../../pages/FormField';
import { MessagePage } from '../../../pages/MessagePage';
import type { PageContext } from '../../../pages/page-context';
import { CONFIRMATION_PATH, DELETION_PATH } from './paths';
import { DELETION_TEXTS } from './texts';

interface CodePageProps {
  context: PageContext;
  email: string;
  error?: string;
}

export function CodePage({ context, email, error }: CodePageProps) {
  const texts = DELETION_TEXTS[context.locale];
  const { heading, formatText } = texts.codeStep;
  return (
    <MessagePage context={context} heading={heading} text={formatText(email)}>
      <form method="post" action={CONFIRMATION_PATH} class="stack">
        <input type="hidden" name="email" value={email} />
        <FormField
          name="code"
          label={texts.labels.code}
          error={error}
          inputmode="numeric"
          autocomplete="one-time-code"
          autofocus
        />
        <button class="button primary danger">{texts.deleteAccount}</button>
        <button class="button" formaction={DELETION_PATH} formnovalidate>
          {texts.requestNewCode}
        </button>
      </form>
    </MessagePage>
  );
}
