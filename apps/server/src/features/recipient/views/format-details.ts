import type { Locale } from '@vault/domain';
import { formatDate, formatMonth } from '../../../pages/format-date';
import { RECIPIENT_TEXTS } from './texts';
import type { PositionView, ProfileView } from './view-model';

function joinDetails(details: (string | null)[]): string {
  return details.filter(Boolean).join(' · ');
}

export function formatProfileDetails({ birth, gender }: ProfileView, locale: Locale): string {
  const texts = RECIPIENT_TEXTS[locale];
  return joinDetails([
    birth && texts.formatBirth(formatDate(birth.date, locale), birth.age),
    gender && texts.formatGender(gender),
  ]);
}

export function formatPositionDetails({ type, period }: PositionView, locale: Locale): string {
  const texts = RECIPIENT_TEXTS[locale];
  if (period === null) return texts.positionTypes[type];

  const start = formatMonth(period.startMonth, locale);
  const end = period.endMonth && formatMonth(period.endMonth, locale);
  return joinDetails([
    texts.positionTypes[type],
    end ? `${start} – ${end}` : texts.formatOpenPeriod(start),
  ]);
}
