import { createContext, use } from 'react';
import type { Account } from './account';
import type { AccountManager, AccountState } from './account-manager';

interface AccountContextValue {
  manager: AccountManager;
  state: AccountState;
}

export const AccountContext = createContext<AccountContextValue | null>(null);

function useAccountContext(): AccountContextValue {
  const value = use(AccountContext);
  if (!value) throw new Error('useAccountContext requires an AccountContext provider');
  return value;
}

export function useAccountManager(): AccountManager {
  return useAccountContext().manager;
}

export function useAccount(): Account {
  const { state } = useAccountContext();
  if (state.status !== 'open') throw new Error(`useAccount was called in status ${state.status}`);
  return state.account;
}
