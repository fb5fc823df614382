import type { Locale } from '@vault/domain';
import { formatDate } from '../../../pages/format-date';
import { RECIPIENT_TEXTS } from './texts';
import type { ProfileView } from './view-model';

export function ProfileHeader({ profile, locale }: { profile: ProfileView; locale: Locale }) {
  const { displayName, headline, birth, gender, contactEmail, contactPhone } = profile;
  const texts = RECIPIENT_TEXTS[locale];
  return (
    <header>
      <h1>{displayName ?? texts.profile}</h1>
      {headline && <p class="muted">{headline}</p>}
      {birth && <small>{texts.formatBirth(formatDate(birth.date, locale), birth.age)}</small>}
      {gender && <small>{texts.formatGender(gender)}</small>}
      {contactEmail && (
        <p>
          <a href={`mailto:${contactEmail}`}>{contactEmail}</a>
        </p>
      )}
      {contactPhone && <PhoneNumber text={contactPhone} />}
    </header>
  );
}

/** Dials the first number of `text`, if it has one, without the "(0)" of "+49 (0) 421 …". */
function PhoneNumber({ text }: { text: string }) {
  const [firstNumber = ''] = /[+\d][\d\s()./–-]*/.exec(text) ?? [];
  const dialledNumber = firstNumber.replace(/(?<=\d)\s*\(0\)|[^\d+]/g, '');
  return <p>{dialledNumber ? <a href={`tel:${dialledNumber}`}>{text}</a> : text}</p>;
}
