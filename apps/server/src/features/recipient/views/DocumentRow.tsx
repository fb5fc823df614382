import type { Locale } from '@vault/domain';
import { DocumentDetails } from './DocumentDetails';
import { RECIPIENT_TEXTS } from './texts';
import type { DocumentView } from './view-model';

interface DocumentRowProps {
  document: DocumentView;
  titleId: string;
  locale: Locale;
}

export function DocumentRow({ document, titleId, locale }: DocumentRowProps) {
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
