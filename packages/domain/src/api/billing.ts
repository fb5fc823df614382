import { z } from 'zod';

export const receiptInputSchema = z.object({
  billingProvider: z.enum(['apple', 'google']),
  /** Apple's signed transaction or Google's purchase token. */
  receipt: z.string().min(1).max(32_768),
  productId: z.string().max(200).optional(),
});

export type ReceiptInput = z.infer<typeof receiptInputSchema>;
export type BillingProvider = ReceiptInput['billingProvider'];
