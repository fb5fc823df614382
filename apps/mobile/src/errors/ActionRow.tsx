import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Banner } from '../ui/Banner';
import { ListRow } from '../ui/rows/ListRow';
import { RowFooter } from '../ui/rows/RowFooter';
import { useTheme } from '../ui/theme/use-theme';
import { FailureBanner } from './FailureBanner';
import type { Action } from './use-action';

interface ActionRowProps extends Omit<ComponentProps<typeof ListRow>, 'onPress' | 'trailing'> {
  action: Action;
  resultMessage?: string | null;
}

/** A row that shows its action's progress, and below it the result or the reason of a failure. */
export function ActionRow({ action, resultMessage, ...rowProps }: ActionRowProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { failure, isRunning, start } = action;
  const failureTitle = failure?.code === 'network' ? t('auth.unavailable') : undefined;
  const spinner = <ActivityIndicator aria-label={t('common.loading')} color={colors.accent} />;

  return (
    <>
      <ListRow {...rowProps} trailing={isRunning && spinner} onPress={start} />
      {failure || resultMessage ? (
        <RowFooter>
          <FailureBanner failure={failure} title={failureTitle} />
          {resultMessage ? <Banner message={resultMessage} /> : null}
        </RowFooter>
      ) : null}
    </>
  );
}
