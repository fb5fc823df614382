import { Layout } from '../../../pages/Layout';
import type { PageContext } from '../../../pages/page-context';
import { Sheet } from '../../../pages/Sheet';
import type { PageSize } from '../../../pdf/pdf-processor';
import { DocumentDetails } from './DocumentDetails';
import { DocumentRow } from './DocumentRow';
import { RECIPIENT_TEXTS } from './texts';
import type { DocumentView, LinkView } from './view-model';

interface DocumentPageProps {
  context: PageContext;
  link: LinkView;
  document: DocumentView;
  pageSizes: PageSize[];
}

export function DocumentPage({ context, link, document, pageSizes }: DocumentPageProps) {
  const texts = RECIPIENT_TEXTS[context.locale];
  const nextDocument = findNextDocument(link, document);
  return (
    <Layout context={context} title={texts.title}>
      <nav>
        <a class="button" href={link.path}>
          <span aria-hidden="true">‹ </span>
          {texts.back}
        </a>
        <a class="button primary" href={`${document.path}/download`}>
          {texts.download}
        </a>
      </nav>
      <header>
        {link.profile.displayName && <p class="muted">{link.profile.displayName}</p>}
        <h1>{document.title}</h1>
        <DocumentDetails document={document} locale={context.locale} />
      </header>
      {pageSizes.map(({ width, height }, pageIndex) => {
        const caption = texts.formatPageNumber(pageIndex + 1, pageSizes.length);
        return (
          <figure>
            <figcaption class="tab">{caption}</figcaption>
            <img
              src={`${document.path}/pages/${pageIndex + 1}`}
              alt={`${document.title}, ${caption}`}
              width={Math.ceil(width)}
              height={Math.ceil(height)}
              loading={pageIndex === 0 ? 'eager' : 'lazy'}
            />
          </figure>
        );
      })}
      {nextDocument && (
        <Sheet tab={texts.next} isTabHeading>
          <ul>
            <DocumentRow document={nextDocument} titleId="next" locale={context.locale} />
          </ul>
        </Sheet>
      )}
    </Layout>
  );
}

function findNextDocument({ groups }: LinkView, current: DocumentView): DocumentView | undefined {
  const documents = groups.flatMap((group) => group.documents);
  return documents[documents.findIndex(({ path }) => path === current.path) + 1];
}
