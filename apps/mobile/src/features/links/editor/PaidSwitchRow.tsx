import { useIsFocused } from '@react-navigation/native';
import type { PaidFeature } from '@vault/domain';
import { useEffect, useEffectEvent, useRef } from 'react';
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

/** Switching it on without `feature` opens the plans screen, and a purchase there completes it. */
export function PaidSwitchRow({ feature, savedValue, onChange, ...rowProps }: PaidSwitchRowProps) {
  const { t } = useTranslation();
  const { isAvailable, openPlans } = usePaidFeature(feature);
  const isSuspended = rowProps.value && feature !== 'pin';
  const isFocused = useIsFocused();
  const hasOpenedPlansRef = useRef(false);

  function changeValue(value: boolean): void {
    hasOpenedPlansRef.current = value && !savedValue && !isAvailable;
    if (hasOpenedPlansRef.current) openPlans();
    else onChange(value);
  }

  const completeChange = useEffectEvent(() => {
    if (hasOpenedPlansRef.current && isAvailable) onChange(true);
    hasOpenedPlansRef.current = false;
  });
  useEffect(() => {
    if (isFocused) completeChange();
  }, [isFocused]);

  return (
    <SwitchRow {...rowProps} onChange={changeValue}>
      {!isAvailable && (
        <Badge tone="accent" label={t(isSuspended ? 'links.suspended' : 'links.pro')} />
      )}
    </SwitchRow>
  );
}
