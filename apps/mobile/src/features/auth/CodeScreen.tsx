import { useTranslation } from 'react-i18next';
import { useAccountManager } from '../../account/AccountContext';
import { requestCode, requestSession } from '../../api/auth-api';
import { usePlatform } from '../../platform/PlatformContext';
import type { AuthScreenProps } from './auth-routes';
import { CodeForm } from './CodeForm';

export function CodeScreen({ route }: AuthScreenProps<'Code'>) {
  const { t } = useTranslation();
  const platform = usePlatform();
  const manager = useAccountManager();
  const { email } = route.params;
  return (
    <CodeForm
      email={email}
      submitLabel={t('auth.signIn')}
      sendCode={() => requestCode(platform, email)}
      onSubmit={async (credentials) => manager.signIn(await requestSession(platform, credentials))}
    />
  );
}
