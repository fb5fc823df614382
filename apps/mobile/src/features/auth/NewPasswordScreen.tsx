import { useAccountManager } from '../../account/AccountContext';
import { resetPassword } from '../../api/auth-api';
import { usePlatform } from '../../platform/PlatformContext';
import type { AuthScreenProps } from './auth-routes';
import { NewPasswordForm } from './NewPasswordForm';

export function NewPasswordScreen({ route }: AuthScreenProps<'NewPassword'>) {
  const platform = usePlatform();
  const manager = useAccountManager();
  return (
    <NewPasswordForm
      email={route.params.email}
      onSubmit={async (reset) => manager.signIn(await resetPassword(platform, reset))}
    />
  );
}
