import type { ReceiptVerifiers } from './receipt-verifier';

export function createStoreVerifiers(): ReceiptVerifiers {
  return { apple: null, google: null };
}
