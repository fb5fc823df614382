import type { Link } from '@vault/domain';
import type { TFunction } from 'i18next';

/** The interpolation values of a message that names `links`. */
export function getLinkLabelValues(links: Link[], t: TFunction): { count: number; labels: string } {
  const labels = links.map(({ label }) => t('vault.quotedLabel', { label })).join(', ');
  return { count: links.length, labels };
}
