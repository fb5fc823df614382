import type { ComponentChildren } from 'preact';
import type { PageContext } from './page-context';
import { STYLESHEET } from './styles';
import { PAGE_TEXTS, PRODUCT_NAME } from './texts';

// Without a declared icon, browsers make a second request for /favicon.ico.
const ICON_URL =
  "data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 16 16'%3E%3Cpath fill='%23075e6e' d='M1 2h6l2 3h6v9H1z'/%3E%3C/svg%3E";

interface LayoutProps {
  context: PageContext;
  /** Appears in link previews and the browser's history, so it must hold no personal data. */
  title: string;
  variant?: 'narrow' | 'columns';
  children: ComponentChildren;
}

export function Layout({ context, title, variant, children }: LayoutProps) {
  const texts = PAGE_TEXTS[context.locale];
  return (
    <html lang={context.locale}>
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width,initial-scale=1" />
        <title>{`${title} · ${PRODUCT_NAME}`}</title>
        <link rel="icon" href={ICON_URL} />
        <style dangerouslySetInnerHTML={{ __html: STYLESHEET }} />
      </head>
      <body>
        <main class={variant}>{children}</main>
        <footer>
          <a href="/">{PRODUCT_NAME}</a>
          <a href="/imprint">{texts.imprint}</a>
          <a href="/privacy">{texts.privacy}</a>
          <a href={`mailto:${context.operator.email}`}>{texts.report}</a>
        </footer>
      </body>
    </html>
  );
}
