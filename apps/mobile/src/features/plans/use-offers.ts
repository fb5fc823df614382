import { useEffect, useState } from 'react';
import { usePlatform } from '../../platform/PlatformContext';
import type { Offer } from '../../platform/purchases';

/** `offers` is `null` while loading, and empty when the store fails or has no price. */
export function useOffers(): { offers: Offer[] | null; reloadOffers: () => void } {
  const { purchases } = usePlatform();
  const [offers, setOffers] = useState<Offer[] | null>(null);

  useEffect(() => {
    if (offers === null) purchases.getOffers().then(setOffers, () => setOffers([]));
  }, [offers, purchases]);

  return { offers, reloadOffers: () => setOffers(null) };
}
