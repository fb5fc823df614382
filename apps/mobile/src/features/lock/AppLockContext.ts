import { createContext, use } from 'react';

interface AppLockContextValue {
  isEnabled: boolean;
  /** Changes nothing unless the user authenticates. */
  setEnabled: (isEnabled: boolean) => Promise<void>;
  /** Asks for biometrics or the passcode. Resolves to `true` at once while the lock is disabled. */
  confirmOwner: () => Promise<boolean>;
  /** Call after saving any private document: it asks only the first time, and never rejects. */
  offerAppLock: () => Promise<void>;
}

export const AppLockContext = createContext<AppLockContextValue | null>(null);

export function useAppLock(): AppLockContextValue {
  const value = use(AppLockContext);
  if (!value) throw new Error('useAppLock requires an AppLockProvider');
  return value;
}
