import { formatDate } from '../../../pages/format-date';
import { Layout } from '../../../pages/Layout';
import type { PageContext } from '../../../pages/page-context';
import type { FormState } from '../../../pages/parse-form';
import { Sheet } from '../../../pages/Sheet';
import { ContactForm } from './ContactForm';
import { GroupSheet } from './GroupSheet';
import { ProfileHeader } from './ProfileHeader';
import { RECIPIENT_TEXTS } from './texts';
import type { LinkView } from './view-model';

interface LinkPageProps {
  context: PageContext;
  link: LinkView;
  /** Shown only for a fair link. */
  contactForm: FormState | 'sent';
}

export function LinkPage({ context, link, contactForm }: LinkPageProps) {
  const { locale } = context;
  const texts = RECIPIENT_TEXTS[locale];
  const hasContactForm = link.fair !== null && contactForm !== 'sent';
  return (
    <Layout context={context} title={texts.title}>
      {link.isOwnerPreview && <p class="notice">{texts.ownerPreview}</p>}
      {contactForm === 'sent' && (
        <p class="notice" role="status">
          {texts.contact.sent}
        </p>
      )}
      <ProfileHeader profile={link.profile} locale={locale} />
      <div class="stack">
        {(link.canDownloadAll || hasContactForm) && (
          <p class="actions">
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
          </p>
        )}
        <small>{`${texts.formatAvailability(formatDate(link.lastDay, locale))} ${texts.logNotice}`}</small>
      </div>
      {link.message && (
        <Sheet tab={texts.message} isTabHeading>
          <p class="multiline">{link.message}</p>
        </Sheet>
      )}
      {link.groups.map((group, index) => (
        <GroupSheet group={group} groupIndex={index} locale={locale} />
      ))}
      {link.documentCount === 0 && <p class="notice">{texts.noDocuments}</p>}
      {hasContactForm && (
        <Sheet id="contact" tab={link.fair?.name ?? texts.contact.tab}>
          <ContactForm linkPath={link.path} form={contactForm} locale={locale} />
        </Sheet>
      )}
    </Layout>
  );
}
