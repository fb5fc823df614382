import type { ComponentChildren } from 'preact';

interface SheetProps {
  /** The text of the index tab. */
  tab: string;
  /** Set it when `children` have no heading of their own. */
  isTabHeading?: boolean;
  id?: string;
  className?: string;
  /** Each child element is one padded row. */
  children: ComponentChildren;
}

export function Sheet({ tab, isTabHeading, id, className, children }: SheetProps) {
  return (
    <section id={id} class={className}>
      {isTabHeading ? <h2 class="tab">{tab}</h2> : <p class="tab">{tab}</p>}
      <div class="sheet">{children}</div>
    </section>
  );
}
