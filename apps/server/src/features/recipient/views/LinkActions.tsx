import { formatDate } from '../../../pages/format-date';
import type { PageContext } from '../../../pages/page-context';
import { RECIPIENT_TEXTS } from './texts';
import type { LinkView } from './view-model';

interface LinkActionsProps {
  context: PageContext;
  link: LinkView;
  hasContactForm: boolean;
}

export function LinkActions({ context, link, hasContactForm }: LinkActionsProps) {
  const texts = RECIPIENT_TEXTS[context.locale];
  const availability = texts.formatAvailability(formatDate(link.lastDay, context.locale));
  return (
    <div class="stack">
      {link.canDownloadAll && (
        <a class="button primary" href={`${link.path}/download`}>
          {texts.downloadAll}
        </a>
      )}
      {hasContactForm && (
        <a class="button" href="#contact">
          {texts.contact.heading}
        </a>
      )}
      {link.fair && (
        <a class="button" href={createMailUrl(context, link)}>
          {texts.mailLink}
        </a>
      )}
      <small>{`${availability} ${texts.logNotice}`}</small>
    </div>
  );
}

/** A recruiter who scanned a QR code has the link only in a tab of the phone's browser. */
function createMailUrl({ locale, origin }: PageContext, { path, profile }: LinkView): string {
  const subject = `${RECIPIENT_TEXTS[locale].title} ${profile.displayName ?? ''}`;
  return `mailto:?subject=${encodeURIComponent(subject)}&body=${encodeURIComponent(origin + path)}`;
}
