import { FormField } from '../../../pages/FormField';
import { MessagePage } from '../../../pages/MessagePage';
import type { PageContext } from '../../../pages/page-context';
import { RECIPIENT_TEXTS } from './texts';

export interface PinPageProps {
  context: PageContext;
  linkPath: string;
  /** 0 when the link is not locked. */
  lockSeconds: number;
  error?: string;
}

export function PinPage({ context, linkPath, lockSeconds, error }: PinPageProps) {
  const { pin: texts, logNotice } = RECIPIENT_TEXTS[context.locale];
  if (lockSeconds > 0) {
    const text = texts.formatLock(Math.ceil(lockSeconds / 60));
    return (
      <MessagePage context={context} heading={texts.lockedHeading} text={text}>
        <a class="button" href={linkPath}>
          {texts.retry}
        </a>
      </MessagePage>
    );
  }
  return (
    <MessagePage context={context} heading={texts.heading} text={texts.text}>
      <form method="post" action={`${linkPath}/pin`} class="stack">
        <FormField
          name="pin"
          label={texts.labels.pin}
          error={error}
          inputmode="numeric"
          autocomplete="off"
          autofocus
        />
        <button class="button primary">{texts.submit}</button>
      </form>
      <small>{logNotice}</small>
    </MessagePage>
  );
}
