import type { PaidFeature } from '@vault/domain';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../ui/Badge';
import { SwitchRow } from '../../../ui/rows/SwitchRow';
import { usePaidFeature } from '../use-paid-feature';

interface PaidSwitchRowProps {
  feature: PaidFeature;
  title: string;
  subtitle: string;
  value: boolean;
  /** The edited link's value. Returning to it is possible on every tier. */
  savedValue: boolean | undefined;
  onChange: (value: boolean) => void;
}

/** Switching it on without `feature` opens the plans screen above the form. */
export function PaidSwitchRow({ feature, savedValue, onChange, ...rowProps }: PaidSwitchRowProps) {
  const { t } = useTranslation();
  const { isAvailable, openPlans } = usePaidFeature(feature);
  const isSuspended = rowProps.value && feature !== 'pin';

  function changeValue(value: boolean): void {
    if (value && !savedValue && !isAvailable) openPlans();
    else onChange(value);
  }

  return (
    <SwitchRow {...rowProps} onChange={changeValue}>
      {!isAvailable && (
        <Badge tone="accent" label={t(isSuspended ? 'links.suspended' : 'links.pro')} />
      )}
    </SwitchRow>
  );
}
