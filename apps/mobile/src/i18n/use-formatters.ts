import { getFormatters, type Formatters } from './formatters';
import { useLocale } from './use-locale';

export function useFormatters(): Formatters {
  return getFormatters(useLocale());
}
