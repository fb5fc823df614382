import { Layout } from '../../../pages/Layout';
import type { PageContext } from '../../../pages/page-context';
import type { FormState } from '../../../pages/parse-form';
import { Sheet } from '../../../pages/Sheet';
import { ContactForm } from './ContactForm';
import { GroupSheet } from './GroupSheet';
import { LinkActions } from './LinkActions';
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
    <Layout context={context} title={texts.title} variant="columns">
      {link.isOwnerPreview && <p class="notice">{texts.ownerPreview}</p>}
      {contactForm === 'sent' && (
        <p class="notice" role="status">
          {texts.contact.sent}
        </p>
      )}
      <Sheet id="profile" tab={texts.title}>
        <ProfileHeader profile={link.profile} locale={locale} />
        <LinkActions context={context} link={link} hasContactForm={hasContactForm} />
      </Sheet>
      <div class="sheets">
        {link.message && (
          <Sheet tab={texts.message} isTabHeading>
            <p class="multiline">{link.message}</p>
          </Sheet>
        )}
        {link.groups.map((group, index) => (
          <GroupSheet group={group} groupIndex={index} locale={locale} />
        ))}
        {link.documentCount === 0 && (
          <Sheet tab={texts.groups.other} isTabHeading>
            <p>{texts.noDocuments}</p>
          </Sheet>
        )}
        {hasContactForm && (
          <Sheet id="contact" tab={link.fair?.name ?? texts.contact.tab}>
            <ContactForm linkPath={link.path} form={contactForm} locale={locale} />
          </Sheet>
        )}
      </div>
    </Layout>
  );
}
