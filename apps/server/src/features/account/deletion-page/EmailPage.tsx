import { FormField } from '../../../pages/FormField';
import { MessagePage } from '../../../pages/MessagePage';
import type { PageContext } from '../../../pages/page-context';
import type { FormState } from '../../../pages/parse-form';
import { DELETION_PATH } from './paths';
import { DELETION_TEXTS } from './texts';

export function EmailPage({ context, form }: { context: PageContext; form: FormState }) {
  const texts = DELETION_TEXTS[context.locale];
  return (
    <MessagePage context={context} {...texts.emailStep}>
      <p>{texts.exportAdvice}</p>
      <p>{texts.subscriptionAdvice}</p>
      <form method="post" action={DELETION_PATH} class="stack">
        <FormField
          name="email"
          label={texts.labels.email}
          value={form.values.email}
          error={form.errors.email}
          inputmode="email"
          autocomplete="email"
        />
        <button class="button primary">{texts.sendCode}</button>
      </form>
    </MessagePage>
  );
}
