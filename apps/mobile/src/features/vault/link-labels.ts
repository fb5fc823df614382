import type { Link } from '@vault/domain';
import type { TFunction } from 'i18next';

const MAX_LABEL_COUNT = 3;
const TRUNCATED_LABEL_COUNT = 2;

function quoteLabels(links: Link[], t: TFunction): string {
  return links.map(({ label }) => t('vault.quotedLabel', { label })).join(', ');
}

/** The interpolation values of a message that names `links`. */
export function getLinkLabelValues(links: Link[], t: TFunction): { count: number; labels: string } {
  const count = links.length;
  if (count <= MAX_LABEL_COUNT) return { count, labels: quoteLabels(links, t) };

  // A CV can be in every link, and all their labels would fill the screen.
  const labels = t('vault.truncatedLabels', {
    labels: quoteLabels(links.slice(0, TRUNCATED_LABEL_COUNT), t),
    remainingCount: count - TRUNCATED_LABEL_COUNT,
  });
  return { count, labels };
}
