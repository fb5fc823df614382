import { Layout } from '../../pages/Layout';
import type { PageContext } from '../../pages/page-context';
import { Sheet } from '../../pages/Sheet';
import type { LegalSection } from './legal-text';

const OPERATOR_HEADINGS = { en: 'Operator', de: 'Anbieter' };

interface LegalPageProps {
  context: PageContext;
  title: string;
  sections: LegalSection[];
}

export function LegalPage({ context, title, sections }: LegalPageProps) {
  const { name, address, email } = context.operator;
  return (
    <Layout context={context} title={title}>
      <h1>{title}</h1>
      <Sheet tab={OPERATOR_HEADINGS[context.locale]} isTabHeading>
        <p class="multiline">
          {`${name}\n${address}\n`}
          <a href={`mailto:${email}`}>{email}</a>
        </p>
      </Sheet>
      {sections.map(({ heading, paragraphs }) => (
        <Sheet tab={heading} isTabHeading>
          <div class="stack">
            {paragraphs.map((paragraph) => (
              <p>{paragraph}</p>
            ))}
          </div>
        </Sheet>
      ))}
    </Layout>
  );
}
