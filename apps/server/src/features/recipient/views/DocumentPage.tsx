import { Layout } from '../../../pages/Layout';
import type { PageContext } from '../../../pages/page-context';
import type { PageSize } from '../../../pdf/pdf-processor';
import { DocumentDetails } from './DocumentDetails';
import { RECIPIENT_TEXTS } from './texts';
import type { DocumentView } from './view-model';

interface DocumentPageProps {
  context: PageContext;
  linkPath: string;
  document: DocumentView;
  pageSizes: PageSize[];
}

export function DocumentPage({ context, linkPath, document, pageSizes }: DocumentPageProps) {
  const texts = RECIPIENT_TEXTS[context.locale];
  return (
    <Layout context={context} title={texts.title}>
      <header>
        <h1>{document.title}</h1>
        <DocumentDetails document={document} locale={context.locale} />
      </header>
      <nav class="actions">
        <a class="button" href={linkPath}>
          {texts.back}
        </a>
        <a class="button primary" href={`${document.path}/download`}>
          {texts.download}
        </a>
      </nav>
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
    </Layout>
  );
}
