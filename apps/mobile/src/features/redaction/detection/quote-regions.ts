import type { SensitiveRegion } from '@vault/domain';
import type { TFunction } from 'i18next';

const DEFAULT_MAX_QUOTE_COUNT = 3;

/** Lists the distinct texts of `regions`, such as `“23.08.1994”, “Frau”`. */
export function quoteRegions(
  regions: SensitiveRegion[],
  t: TFunction,
  maxQuoteCount = DEFAULT_MAX_QUOTE_COUNT,
): string {
  const texts = [...new Set(regions.map(({ text }) => text))];
  const quotes = texts.slice(0, maxQuoteCount).map((text) => t('redaction.quote', { text }));
  return (texts.length > maxQuoteCount ? [...quotes, '…'] : quotes).join(', ');
}
