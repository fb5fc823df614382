import type { PaidFeature } from '@vault/domain';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../ui/Badge';
import type { IconName } from '../../ui/icons';
import { ListRow } from '../../ui/rows/ListRow';
import { usePaidFeature } from './use-paid-feature';

interface PaidFeatureRowProps {
  feature: PaidFeature;
  icon: IconName;
  title: string;
  subtitle?: string;
  onPress: () => void;
}

/** Opens the plans screen instead of calling `onPress` when the tier lacks `feature`. */
export function PaidFeatureRow({ feature, onPress, ...rowProps }: PaidFeatureRowProps) {
  const { t } = useTranslation();
  const { isAvailable, openPlans } = usePaidFeature(feature);
  return (
    <ListRow
      {...rowProps}
      hasChevron
      trailing={!isAvailable && <Badge tone="accent" label={t('links.pro')} />}
      onPress={isAvailable ? onPress : openPlans}
    />
  );
}
