import { useTranslation } from 'react-i18next';
import { usePlatform } from '../platform/PlatformContext';

interface ConfirmationOptions {
  title: string;
  message: string;
  confirmLabel: string;
  /** Defaults to "Cancel". */
  cancelLabel?: string;
  isDestructive?: boolean;
}

/** Returns a function that shows a system dialog and resolves to whether the user confirmed. */
export function useConfirmation(): (options: ConfirmationOptions) => Promise<boolean> {
  const { t } = useTranslation();
  const { dialogs } = usePlatform();
  return ({ cancelLabel = t('common.cancel'), isDestructive = false, ...texts }) =>
    dialogs.requestConfirmation({ ...texts, cancelLabel, isDestructive });
}
