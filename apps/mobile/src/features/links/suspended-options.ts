import { hasFeature, type Link, type Tier } from '@vault/domain';

// The PIN is absent because it keeps protecting its link after a downgrade.
const SUSPENDABLE_OPTIONS = [
  { name: 'watermark', feature: 'watermark' },
  { name: 'notifyOnFirstAccess', feature: 'accessLog' },
  { name: 'isFair', feature: 'fairMode' },
] as const;

/** Returns the options that `link` has switched on, but that have no effect on `tier`. */
export function listSuspendedOptions(link: Link, tier: Tier) {
  return SUSPENDABLE_OPTIONS.filter(
    ({ name, feature }) => link[name] && !hasFeature(tier, feature),
  ).map(({ name }) => name);
}
