import { z } from 'zod';

export const PLANS = ['monthly', 'yearly', 'lifetime'] as const;
export const PAID_FEATURES = ['pin', 'watermark', 'fairMode', 'accessLog', 'reminders'] as const;

export const entitlementSchema = z.object({
  tier: z.enum(['free', 'pro']),
  tierSource: z.enum([...PLANS, 'none']),
  /** The end of the paid period of a subscription; otherwise `null`. */
  tierExpiresAt: z.string().nullable(),
});

export type Plan = (typeof PLANS)[number];
export type PaidFeature = (typeof PAID_FEATURES)[number];
export type Entitlement = z.infer<typeof entitlementSchema>;
export type Tier = Entitlement['tier'];

/** The product id of each plan, which is the same in both stores. */
export const PRODUCT_IDS: Record<Plan, string> = {
  monthly: 'pro_monthly',
  yearly: 'pro_yearly',
  lifetime: 'pro_lifetime',
};

interface TierLimits {
  maxDocumentCount: number;
  /** Counts active and expired links, but not withdrawn ones. */
  maxLinkCount: number;
  features: readonly PaidFeature[];
}

export const TIER_LIMITS: Record<Tier, TierLimits> = {
  free: { maxDocumentCount: 3, maxLinkCount: 1, features: [] },
  pro: { maxDocumentCount: Infinity, maxLinkCount: Infinity, features: PAID_FEATURES },
};

export function hasFeature(tier: Tier, feature: PaidFeature): boolean {
  return TIER_LIMITS[tier].features.includes(feature);
}

export function canAddDocument(tier: Tier, documentCount: number): boolean {
  return documentCount < TIER_LIMITS[tier].maxDocumentCount;
}

export function canAddLink(tier: Tier, unwithdrawnLinkCount: number): boolean {
  return unwithdrawnLinkCount < TIER_LIMITS[tier].maxLinkCount;
}

export function findPlanByProductId(productId: string): Plan | undefined {
  return PLANS.find((plan) => PRODUCT_IDS[plan] === productId);
}
