import { useClient } from '@oriole/client/core';
import { usePendingOffers } from '@oriole/client/driver';
import { useEffect, useEffectEvent } from 'react';
import { Keyboard } from 'react-native';

/** Calls `onOffer` once for each offer that arrives before its `expiresAt`. */
export function useIncomingOffers(driverId: string, onOffer: (offerId: string) => void): void {
  const { connection } = useClient();
  const offers = usePendingOffers(driverId).data ?? [];
  const offerId = offers.find(({ expiresAt }) => expiresAt > connection.getServerTime())?.id;
  const handleOffer = useEffectEvent(onOffer);

  useEffect(() => {
    if (offerId) {
      // An open keyboard would cover Accept and Decline.
      Keyboard.dismiss();
      handleOffer(offerId);
    }
  }, [offerId]);
}
