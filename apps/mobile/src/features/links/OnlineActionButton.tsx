import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../errors/ActionButton';
import { useAppSelector } from '../../store/store';
import { selectIsConnected } from '../../store/sync-selectors';
import { StatusNote } from './StatusNote';

/** An `ActionButton` for a request that cannot be queued offline. */
export function OnlineActionButton(props: ComponentProps<typeof ActionButton>) {
  const { t } = useTranslation();
  const isConnected = useAppSelector(selectIsConnected);
  const needsConnection = t('common.needsConnection');
  return (
    <>
      {!isConnected && !props.action.failure && (
        <StatusNote icon="wifi-off" message={needsConnection} />
      )}
      <ActionButton {...props} unreachableTitle={needsConnection} isDisabled={!isConnected} />
    </>
  );
}
