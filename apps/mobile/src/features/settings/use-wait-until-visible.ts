import { useIsFocused } from '@react-navigation/native';
import { use, useEffect, useState } from 'react';
import { ConcealmentContext } from '../../ui/ConcealmentContext';

/** Returns a function that resolves once this screen is focused and the app is unlocked. */
export function useWaitUntilVisible(): () => Promise<void> {
  const isConcealed = use(ConcealmentContext);
  const isVisible = useIsFocused() && !isConcealed;
  const [waiter, setWaiter] = useState<{ resolve: () => void } | null>(null);

  useEffect(() => {
    if (isVisible) waiter?.resolve();
  }, [isVisible, waiter]);

  return () => new Promise((resolve) => setWaiter({ resolve }));
}
