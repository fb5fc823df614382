import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { useAccount } from '../../account/AccountContext';
import { createPurchaseProcessor, type PurchaseProcessor } from './purchase-processor';

const PurchaseContext = createContext<PurchaseProcessor | null>(null);

export function PurchaseProvider({ children }: { children: ReactNode }) {
  const account = useAccount();
  const [processor] = useState(() => createPurchaseProcessor(account));
  useEffect(() => processor.startResending(), [processor]);
  return <PurchaseContext value={processor}>{children}</PurchaseContext>;
}

export function usePurchaseProcessor(): PurchaseProcessor {
  const processor = use(PurchaseContext);
  if (!processor) throw new Error('usePurchaseProcessor requires a PurchaseProvider');
  return processor;
}
