import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { ListRow } from '../ui/ListRow';
import { useTheme } from '../ui/theme/use-theme';
import { FailureBanner } from './FailureBanner';
import type { Action } from './use-action';

interface ActionRowProps extends Omit<ComponentProps<typeof ListRow>, 'onPress' | 'trailing'> {
  action: Action;
}

/** A row that shows its action's progress, and below its text the reason of a failure. */
export function ActionRow({ action, children, ...rowProps }: ActionRowProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { failure, isRunning, start } = action;

  return (
    <ListRow
      {...rowProps}
      onPress={start}
      trailing={
        isRunning && <ActivityIndicator aria-label={t('common.loading')} color={colors.accent} />
      }
    >
      {children}
      <FailureBanner
        failure={failure}
        title={failure?.code === 'network' ? t('auth.unavailable') : undefined}
      />
    </ListRow>
  );
}
