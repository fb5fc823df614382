import type { ComponentChildren } from 'preact';
import { Layout } from './Layout';
import type { PageContext } from './page-context';
import { Sheet } from './Sheet';
import { PRODUCT_NAME } from './texts';

interface MessagePageProps {
  context: PageContext;
  heading: string;
  text: string;
  /** A form or a link below `text`. */
  children?: ComponentChildren;
}

export function MessagePage({ context, heading, text, children }: MessagePageProps) {
  return (
    <Layout context={context} title={heading} variant="narrow">
      <Sheet tab={PRODUCT_NAME}>
        <div class="stack">
          <h1>{heading}</h1>
          <p>{text}</p>
          {children}
        </div>
      </Sheet>
    </Layout>
  );
}
