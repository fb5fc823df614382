import type { Locale } from '@vault/domain';
import { Sheet } from '../../../pages/Sheet';
import { DocumentDetails } from './DocumentDetails';
import { formatPositionDetails } from './format-details';
import { RECIPIENT_TEXTS } from './texts';
import type { DocumentView, GroupView } from './view-model';

interface GroupSheetProps {
  group: GroupView;
  groupIndex: number;
  locale: Locale;
}

export function GroupSheet({ group: { subject, documents }, groupIndex, locale }: GroupSheetProps) {
  const rows = documents.length > 0 && (
    <ul class="rows">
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
  return (
    <Sheet tab={formatPositionDetails(subject, locale)}>
      <div>
        <h2>{subject.title}</h2>
        {subject.organisation}
      </div>
      {rows}
    </Sheet>
  );
}

interface DocumentRowProps {
  document: DocumentView;
  titleId: string;
  locale: Locale;
}

function DocumentRow({ document, titleId, locale }: DocumentRowProps) {
  const texts = RECIPIENT_TEXTS[locale];
  return (
    <li>
      <div>
        <h3 id={titleId}>{document.title}</h3>
        <DocumentDetails document={document} locale={locale} />
      </div>
      <a href={document.path} aria-describedby={titleId}>
        {texts.view}
      </a>
      <a href={`${document.path}/download`} aria-describedby={titleId}>
        {texts.download}
      </a>
    </li>
  );
}
