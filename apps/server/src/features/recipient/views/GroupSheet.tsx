import type { Locale } from '@vault/domain';
import { formatMonth } from '../../../pages/format-date';
import { Sheet } from '../../../pages/Sheet';
import { DocumentRow } from './DocumentRow';
import { RECIPIENT_TEXTS } from './texts';
import type { GroupView, PeriodView } from './view-model';

interface GroupSheetProps {
  group: GroupView;
  groupIndex: number;
  locale: Locale;
}

export function GroupSheet({ group: { subject, documents }, groupIndex, locale }: GroupSheetProps) {
  const rows = documents.length > 0 && (
    <ul>
      {documents.map((document, index) => (
        <DocumentRow document={document} titleId={`${groupIndex}-${index}`} locale={locale} />
      ))}
    </ul>
  );
  if (typeof subject === 'string') {
    return (
      <Sheet tab={RECIPIENT_TEXTS[locale].groups[subject]} isTabHeading>
        {rows}
      </Sheet>
    );
  }

  const { title, organisation, period } = subject;
  const type = RECIPIENT_TEXTS[locale].positionTypes[subject.type];
  return (
    <Sheet className="position" tab={period ? formatPeriod(period, locale) : type}>
      <div>
        <h2>{title}</h2>
        <small>
          {organisation}
          {period && subject.type !== 'job' && <span>{type}</span>}
        </small>
      </div>
      {rows}
    </Sheet>
  );
}

function formatPeriod({ startMonth, endMonth }: PeriodView, locale: Locale): string {
  const start = formatMonth(startMonth, locale);
  if (endMonth === null) return RECIPIENT_TEXTS[locale].formatOpenPeriod(start);
  return endMonth === startMonth ? start : `${start} – ${formatMonth(endMonth, locale)}`;
}
