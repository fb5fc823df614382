import { useEffect, useMemo, useState } from 'react';
import { Provider } from 'react-redux';
import { createAccountManager, type AccountState } from '../account/account-manager';
import { AccountContext } from '../account/AccountContext';
import { AuthNavigator } from '../features/auth/AuthNavigator';
import { AppLockProvider } from '../features/lock/AppLockProvider';
import { ThemedNavigationContainer } from '../navigation/ThemedNavigationContainer';
import { usePlatform } from '../platform/PlatformContext';
import { LoadingState } from '../ui/LoadingState';
import { Screen } from '../ui/screen/Screen';
import { SignedInApp } from './SignedInApp';
import { StartFailureScreen } from './StartFailureScreen';

/** Shows sign-in or the account, whichever the stored session allows. */
export function AccountGate() {
  const platform = usePlatform();
  const [state, setState] = useState<AccountState>({ status: 'loading' });
  const [manager] = useState(() => createAccountManager(platform, setState));
  const contextValue = useMemo(() => ({ manager, state }), [manager, state]);

  useEffect(() => {
    void manager.startApp();
    return () => void manager.stopApp();
  }, [manager]);

  return <AccountContext value={contextValue}>{renderState(state)}</AccountContext>;
}

function renderState(state: AccountState) {
  switch (state.status) {
    case 'loading':
      return (
        <Screen hasTopInset>
          <LoadingState />
        </Screen>
      );
    case 'failed':
      return <StartFailureScreen failure={state.failure} />;
    case 'signedOut':
      return (
        <ThemedNavigationContainer>
          <AuthNavigator expiredEmail={state.expiredEmail} />
        </ThemedNavigationContainer>
      );
    case 'open':
      return (
        <Provider store={state.account.store}>
          <AppLockProvider>
            <SignedInApp />
          </AppLockProvider>
        </Provider>
      );
  }
}
