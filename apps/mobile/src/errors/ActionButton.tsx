import type { ComponentProps } from 'react';
import { Button } from '../ui/controls/Button';
import { FailureBanner } from './FailureBanner';
import type { Action } from './use-action';

interface ActionButtonProps extends Omit<ComponentProps<typeof Button>, 'onPress' | 'isLoading'> {
  action: Action;
  /** The banner's title when the API cannot be reached. */
  unreachableTitle?: string;
}

/** A button that shows its action's progress, and above it the reason of a failure. */
export function ActionButton({ action, unreachableTitle, ...buttonProps }: ActionButtonProps) {
  const { failure, isRunning, start } = action;
  return (
    <>
      <FailureBanner
        failure={failure}
        title={failure?.code === 'network' ? unreachableTitle : undefined}
      />
      <Button {...buttonProps} isLoading={isRunning} onPress={start} />
    </>
  );
}
