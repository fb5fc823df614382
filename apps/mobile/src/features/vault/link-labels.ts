import type { Link } from '@vault/domain';
import type { TFunction } from 'i18next';

const TRUNCATED_LABEL_COUNT = 2;

/** The interpolation values of a message that names `links`. */
export function getLinkLabelValues(links: Link[], t: TFunction): { count: number; labels: string } {
  const labels = links.map(({ label }) => t('vault.quotedLabel', { label })).join(', ');
  return { count: links.length, labels };
}

/** Counts the links after the first ones, because a CV can be in every link. */
export function getTruncatedLinkLabelValues(links: Link[], t: TFunction) {
  const remainingCount = links.length - TRUNCATED_LABEL_COUNT;
  if (remainingCount <= 1) return getLinkLabelValues(links, t);

  const { labels } = getLinkLabelValues(links.slice(0, TRUNCATED_LABEL_COUNT), t);
  return { count: links.length, labels: t('vault.truncatedLabels', { labels, remainingCount }) };
}
