import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../errors/ActionButton';

/** Shows "Sign-in unavailable" when its action cannot reach the API. */
export function AuthButton(props: Omit<ComponentProps<typeof ActionButton>, 'unreachableTitle'>) {
  const { t } = useTranslation();
  return <ActionButton {...props} unreachableTitle={t('auth.unavailable')} />;
}
