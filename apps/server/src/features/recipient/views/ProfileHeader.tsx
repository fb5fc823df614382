import type { Locale } from '@vault/domain';
import { formatProfileDetails } from './format-details';
import { RECIPIENT_TEXTS } from './texts';
import type { ProfileView } from './view-model';

export function ProfileHeader({ profile, locale }: { profile: ProfileView; locale: Locale }) {
  const { displayName, headline, contactEmail, contactPhone } = profile;
  const details = formatProfileDetails(profile, locale);
  return (
    <header>
      <h1>{displayName ?? RECIPIENT_TEXTS[locale].title}</h1>
      {headline && <p class="lead">{headline}</p>}
      {details && <p>{details}</p>}
      {(contactEmail ?? contactPhone) && (
        <p class="actions">
          {contactEmail && <a href={`mailto:${contactEmail}`}>{contactEmail}</a>}
          {contactPhone && <a href={toPhoneUrl(contactPhone)}>{contactPhone}</a>}
        </p>
      )}
    </header>
  );
}

/** The "(0)" of "+49 (0) 421 …" is not dialled. */
function toPhoneUrl(phoneNumber: string): string {
  return `tel:${phoneNumber.replace(/(?<=\d)\s*\(0\)|[^\d+]/g, '')}`;
}
