import type { Position } from '@vault/domain';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';

export function usePeriodFormatter(): (
  period: Pick<Position, 'startMonth' | 'endMonth'>,
) => string {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  return ({ startMonth, endMonth }) =>
    `${formatMonth(startMonth)} – ${endMonth ? formatMonth(endMonth) : t('timeline.current')}`;
}
