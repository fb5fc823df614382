import { hasFeature, type Entitlement, type PaidFeature, type Tier } from '@vault/domain';
import type { UserRow } from '../../database/tables/accounts';
import { ApiError } from '../../http/api-error';

export function getEntitlement(
  { plan, planExpiresAt }: Pick<UserRow, 'plan' | 'planExpiresAt'>,
  now: Date,
): Entitlement {
  const hasExpired = planExpiresAt !== null && Date.parse(planExpiresAt) <= now.getTime();
  if (plan === null || hasExpired) return { tier: 'free', tierSource: 'none', tierExpiresAt: null };
  return { tier: 'pro', tierSource: plan, tierExpiresAt: planExpiresAt };
}

export function assertFeature(tier: Tier, feature: PaidFeature): void {
  if (hasFeature(tier, feature)) return;
  throw new ApiError('paid_feature_required', `Feature ${feature} is not in tier ${tier}`);
}
